import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { Proposal } from '@/domain/proposal';
import type { LedgerEntry, Wallet } from '@/domain/wallet';

import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/reads';
import { buildLedgerEntry, postLedgerEntry } from '../wallet/post-ledger-entry';

export function getRefundId(proposalId: string): string {
  return `refund_${proposalId}`;
}

/** Returns the points paid, which are 0 if `proposal` was refunded before. `transaction` has read both documents. */
export function writeRefund(
  context: ServerContext,
  transaction: Transaction,
  { proposal, wallet }: { proposal: Proposal; wallet: Wallet | null },
  refundReason: NonNullable<LedgerEntry['refundReason']>,
): number {
  if (proposal.refundedAt !== null) return 0;
  const now = context.clock.now();
  transaction.update(context.collections.proposals.doc(proposal.id), {
    refundedAt: Timestamp.fromMillis(now),
  });
  const entry = buildLedgerEntry({
    id: getRefundId(proposal.id),
    repId: proposal.repId,
    type: 'refund',
    amount: proposal.pointsSpent,
    createdAt: now,
    proposalId: proposal.id,
    projectTitle: proposal.projectTitle,
    productName: proposal.productName,
    refundReason,
  });
  postLedgerEntry(context, transaction, wallet, entry);
  return proposal.pointsSpent;
}

export async function refundCancelledProposal(
  context: ServerContext,
  { id, repId }: Pick<Proposal, 'id' | 'repId'>,
): Promise<void> {
  const { proposals, wallets } = context.collections;
  await context.firestore.runTransaction(async (transaction) => {
    const [proposal, wallet] = await readDocuments(transaction, [proposals.doc(id), wallets.doc(repId)]);
    if (proposal !== null) writeRefund(context, transaction, { proposal, wallet }, 'project_cancelled');
  });
}
