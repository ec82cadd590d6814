import { Timestamp } from 'firebase-admin/firestore';

import { CodedError } from '@/domain/errors';

import { defineTransactionCallable, type TransactionRequest } from '../core/transaction-callable';
import type { ServerContext } from '../core/context';
import { assertOwnedBy } from '../core/ownership';
import { readDocuments } from '../core/reads';
import { assertProposalLive } from './review-proposal';

/** Returns a proposal to liked or viewed. The designer must have confirmed it, unless a block hides it. */
async function revokeAcceptance(
  context: ServerContext,
  { transaction, reader, input }: TransactionRequest<'acceptProposal'>,
  proposalId: string,
): Promise<void> {
  const reference = context.collections.proposals.doc(proposalId);
  const [proposal] = await readDocuments(reader, [reference]);
  if (proposal === null) return;
  if (!proposal.hiddenByBlock && proposalId !== input.replacedProposalId) {
    throw new CodedError(
      'replacement-required',
      `Proposal ${proposalId} is accepted for ${proposal.category}.`,
    );
  }
  transaction.update(reference, {
    status: proposal.likedAt === null ? 'viewed' : 'liked',
    acceptedOption: null,
    acceptedAt: null,
    replacedAt: Timestamp.fromMillis(context.clock.now()),
  });
}

/** Accepts a proposal in place of its category's accepted one. Accepting it again changes only its option. */
export const acceptProposal = defineTransactionCallable('acceptProposal', 'designer', {
  getReferences: ({ collections }, { proposalId }) => [collections.proposals.doc(proposalId)],
  getPrefetchReferences: ({ collections }, { projectId, replacedProposalId }) => [
    ...(projectId ? [collections.projects.doc(projectId), collections.projectStats.doc(projectId)] : []),
    ...(replacedProposalId ? [collections.proposals.doc(replacedProposalId)] : []),
  ],
  async execute(context, request, [proposal]) {
    const { transaction, reader, input, caller } = request;
    const { proposals, projects, projectStats } = context.collections;
    const { proposalId, acceptedOption } = input;
    assertOwnedBy(proposal, 'designerId', caller.userId);
    assertProposalLive(proposal);
    if (acceptedOption !== null && !proposal.options.includes(acceptedOption)) {
      throw new CodedError('invalid-input', `acceptedOption is not an option of proposal ${proposalId}.`);
    }

    const { projectId, category } = proposal;
    const [project, stats] = await readDocuments(reader, [
      projects.doc(projectId),
      projectStats.doc(projectId),
    ]);
    if (project === null || stats === null || project.status === 'cancelled') {
      throw new CodedError('closed', `Project ${projectId} is cancelled.`);
    }
    if (proposal.status === 'accepted') {
      transaction.update(proposals.doc(proposalId), { acceptedOption });
      return null;
    }

    if (!project.categories.includes(category)) {
      throw new CodedError('category-unavailable', `Project ${projectId} has no category ${category}.`);
    }
    const previousId = stats.acceptedProposalIds[category];
    if (previousId !== undefined) await revokeAcceptance(context, request, previousId);

    const now = context.clock.now();
    transaction.update(projectStats.doc(projectId), {
      acceptedProposalIds: { ...stats.acceptedProposalIds, [category]: proposalId },
    });
    transaction.update(proposals.doc(proposalId), {
      status: 'accepted',
      acceptedOption,
      acceptedAt: Timestamp.fromMillis(now),
      replacedAt: null,
      viewedAt: Timestamp.fromMillis(proposal.viewedAt ?? now),
    });
    return null;
  },
});
