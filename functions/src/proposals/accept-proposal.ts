import { Timestamp } from 'firebase-admin/firestore';

import { CodedError } from '@/domain/errors';

import { defineCallable } from '../core/callable';
import { assertOwnedBy } from '../core/ownership';
import { readDocuments, readQuery } from '../core/reads';
import { queryProjectProposals } from './proposal-queries';
import { assertProposalLive } from './review-proposal';

/** Accepts a proposal in place of its category's accepted one. Accepting it again changes only its option. */
export const acceptProposal = defineCallable('acceptProposal', 'designer', (context, input, caller) =>
  context.firestore.runTransaction(async (transaction) => {
    const { proposals } = context.collections;
    const { proposalId, acceptedOption, replacedProposalId } = input;
    const [proposal] = await readDocuments(transaction, [proposals.doc(proposalId)]);
    assertOwnedBy(proposal, 'designerId', caller.userId);
    assertProposalLive(proposal);
    if (acceptedOption !== null && !proposal.options.includes(acceptedOption)) {
      throw new CodedError('invalid-input', `acceptedOption is not an option of proposal ${proposalId}.`);
    }
    if (proposal.status === 'accepted') {
      transaction.update(proposals.doc(proposalId), { acceptedOption });
      return null;
    }

    const { projectId, designerId, category } = proposal;
    const acceptedQuery = queryProjectProposals(context, { id: projectId, designerId })
      .where('category', '==', category)
      .where('status', '==', 'accepted');
    const [[project], replacedProposals] = await Promise.all([
      readDocuments(transaction, [context.collections.projects.doc(projectId)]),
      readQuery(acceptedQuery, transaction),
    ]);
    if (project === null || project.status === 'cancelled') {
      throw new CodedError('closed', `Project ${projectId} is cancelled.`);
    }
    if (!project.categories.includes(category)) {
      throw new CodedError('category-unavailable', `Project ${projectId} has no category ${category}.`);
    }

    const now = context.clock.now();
    for (const replaced of replacedProposals) {
      if (!replaced.hiddenByBlock && replaced.id !== replacedProposalId) {
        throw new CodedError('replacement-required', `Proposal ${replaced.id} is accepted for ${category}.`);
      }
      transaction.update(proposals.doc(replaced.id), {
        status: replaced.likedAt === null ? 'viewed' : 'liked',
        acceptedOption: null,
        acceptedAt: null,
        replacedAt: Timestamp.fromMillis(now),
      });
    }
    transaction.update(proposals.doc(proposalId), {
      status: 'accepted',
      acceptedOption,
      acceptedAt: Timestamp.fromMillis(now),
      replacedAt: null,
      viewedAt: Timestamp.fromMillis(proposal.viewedAt ?? now),
    });
    return null;
  }),
);
