import { groupBy, maxBy, sumBy } from 'es-toolkit';

import { getBlockId } from '@/domain/block';
import { HOUR_MS } from '@/domain/calendar-date';
import { LIMITS } from '@/domain/limits';

import type { ServerContext } from '../core/context';
import { readDocuments, readPages, readQuery } from '../core/reads';
import type { StoredProject, StoredProposal } from '../core/stored-schemas';
import { notifyUsers, type Notice } from '../notifications/notify-users';
import { getProjectCopy, hasChanges } from '../proposals/project-copy';
import { queryProjectProposals } from '../proposals/proposal-queries';
import { refundCancelledProposal } from '../proposals/refunds';
import { reconcileProjectStatus } from './project-status';
import { routeProject } from './route-project';

/**
 * A blocked rep learns of no edit, only of a closure. The transaction reads the project and the blocks, so a
 * slower run cannot write an older copy over a newer one, and a block counts before its own trigger has run.
 */
async function updateProjectCopies(
  context: ServerContext,
  projectId: string,
  proposals: readonly StoredProposal[],
): Promise<void> {
  const { collections } = context;
  await context.firestore.runTransaction(async (transaction) => {
    const [project, ...blocks] = await readDocuments(transaction, [
      collections.projects.doc(projectId),
      ...proposals.map(({ designerId, repId }) => collections.blocks.doc(getBlockId(designerId, repId))),
    ]);
    if (project === null) return;
    proposals.forEach((proposal, index) => {
      const copy = blocks[index] ? { projectStatus: project.status } : getProjectCopy(project);
      if (hasChanges(proposal, copy)) transaction.update(collections.proposals.doc(proposal.id), copy);
    });
  });
}

function isRefundedByCancellation(project: StoredProject, proposal: StoredProposal): boolean {
  if (project.status !== 'cancelled' || project.closedAt === null) return false;
  return project.closedAt - proposal.createdAt <= LIMITS.cancellationRefundHours * HOUR_MS;
}

/** One rep's refunds run in turn, because they all lock the same wallet. */
async function refundProposals(context: ServerContext, proposals: readonly StoredProposal[]): Promise<void> {
  await Promise.all(
    Object.values(groupBy(proposals, ({ repId }) => repId)).map(async (repProposals) => {
      for (const proposal of repProposals) await refundCancelledProposal(context, proposal);
    }),
  );
}

/** The notice for one rep, which opens the newest of `repProposals`. */
function buildProgressNotices(project: StoredProject, repProposals: readonly StoredProposal[]): Notice[] {
  const proposal = maxBy(repProposals, ({ createdAt }) => createdAt);
  if (proposal === undefined) return [];
  const notice = { userId: proposal.repId, refId: proposal.id, occurrenceKey: project.id };
  const textParameters = { projectTitle: project.title };

  if (project.status === 'completed') return [{ ...notice, event: 'project_completed', textParameters }];
  if (project.status === 'cancelled') {
    const refundedProposals = repProposals.filter((candidate) =>
      isRefundedByCancellation(project, candidate),
    );
    const count = sumBy(refundedProposals, ({ pointsSpent }) => pointsSpent);
    return [{ ...notice, event: 'project_cancelled', textParameters: { ...textParameters, count } }];
  }
  const { editedAt } = project;
  if (editedAt === null || repProposals.every(({ createdAt }) => createdAt > editedAt)) return [];
  return [{ ...notice, event: 'project_edited', occurrenceKey: `${project.id}_${editedAt}`, textParameters }];
}

async function propagateToProposals(
  context: ServerContext,
  project: StoredProject,
  blockedRepIds: readonly string[],
): Promise<void> {
  const liveProposals: StoredProposal[] = [];
  for await (const page of readPages(queryProjectProposals(context, project))) {
    const proposals = page.map((snapshot) => snapshot.data());
    await refundProposals(
      context,
      proposals.filter(
        (proposal) => proposal.refundedAt === null && isRefundedByCancellation(project, proposal),
      ),
    );
    await updateProjectCopies(context, project.id, proposals);
    // The blocks decide and not `hiddenByBlock`, whose trigger may not have run yet.
    liveProposals.push(
      ...proposals.filter(({ status, repId }) => status !== 'withdrawn' && !blockedRepIds.includes(repId)),
    );
  }

  const proposalsByRep = Object.values(groupBy(liveProposals, ({ repId }) => repId));
  await notifyUsers(
    context,
    proposalsByRep.flatMap((repProposals) => buildProgressNotices(project, repProposals)),
  );
}

/** Applies every consequence of the project's current state: routing, copies, refunds and notices. */
export async function handleProjectChange(context: ServerContext, projectId: string): Promise<void> {
  const project = await reconcileProjectStatus(context, projectId);
  if (project === null || project.status === 'draft') return;

  const blocks = await readQuery(context.collections.blocks.where('designerId', '==', project.designerId));
  const blockedRepIds = blocks.map(({ repId }) => repId);
  if (project.status === 'open') await routeProject(context, project, blockedRepIds);
  if (project.status !== 'open' || project.editedAt !== null) {
    await propagateToProposals(context, project, blockedRepIds);
  }
}
