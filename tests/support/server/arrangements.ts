import { DAY_MS, getSeoulDate, HOUR_MS } from '@/domain/calendar-date';
import type { ProposalStatus } from '@/domain/proposal';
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
  type TestProject,
  type TestProposal,
} from './marketplace';
import type { TestServer } from './test-server';

export function viewProposal({ id, designer }: TestProposal) {
  return designer.call(markProposalsViewed, { proposalIds: [id] });
}

export function setLike({ id, designer }: TestProposal, isLiked: boolean) {
  return designer.call(setProposalLike, { proposalId: id, isLiked });
}

export function acceptAsDesigner({ id, designer }: TestProposal, replacedProposalId: string | null = null) {
  return designer.call(acceptProposal, { proposalId: id, acceptedOption: null, replacedProposalId });
}

export function withdrawAsRep({ id, rep }: TestProposal) {
  return rep.call(withdrawProposal, { proposalId: id });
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

export async function applyBlock(
  server: TestServer,
  { designer, rep }: Pick<TestProposal, 'designer' | 'rep'>,
  isBlocked = true,
) {
  await designer.call(setBlock, { repId: rep.id, isBlocked });
  await handleBlockChange(server, { designerId: designer.id, repId: rep.id });
}

export async function applyEdit(
  server: TestServer,
  { id, designer }: TestProject,
  content: Parameters<typeof buildProjectInput>[1],
) {
  await designer.call(updateProject, buildProjectInput(designer.id, { ...content, projectId: id }));
  await handleProjectChange(server, id);
}

export async function applyClosure(
  server: TestServer,
  project: TestProject,
  status: 'completed' | 'cancelled',
) {
  await project.designer.call(closeProject, { projectId: project.id, status });
  await handleProjectChange(server, project.id);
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

/** Advances the clock to the next 09:00 in Korea, when the daily digest runs. */
export function advanceToNextMorning(server: TestServer) {
  const now = server.clock.now();
  const date = getSeoulDate(now - 9 * HOUR_MS + DAY_MS);
  server.advanceClock(Date.parse(`${date}T09:00:00+09:00`) - now);
}
