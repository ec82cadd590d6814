import { randomInt } from 'node:crypto';

import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { CodedError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';

import { defineTransactionCallable } from '../core/transaction-callable';
import type { ServerContext } from '../core/context';
import { assertOwnedBy } from '../core/ownership';
import { readQuery } from '../core/reads';
import { DEFAULT_SETTINGS, getSettingsReference } from '../core/settings';
import type { StoredLedgerEntry } from '../core/stored-schemas';
import { buildLedgerEntry } from './post-ledger-entry';

/** The rep types it as the sender's name of the transfer, for which banks allow about 7 characters. */
function createTransferCode(): string {
  return `G${randomInt(100_000, 1_000_000)}`;
}

/** The stored `status` may be any text that the operator typed, so it is filtered after parsing. */
async function readPendingRecharges(
  context: ServerContext,
  transaction: Transaction,
  repId: string,
): Promise<StoredLedgerEntry[]> {
  const query = context.collections.ledger.where('repId', '==', repId).where('settledAt', '==', null);
  return (await readQuery(query, transaction)).filter(({ status }) => status === 'pending');
}

function writeCancellation(context: ServerContext, transaction: Transaction, entryId: string): void {
  transaction.update(context.collections.ledger.doc(entryId), {
    status: 'rejected',
    statusError: null,
    cancelledAt: Timestamp.fromMillis(context.clock.now()),
  });
}

function getRechargeId(requestId: string): string {
  return `recharge_${requestId}`;
}

/** Creates a pending entry. `settleRecharge` then e-mails the operator. */
export const requestRecharge = defineTransactionCallable('requestRecharge', 'rep', {
  getReferences: (context, { requestId }) => [
    context.collections.ledger.doc(getRechargeId(requestId)),
    getSettingsReference(context),
  ],
  async execute(context, { transaction, input, caller }, [existingEntry, settings]) {
    const { userId } = caller;
    const entryId = getRechargeId(input.requestId);
    if (existingEntry !== null) {
      assertOwnedBy(existingEntry, 'repId', userId);
      if (existingEntry.packageId === input.packageId) return { entryId };
      throw new CodedError('package-changed', `Entry ${entryId} exists for a different package.`);
    }

    const { rechargePackages } = settings ?? DEFAULT_SETTINGS;
    const rechargePackage = rechargePackages.find(({ id }) => id === input.packageId);
    if (rechargePackage === undefined) {
      throw new CodedError('package-changed', `The package ${input.packageId} is not on sale.`);
    }
    const pendingRecharges = await readPendingRecharges(context, transaction, userId);
    if (pendingRecharges.length >= LIMITS.pendingRechargeCount) {
      throw new CodedError(
        'recharge-limit',
        `The limit is ${LIMITS.pendingRechargeCount} pending recharges.`,
      );
    }

    const entry = buildLedgerEntry({
      id: entryId,
      repId: userId,
      type: 'recharge',
      amount: rechargePackage.points,
      createdAt: context.clock.now(),
      packageId: rechargePackage.id,
      priceKrw: rechargePackage.priceKrw,
      repCompany: caller.user.company,
      transferCode: createTransferCode(),
    });
    transaction.create(context.collections.ledger.doc(entryId), entry);
    return { entryId };
  },
});

export const cancelRecharge = defineTransactionCallable('cancelRecharge', 'rep', {
  getReferences: ({ collections }, { entryId }) => [collections.ledger.doc(entryId)],
  execute(context, { transaction, caller }, [entry]) {
    assertOwnedBy(entry, 'repId', caller.userId);
    if (entry.status === 'rejected' && entry.cancelledAt !== null) return null;
    if (entry.status !== 'pending' || entry.settledAt !== null) {
      throw new CodedError('recharge-settled', `Entry ${entry.id} is no longer pending.`);
    }
    writeCancellation(context, transaction, entry.id);
    return null;
  },
});

/** Cancels each pending recharge of a rep whose account is being purged. */
export async function rejectPendingRecharges(context: ServerContext, repId: string): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const entries = await readPendingRecharges(context, transaction, repId);
    for (const entry of entries) writeCancellation(context, transaction, entry.id);
  });
}
