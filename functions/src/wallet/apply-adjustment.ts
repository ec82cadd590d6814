import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { idSchema } from '@/domain/field-schemas';
import { parseKrwAmount } from '@/domain/money';

import type { ServerContext } from '../core/context';
import { readDocument, readDocuments } from '../core/reads';
import { notifyUsers } from '../notifications/notify-users';
import { buildLedgerEntry, postLedgerEntry } from './post-ledger-entry';

/** Reads `-10`, `−10` or `+1,000`, which the console stores when the field's type is left at "string". */
function parseSignedAmount(text: string): number | null {
  const [, sign = '', digits = ''] = /^([+−-]?)(.*)$/.exec(text.normalize('NFKC').trim()) ?? [];
  const amount = parseKrwAmount(digits);
  return amount !== null && ['-', '−'].includes(sign) ? -amount : amount;
}

/** `adjustments/{id}`, typed by the operator. The server adds `result`. */
const adjustmentSchema = z.object({
  repId: z.string().trim().pipe(idSchema),
  amount: z.preprocess(
    (value) => (typeof value === 'string' ? parseSignedAmount(value) : value),
    z.int().refine((amount) => amount !== 0),
  ),
});

/** Posts the adjustment if it is valid, and returns the text for its `result` field. */
async function postAdjustment(
  context: ServerContext,
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  entryId: string,
): Promise<string> {
  const { wallets, ledger } = context.collections;
  const adjustment = adjustmentSchema.safeParse(snapshot.data()).data;
  if (adjustment === undefined)
    return 'refused: repId must be a user id, and amount a whole number other than 0';

  const { repId, amount } = adjustment;
  const [wallet, postedEntry] = await readDocuments(transaction, [wallets.doc(repId), ledger.doc(entryId)]);
  if (postedEntry !== null) {
    const isSameAdjustment = postedEntry.repId === repId && postedEntry.amount === amount;
    return isSameAdjustment ? 'applied' : 'refused: this document id was used for another adjustment';
  }
  if (wallet === null) return `refused: ${repId} has no wallet`;
  if (wallet.balance + amount < 0) return `refused: the balance is only ${wallet.balance}`;

  const createdAt = context.clock.now();
  const entry = buildLedgerEntry({ id: entryId, repId, type: 'adjustment', amount, createdAt });
  postLedgerEntry(context, transaction, wallet, entry);
  return 'applied';
}

/** A `result` is final, so a repeated event cannot apply a refused adjustment once the balance has grown. */
export async function applyAdjustment(context: ServerContext, adjustmentId: string): Promise<void> {
  const entryId = `adjustment_${adjustmentId}`;
  await context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(context.firestore.collection('adjustments').doc(adjustmentId));
    if (!snapshot.exists || snapshot.get('result')) return;
    transaction.update(snapshot.ref, {
      result: await postAdjustment(context, transaction, snapshot, entryId),
    });
  });

  const entry = await readDocument(context.collections.ledger.doc(entryId));
  if (entry === null) return;
  await notifyUsers(context, [
    {
      userId: entry.repId,
      event: 'balance_adjusted',
      refId: entryId,
      textParameters: { count: entry.amount },
    },
  ]);
}
