import { CodedError } from '@/domain/errors';

import { defineTransactionCallable } from '../core/transaction-callable';
import { assertOwnedBy } from '../core/ownership';
import { getRefundId, writeRefund } from './refunds';

/** Works on a `sent` proposal, also after a block or a closure. A retry reports the same `refundedPoints`. */
export const withdrawProposal = defineTransactionCallable('withdrawProposal', 'rep', {
  getReferences: ({ collections }, { proposalId }, repId) => [
    collections.proposals.doc(proposalId),
    collections.wallets.doc(repId),
    collections.ledger.doc(getRefundId(proposalId)),
  ],
  execute(context, { transaction, caller }, [proposal, wallet, refund]) {
    assertOwnedBy(proposal, 'repId', caller.userId);
    if (proposal.status === 'withdrawn') {
      return { refundedPoints: refund?.refundReason === 'withdrawn' ? refund.amount : 0 };
    }
    if (proposal.status !== 'sent') {
      throw new CodedError('already-viewed', `Proposal ${proposal.id} is ${proposal.status}.`);
    }

    transaction.update(context.collections.proposals.doc(proposal.id), { status: 'withdrawn' });
    return { refundedPoints: writeRefund(context, transaction, { proposal, wallet }, 'withdrawn') };
  },
});
