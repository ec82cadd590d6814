import { CodedError } from '@/domain/errors';

import { defineCallable } from '../core/callable';
import { assertOwnedBy } from '../core/ownership';
import { readDocuments } from '../core/reads';
import { getRefundId, writeRefund } from './refunds';

/** Works on a `sent` proposal, also after a block or a closure. A retry reports the same `refundedPoints`. */
export const withdrawProposal = defineCallable('withdrawProposal', 'rep', (context, { proposalId }, caller) =>
  context.firestore.runTransaction(async (transaction) => {
    const { proposals, wallets, ledger } = context.collections;
    const [proposal, wallet, refund] = await readDocuments(transaction, [
      proposals.doc(proposalId),
      wallets.doc(caller.userId),
      ledger.doc(getRefundId(proposalId)),
    ]);
    assertOwnedBy(proposal, 'repId', caller.userId);
    if (proposal.status === 'withdrawn') {
      return { refundedPoints: refund?.refundReason === 'withdrawn' ? refund.amount : 0 };
    }
    if (proposal.status !== 'sent') {
      throw new CodedError('already-viewed', `Proposal ${proposalId} is ${proposal.status}.`);
    }

    transaction.update(proposals.doc(proposalId), { status: 'withdrawn' });
    return { refundedPoints: writeRefund(context, transaction, { proposal, wallet }, 'withdrawn') };
  }),
);
