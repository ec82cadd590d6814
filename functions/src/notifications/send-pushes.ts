import { memoize } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { formatNotificationText } from '@/locales/notification-text';

import type { PushMessage } from '../bindings';
import type { ServerContext } from '../core/context';
import { logFailure } from '../core/log-failure';
import { readQuery } from '../core/reads';
import type { StoredInboxEntry } from '../core/stored-schemas';
import { getTranslator } from '../core/translations';
import { NO_PUSH_REGISTRATION } from '../profiles/register-push-token';
import { getRecipientCollection, type Recipient } from './recipients';

export interface Delivery {
  entry: StoredInboxEntry;
  recipient: Recipient;
}

interface PushReceipt {
  notificationIds: string[];
  deadTokens: string[];
}

function buildPushMessages(deliveries: readonly Delivery[]): PushMessage[] {
  // Thousands of reps get the same text.
  const formatText = memoize(
    ({ entry, recipient }: Delivery) => formatNotificationText(getTranslator(recipient.language), entry),
    {
      getCacheKey: ({ entry, recipient }) =>
        JSON.stringify([recipient.language, entry.event, entry.textParameters]),
    },
  );
  return deliveries.flatMap(({ entry, recipient }): PushMessage[] => {
    if (!entry.isPushPending || recipient.pushToken === null || recipient.pushPlatform === null) return [];
    const isPriority = entry.event === 'project_published';
    return [
      {
        ...formatText({ entry, recipient }),
        token: recipient.pushToken,
        platform: recipient.pushPlatform,
        data: { notificationId: entry.id, userId: entry.userId, event: entry.event, refId: entry.refId },
        priority: isPriority ? 'high' : 'normal',
        channel: isPriority ? 'priority' : 'default',
      },
    ];
  });
}

/** Sends the pending pushes as one batch. A failure is logged and gives `null`, and the entries stay pending. */
export async function sendPushes(
  context: ServerContext,
  deliveries: readonly Delivery[],
): Promise<PushReceipt | null> {
  const messages = buildPushMessages(deliveries);
  if (messages.length === 0) return { notificationIds: [], deadTokens: [] };
  try {
    const { deadTokens } = await context.bindings.pushSender.sendBatch(messages);
    return { notificationIds: messages.map(({ data }) => data.notificationId), deadTokens };
  } catch (error) {
    logFailure('sendPushes', error, { messageCount: messages.length });
    return null;
  }
}

/** The query runs in the transaction, so a token that the user has replaced meanwhile is left alone. */
async function removeDeadToken(context: ServerContext, token: string): Promise<void> {
  const recipients = getRecipientCollection(context);
  await context.firestore.runTransaction(async (transaction) => {
    const holders = await readQuery(recipients.where('pushToken', '==', token), transaction);
    for (const holder of holders) transaction.update(recipients.doc(holder.id), NO_PUSH_REGISTRATION);
  });
}

/** A failure is only logged, because a retry would send the whole batch again. */
export async function recordPushes(context: ServerContext, receipt: PushReceipt): Promise<void> {
  if (receipt.notificationIds.length === 0) return;
  const batch = context.firestore.batch();
  const pushedAt = Timestamp.fromMillis(context.clock.now());
  for (const notificationId of receipt.notificationIds) {
    batch.update(context.collections.notifications.doc(notificationId), { pushedAt, isPushPending: false });
  }
  try {
    await batch.commit();
    await Promise.all(receipt.deadTokens.map((token) => removeDeadToken(context, token)));
  } catch (error) {
    logFailure('recordPushes', error, { messageCount: receipt.notificationIds.length });
  }
}
