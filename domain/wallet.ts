import * as z from 'zod';

import { normalizeConsoleValue, optionalTimestampSchema, timestampSchema } from './field-schemas';

export const LEDGER_TYPES = ['recharge', 'spend', 'refund', 'adjustment'] as const;
export type LedgerType = (typeof LEDGER_TYPES)[number];

export const LEDGER_STATUSES = ['pending', 'confirmed', 'rejected'] as const;
export type LedgerStatus = (typeof LEDGER_STATUSES)[number];

/** Fails for an unknown value; letter case and spaces do not matter. */
export const ledgerStatusSchema = z.preprocess(normalizeConsoleValue, z.enum(LEDGER_STATUSES));

/** `wallets/{repId}` */
export const walletSchema = z.object({ repId: z.string(), balance: z.int() });
export type Wallet = z.output<typeof walletSchema>;

const optionalTextSchema = z.string().nullable().default(null);

/** `ledger/{id}`. An entry counts toward the balance exactly when it has `settledAt`. */
export const ledgerEntrySchema = z.object({
  id: z.string(),
  repId: z.string(),
  type: z.enum(LEDGER_TYPES),
  amount: z.int(),
  balanceAfter: z.int().nullable(),
  status: ledgerStatusSchema.catch('pending'),
  createdAt: timestampSchema,
  settledAt: optionalTimestampSchema,
  // Spends and refunds
  proposalId: optionalTextSchema,
  projectTitle: optionalTextSchema,
  productName: optionalTextSchema,
  refundReason: z.enum(['withdrawn', 'project_cancelled']).nullable().default(null),
  // Recharges
  packageId: optionalTextSchema,
  priceKrw: z.int().nullable().default(null),
  repCompany: optionalTextSchema,
  transferCode: optionalTextSchema,
  /** Set, together with the status `rejected`, when the rep cancels the request. */
  cancelledAt: optionalTimestampSchema,
});
export type LedgerEntry = z.output<typeof ledgerEntrySchema>;

export type RechargeState = LedgerStatus | 'cancelled';

/** A recharge is confirmed only once it is credited, whatever the operator has typed as its `status`. */
export function getRechargeState(
  entry: Pick<LedgerEntry, 'status' | 'settledAt' | 'cancelledAt'>,
): RechargeState {
  if (entry.settledAt !== null) return 'confirmed';
  if (entry.status !== 'rejected') return 'pending';
  return entry.cancelledAt === null ? 'rejected' : 'cancelled';
}
