import { DAY_MS, getSeoulDate, HOUR_MS } from '@/domain/calendar-date';
import type { ProposalStatus } from '@/domain/proposal';
import { deleteAccount } from '@/functions/src/accounts/delete-account';
import { purgeAccount } from '@/functions/src/accounts/purge-account';
import { handleBlockChange } from '@/functions/src/blocks/handle-block-change';
import { setBlock } from '@/functions/src/blocks/set-block';
import { closeProject } from '@/functions/src/projects/close-project';
import { handleProjectChange } from '@/functions/src/projects/handle-project-change';
import { updateProject } from '@/functions/src/projects/update-project';
import { acceptProposal } from '@/functions/src/proposals/accept-proposal';
import { markProposalsViewed, setProposalLike } from '@/functions/src/proposals/review-proposal';
import { withdrawProposal } from '@/functions/src/proposals/withdraw-proposal';
import { requestRecharge } from '@/functions/src/wallet/recharge-requests';
import { settleRecharge } from '@/functions/src/wallet/settle-recharge';

import { createId, createRep, type TestAccount } from './accounts';
import {
  buildProjectInput,
  createProposal,
  saveSettings,
  type ProjectOptions,
  type TestProject,
  type TestProposal,
} from './marketplace';
import type { TestServer } from './test-server';

type Parties = Pick<TestProposal, 'designer' | 'rep'>;
type ClosedStatus = 'completed' | 'cancelled';

export function viewProposal({ id, designer }: TestProposal) {
  return designer.call(markProposalsViewed, { proposalIds: [id] });
}

export function setLike({ id, designer }: TestProposal, isLiked: boolean) {
  return designer.call(setProposalLike, { proposalId: id, isLiked });
}

export function acceptAsDesigner({ id, designer }: TestProposal, replacedProposalId: string | null = null) {
  return designer.call(acceptProposal, { proposalId: id, acceptedOption: null, replacedProposalId });
}

export function acceptWithOption({ id, designer }: TestProposal, acceptedOption: string) {
  return designer.call(acceptProposal, { proposalId: id, acceptedOption, replacedProposalId: null });
}

export function withdrawAsRep({ id, rep }: TestProposal) {
  return rep.call(withdrawProposal, { proposalId: id });
}

export function setRepBlocked({ designer, rep }: Parties, isBlocked = true) {
  return designer.call(setBlock, { repId: rep.id, isBlocked });
}

export function editAsDesigner({ id, designer }: TestProject, content: ProjectOptions) {
  return designer.call(updateProject, buildProjectInput(designer.id, { ...content, projectId: id }));
}

export function closeAsDesigner({ id, designer }: TestProject, status: ClosedStatus) {
  return designer.call(closeProject, { projectId: id, status });
}

const ACTION_BY_STATUS = {
  sent: () => Promise.resolve(),
  viewed: viewProposal,
  liked: (proposal: TestProposal) => setLike(proposal, true),
  accepted: acceptAsDesigner,
  withdrawn: withdrawAsRep,
};

export async function createProposalWithStatus(
  server: TestServer,
  status: ProposalStatus,
  options?: Parameters<typeof createProposal>[1],
) {
  const proposal = await createProposal(server, options);
  await ACTION_BY_STATUS[status](proposal);
  return proposal;
}

// Each of the following makes a change and then runs its trigger in this process.

export async function applyBlock(server: TestServer, parties: Parties, isBlocked = true) {
  await setRepBlocked(parties, isBlocked);
  await handleBlockChange(server, { designerId: parties.designer.id, repId: parties.rep.id });
}

export async function applyEdit(server: TestServer, project: TestProject, content: ProjectOptions) {
  await editAsDesigner(project, content);
  await handleProjectChange(server, project.id);
}

export async function applyClosure(server: TestServer, project: TestProject, status: ClosedStatus) {
  await closeAsDesigner(project, status);
  await handleProjectChange(server, project.id);
}

export async function applyDeletion(server: TestServer, account: TestAccount) {
  await account.call(deleteAccount, {});
  await purgeAccount(server, account.id);
}

/** Types `status` into a project in the console. */
export async function applyProjectStatus(server: TestServer, projectId: string, status: unknown) {
  await server.firestore.doc(`projects/${projectId}`).update({ status });
  await handleProjectChange(server, projectId);
}

/** Types `status` into a ledger entry in the console. */
export async function applyRechargeStatus(server: TestServer, entryId: string, status: unknown) {
  await server.firestore.doc(`ledger/${entryId}`).update({ status });
  await settleRecharge(server, entryId);
}

/** Requests 100 points, for a new rep with an empty wallet unless one is given. */
export async function createRecharge(server: TestServer, requester?: TestAccount) {
  const [rep] = await Promise.all([requester ?? createRep(server, { balance: 0 }), saveSettings(server)]);
  const { entryId } = await rep.call(requestRecharge, {
    requestId: createId('request'),
    packageId: 'starter',
  });
  return { rep, entryId };
}

export function advanceClockTo(server: TestServer, isoTime: string) {
  server.advanceClock(Date.parse(isoTime) - server.clock.now());
}

/** Advances the clock to the next 09:00 in Korea, when the daily digest runs. */
export function advanceToNextMorning(server: TestServer) {
  const date = getSeoulDate(server.clock.now() - 9 * HOUR_MS + DAY_MS);
  advanceClockTo(server, `${date}T09:00:00+09:00`);
}
