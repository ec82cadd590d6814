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

function isResendDue(entry: StoredInboxEntry, now: number): boolean {
  const ageMs = now - entry.createdAt;
  return entry.isPushPending && !entry.read && ageMs >= MIN_RESEND_AGE_MS && ageMs <= MAX_RESEND_AGE_MS;
}

/** Creates the entries that do not exist yet, and returns the deliveries whose push this run is to send. */
async function storeEntries(context: ServerContext, deliveries: readonly Delivery[]): Promise<Delivery[]> {
  if (deliveries.length === 0 || (await createEntries(context, deliveries))) return [...deliveries];

  const storedEntries = await readDocuments(
    context.firestore,
    deliveries.map(({ entry }) => context.collections.notifications.doc(entry.id)),
  );
  const missingDeliveries = deliveries.filter((_, index) => storedEntries[index] === null);
  const interruptedDeliveries = deliveries.filter((_, index) => {
    const storedEntry = storedEntries[index];
    return storedEntry && isResendDue(storedEntry, context.clock.now());
  });
  return [...interruptedDeliveries, ...(await storeEntries(context, missingDeliveries))];
}

/**
 * Writes an inbox entry for each notice, and pushes it if the recipient allows its type. A notice that was
 * delivered before has no effect. A caller that has read the profiles passes them as `knownRecipients`.
 */
export async function notifyUsers(
  context: ServerContext,
  notices: readonly Notice[],
  knownRecipients?: readonly Recipient[],
): Promise<{ hasPushFailed: boolean }> {
  const userIds = notices.map(({ userId }) => userId);
  const recipientsById = keyBy(knownRecipients ?? (await readRecipients(context, userIds)), ({ id }) => id);
  const deliveries = notices.flatMap((notice) => {
    const recipient = recipientsById[notice.userId] ?? null;
    return isActiveRecipient(recipient) ? [buildDelivery(notice, recipient, context.clock.now())] : [];
  });

  const receipts = await Promise.all(
    chunk(deliveries, BATCH_SIZE).map(async (batch) =>
      sendPushes(context, await storeEntries(context, batch)),
    ),
  );
  // Only now, so that these writes delay no push.
  await Promise.all(compact(receipts).map((receipt) => recordPushes(context, receipt)));
  return { hasPushFailed: receipts.includes(null) };
}

/** Marks the inbox entry of `notice` as read. An entry whose push is pending stays unread, so a retry pushes it. */
export async function markNoticeRead(context: ServerContext, notice: NoticeKey): Promise<void> {
  const reference = context.collections.notifications.doc(getEntryId(notice));
  const entry = await readDocument(reference);
  if (entry !== null && !entry.read && !entry.isPushPending) await reference.update({ read: true });
}
