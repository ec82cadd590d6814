import { uniq } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { CodedError } from '@/domain/errors';
import { isLiveProposal, type Proposal } from '@/domain/proposal';

import { defineTransactionCallable } from '../core/transaction-callable';
import { assertOwnedBy } from '../core/ownership';

export function assertProposalLive(proposal: Proposal): void {
  if (!isLiveProposal(proposal)) {
    throw new CodedError('proposal-unavailable', `Proposal ${proposal.id} is withdrawn or hidden.`);
  }
}

/** A proposal that is past `sent`, or hidden, is skipped, so that one of a comparison cannot fail the rest. */
export const markProposalsViewed = defineTransactionCallable('markProposalsViewed', 'designer', {
  getReferences: ({ collections }, { proposalIds }) =>
    uniq(proposalIds).map((id) => collections.proposals.doc(id)),
  execute({ collections, clock }, { transaction, caller }, proposals) {
    const viewedAt = Timestamp.fromMillis(clock.now());
    for (const proposal of proposals) {
      assertOwnedBy(proposal, 'designerId', caller.userId);
      if (proposal.status === 'sent' && isLiveProposal(proposal)) {
        transaction.update(collections.proposals.doc(proposal.id), { status: 'viewed', viewedAt });
      }
    }
    return null;
  },
});

/** An accepted proposal keeps its status, and only `likedAt` changes. */
export const setProposalLike = defineTransactionCallable('setProposalLike', 'designer', {
  getReferences: ({ collections }, { proposalId }) => [collections.proposals.doc(proposalId)],
  execute({ collections, clock }, { transaction, input, caller }, [proposal]) {
    assertOwnedBy(proposal, 'designerId', caller.userId);
    assertProposalLive(proposal);
    if (input.isLiked === (proposal.likedAt !== null)) return null;

    const now = clock.now();
    const reviewedStatus = input.isLiked ? 'liked' : 'viewed';
    transaction.update(collections.proposals.doc(proposal.id), {
      status: proposal.status === 'accepted' ? 'accepted' : reviewedStatus,
      viewedAt: Timestamp.fromMillis(proposal.viewedAt ?? now),
      likedAt: input.isLiked ? Timestamp.fromMillis(now) : null,
    });
    return null;
  },
});
