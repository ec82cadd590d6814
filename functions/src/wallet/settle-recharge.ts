import { isEqual } from 'es-toolkit';

import { formatKrw, formatNumber } from '@/domain/money';
import { LEDGER_STATUSES, ledgerStatusSchema, type LedgerStatus } from '@/domain/wallet';

import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/reads';
import type { StoredLedgerEntry } from '../core/stored-schemas';
import { mailOperator } from '../mail/mail-operator';
import { notifyUsers } from '../notifications/notify-users';
import { getRecipientCollection, isActiveRecipient } from '../notifications/recipients';
import { postLedgerEntry } from './post-ledger-entry';

const STATUS_ERROR = `Unknown status, so the recharge is still pending. Type ${LEDGER_STATUSES.join(', ')}.`;

function resolveStatus(entry: StoredLedgerEntry, isRepActive: boolean): LedgerStatus {
  if (entry.settledAt !== null) return 'confirmed';
  return isRepActive ? entry.status : 'rejected';
}

/** Credits or corrects the entry according to the typed status. Returns `null` unless it is a recharge. */
function reconcileRecharge(context: ServerContext, entryId: string): Promise<StoredLedgerEntry | null> {
  return context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(context.collections.ledger.doc(entryId));
    const storedEntry = snapshot.data();
    if (storedEntry?.type !== 'recharge') return null;
    const [wallet, rep] = await readDocuments(transaction, [
      context.collections.wallets.doc(storedEntry.repId),
      getRecipientCollection(context).doc(storedEntry.repId),
    ]);

    const status = resolveStatus(storedEntry, isActiveRecipient(rep));
    const typedStatus: unknown = snapshot.get('status');
    const isStatusUnknown = status === 'pending' && !ledgerStatusSchema.safeParse(typedStatus).success;
    const statusError = isStatusUnknown ? STATUS_ERROR : null;
    const cancelledAt = status === 'rejected' ? storedEntry.cancelledAt : null;
    const entry = { ...storedEntry, status, statusError, cancelledAt };

    if (status === 'confirmed' && entry.settledAt === null) {
      postLedgerEntry(context, transaction, wallet, entry);
    } else if (!isEqual(entry, storedEntry) || (!isStatusUnknown && typedStatus !== status)) {
      // An unknown status stays as typed, beside its error. Writing only a difference ends the trigger loop.
      transaction.update(snapshot.ref, {
        ...(!isStatusUnknown && { status }),
        ...(cancelledAt === null && { cancelledAt }),
        statusError,
      });
    }
    return entry;
  });
}

async function mailRechargeRequest(context: ServerContext, entry: StoredLedgerEntry): Promise<void> {
  const price = formatKrw(entry.priceKrw ?? 0);
  const transferCode = entry.transferCode ?? '';
  await mailOperator(context, context.collections.ledger.doc(entry.id), {
    operation: 'mailOperator',
    documentType: 'entry',
    subject: `Recharge request ${transferCode}: ${price}`,
    lines: [
      `Company: ${entry.repCompany ?? ''}`,
      `Points: ${formatNumber(entry.amount)}`,
      `Price: ${price}`,
      `Transfer code: ${transferCode}`,
      '',
      `When the transfer arrives, set the status of ledger/${entry.id} to "confirmed".`,
      'To refuse the request, set it to "rejected".',
    ],
  });
}

export async function settleRecharge(context: ServerContext, entryId: string): Promise<void> {
  const entry = await reconcileRecharge(context, entryId);
  if (entry?.cancelledAt !== null) return;

  if (entry.status === 'pending') {
    if (entry.operatorMailedAt === null) await mailRechargeRequest(context, entry);
    return;
  }
  await notifyUsers(context, [
    {
      userId: entry.repId,
      event: entry.status === 'confirmed' ? 'recharge_confirmed' : 'recharge_rejected',
      refId: entry.id,
      textParameters: { count: entry.amount },
    },
  ]);
}
