import type { Transaction } from 'firebase-admin/firestore';

import { CodedError } from '@/domain/errors';
import type { Wallet } from '@/domain/wallet';

import type { ServerContext } from '../core/context';
import { storedLedgerEntrySchema, type StoredLedgerEntry } from '../core/stored-schemas';

type RequiredField = 'id' | 'repId' | 'type' | 'amount' | 'createdAt';

/** Returns a pending entry with `null` in each field that `fields` leaves out. */
export function buildLedgerEntry(
  fields: Pick<StoredLedgerEntry, RequiredField> & Partial<StoredLedgerEntry>,
): StoredLedgerEntry {
  return storedLedgerEntrySchema.parse({ status: 'pending', balanceAfter: null, ...fields });
}

/**
 * The only function that changes a balance. It settles `entry` in the same transaction, so the balance is
 * always the sum of the settled entries. `transaction` has read `wallet`. Returns the new balance.
 */
export function postLedgerEntry(
  context: ServerContext,
  transaction: Transaction,
  wallet: Wallet | null,
  entry: StoredLedgerEntry,
): number {
  const { wallets, ledger } = context.collections;
  const balance = (wallet?.balance ?? 0) + entry.amount;
  if (balance < 0) {
    throw new CodedError(
      'insufficient-points',
      `An amount of ${entry.amount} would leave ${balance} points.`,
    );
  }
  transaction.set(wallets.doc(entry.repId), { repId: entry.repId, balance });
  // Merged, so that a note the operator added to a recharge stays.
  transaction.set(
    ledger.doc(entry.id),
    { ...entry, status: 'confirmed', balanceAfter: balance, settledAt: context.clock.now() },
    { merge: true },
  );
  return balance;
}
