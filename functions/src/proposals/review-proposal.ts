import { uniq } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { CodedError } from '@/domain/errors';
import { isLiveProposal, type Proposal } from '@/domain/proposal';

import { defineCallable } from '../core/callable';
import { assertOwnedBy } from '../core/ownership';
import { readDocuments } from '../core/reads';

export function assertProposalLive(proposal: Proposal): void {
  if (!isLiveProposal(proposal)) {
    throw new CodedError('proposal-unavailable', `Proposal ${proposal.id} is withdrawn or hidden.`);
  }
}

/** A proposal that is past `sent`, or hidden, is skipped, so that one of a comparison cannot fail the rest. */
export const markProposalsViewed = defineCallable(
  'markProposalsViewed',
  'designer',
  (context, input, caller) =>
    context.firestore.runTransaction(async (transaction) => {
      const { proposals } = context.collections;
      const references = uniq(input.proposalIds).map((proposalId) => proposals.doc(proposalId));
      const viewedAt = Timestamp.fromMillis(context.clock.now());

      for (const proposal of await readDocuments(transaction, references)) {
        assertOwnedBy(proposal, 'designerId', caller.userId);
        if (proposal.status === 'sent' && isLiveProposal(proposal)) {
          transaction.update(proposals.doc(proposal.id), { status: 'viewed', viewedAt });
        }
      }
      return null;
    }),
);

/** An accepted proposal keeps its status, and only `likedAt` changes. */
export const setProposalLike = defineCallable('setProposalLike', 'designer', (context, input, caller) =>
  context.firestore.runTransaction(async (transaction) => {
    const reference = context.collections.proposals.doc(input.proposalId);
    const [proposal] = await readDocuments(transaction, [reference]);
    assertOwnedBy(proposal, 'designerId', caller.userId);
    assertProposalLive(proposal);
    if (input.isLiked === (proposal.likedAt !== null)) return null;

    const now = context.clock.now();
    const reviewedStatus = input.isLiked ? 'liked' : 'viewed';
    transaction.update(reference, {
      status: proposal.status === 'accepted' ? 'accepted' : reviewedStatus,
      viewedAt: Timestamp.fromMillis(proposal.viewedAt ?? now),
      likedAt: input.isLiked ? Timestamp.fromMillis(now) : null,
    });
    return null;
  }),
);
