import { chunk, compact, keyBy } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';

import { HOUR_MS } from '@/domain/calendar-date';
import { NOTIFICATION_EVENTS, type NotificationEvent, type TextParameters } from '@/domain/notification';
import { isPushAllowed } from '@/domain/user';

import type { ServerContext } from '../core/context';
import { readDocument, readDocuments } from '../core/reads';
import type { StoredInboxEntry } from '../core/stored-schemas';
import { isActiveRecipient, readRecipients, type Recipient } from './recipients';
import { recordPushes, sendPushes, type Delivery } from './send-pushes';

const BATCH_SIZE = 250;
/** A trigger is retried after 10 s at the earliest. A younger pending push belongs to a concurrent run. */
const MIN_RESEND_AGE_MS = 10_000;
const MAX_RESEND_AGE_MS = HOUR_MS;

export interface Notice {
  userId: string;
  event: NotificationEvent;
  refId: string;
  textParameters: TextParameters;
  /** A user is told of `event` once for each key. Defaults to `refId`. */
  occurrenceKey?: string;
  /** The user whose details `textParameters` holds. */
  actorId?: string;
}

type NoticeKey = Pick<Notice, 'userId' | 'event' | 'refId' | 'occurrenceKey'>;

function getEntryId({ userId, event, refId, occurrenceKey = refId }: NoticeKey): string {
  return `${userId}_${event}_${occurrenceKey}`;
}

function buildDelivery(notice: Notice, recipient: Recipient, now: number): Delivery {
  const { userId, event, refId, textParameters, actorId = null } = notice;
  const { type } = NOTIFICATION_EVENTS[event];
  const entry = {
    id: getEntryId(notice),
    userId,
    type,
    event,
    refId,
    textParameters,
    actorId,
    read: false,
    createdAt: now,
    pushedAt: null,
    isPushPending: recipient.pushToken !== null && isPushAllowed(recipient, type),
  };
  return { entry, recipient };
}

/** Writes all entries, or none and returns false when one of them exists. */
async function createEntries(context: ServerContext, deliveries: readonly Delivery[]): Promise<boolean> {
  const batch = context.firestore.batch();
  for (const { entry } of deliveries) batch.create(context.collections.notifications.doc(entry.id), entry);
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

interface StoredBatch {
  /** The deliveries whose push this run is to send. */
  dueDeliveries: Delivery[];
  /** Whether an earlier run's push is pending but too young to send again. */
  hasDeferredPushes: boolean;
}

function getResendState(entry: StoredInboxEntry | null, now: number): 'due' | 'deferred' | null {
  if (entry === null || !entry.isPushPending || entry.read) return null;
  const ageMs = now - entry.createdAt;
  if (ageMs > MAX_RESEND_AGE_MS) return null;
  return ageMs < MIN_RESEND_AGE_MS ? 'deferred' : 'due';
}

/** Creates the entries that do not exist yet. */
async function storeEntries(context: ServerContext, deliveries: readonly Delivery[]): Promise<StoredBatch> {
  if (deliveries.length === 0 || (await createEntries(context, deliveries))) {
    return { dueDeliveries: [...deliveries], hasDeferredPushes: false };
  }

  const storedEntries = await readDocuments(
    context.firestore,
    deliveries.map(({ entry }) => context.collections.notifications.doc(entry.id)),
  );
  const resendStates = storedEntries.map((entry) => getResendState(entry, context.clock.now()));
  const interruptedDeliveries = deliveries.filter((_, index) => resendStates[index] === 'due');
  const missingDeliveries = deliveries.filter((_, index) => storedEntries[index] === null);
  const missingBatch = await storeEntries(context, missingDeliveries);
  return {
    dueDeliveries: [...interruptedDeliveries, ...missingBatch.dueDeliveries],
    hasDeferredPushes: resendStates.includes('deferred') || missingBatch.hasDeferredPushes,
  };
}

/**
 * Writes an inbox entry for each notice, and pushes it if the recipient allows its type. A notice that was
 * delivered before has no effect. A caller that has read the profiles passes them as `knownRecipients`.
 */
export async function notifyUsers(
  context: ServerContext,
  notices: readonly Notice[],
  knownRecipients?: readonly Recipient[],
): Promise<{ hasPendingPushes: boolean }> {
  const userIds = notices.map(({ userId }) => userId);
  const recipientsById = keyBy(knownRecipients ?? (await readRecipients(context, userIds)), ({ id }) => id);
  const deliveries = notices.flatMap((notice) => {
    const recipient = recipientsById[notice.userId] ?? null;
    return isActiveRecipient(recipient) ? [buildDelivery(notice, recipient, context.clock.now())] : [];
  });

  const results = await Promise.all(
    chunk(deliveries, BATCH_SIZE).map(async (batch) => {
      const { dueDeliveries, hasDeferredPushes } = await storeEntries(context, batch);
      return { receipt: await sendPushes(context, dueDeliveries), hasDeferredPushes };
    }),
  );
  // Only now, so that these writes delay no push.
  const receipts = compact(results.map(({ receipt }) => receipt));
  await Promise.all(receipts.map((receipt) => recordPushes(context, receipt)));
  return {
    hasPendingPushes: results.some(({ receipt, hasDeferredPushes }) => receipt === null || hasDeferredPushes),
  };
}

/** Marks the inbox entry of `notice` as read. An entry whose push is pending stays unread, so a retry pushes it. */
export async function markNoticeRead(context: ServerContext, notice: NoticeKey): Promise<void> {
  const reference = context.collections.notifications.doc(getEntryId(notice));
  const entry = await readDocument(reference);
  if (entry !== null && !entry.read && !entry.isPushPending) await reference.update({ read: true });
}
