import { memoize } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { createI18n } from '@/locales/create-i18n';
import { formatNotificationText } from '@/locales/notification-text';

import type { PushMessage } from '../bindings';
import type { ServerContext } from '../core/context';
import { logFailure } from '../core/log-failure';
import { readQuery } from '../core/reads';
import type { StoredInboxEntry } from '../core/stored-schemas';
import { NO_PUSH_REGISTRATION } from '../profiles/register-push-token';
import { getRecipientCollection, type Recipient } from './recipients';

export interface Delivery {
  entry: StoredInboxEntry;
  recipient: Recipient;
}

const getI18n = memoize(createI18n);

function buildPushMessages({ entry, recipient }: Delivery): PushMessage[] {
  if (recipient.pushToken === null || recipient.pushPlatform === null) return [];
  const isPriority = entry.event === 'project_published';
  return [
    {
      ...formatNotificationText(getI18n(recipient.language).t, entry),
      token: recipient.pushToken,
      platform: recipient.pushPlatform,
      data: { notificationId: entry.id, userId: entry.userId, event: entry.event, refId: entry.refId },
      priority: isPriority ? 'high' : 'normal',
      channel: isPriority ? 'priority' : 'default',
    },
  ];
}

/** The query runs in the transaction, so a token that the user has replaced meanwhile is left alone. */
async function removeDeadToken(context: ServerContext, token: string): Promise<void> {
  const recipients = getRecipientCollection(context);
  await context.firestore.runTransaction(async (transaction) => {
    const holders = await readQuery(recipients.where('pushToken', '==', token), transaction);
    for (const holder of holders) transaction.update(recipients.doc(holder.id), NO_PUSH_REGISTRATION);
  });
}

async function markPushed(context: ServerContext, messages: readonly PushMessage[]): Promise<void> {
  const batch = context.firestore.batch();
  const pushedAt = Timestamp.fromMillis(context.clock.now());
  for (const { data } of messages) {
    batch.update(context.collections.notifications.doc(data.notificationId), {
      pushedAt,
      isPushPending: false,
    });
  }
  await batch.commit();
}

/** Sends one batch. After a failure it resolves to `false`: the inbox entries exist, and stay pending. */
export async function sendPushes(context: ServerContext, deliveries: readonly Delivery[]): Promise<boolean> {
  const messages = deliveries.flatMap(buildPushMessages);
  if (messages.length === 0) return true;
  try {
    const { deadTokens } = await context.bindings.pushSender.sendBatch(messages);
    await markPushed(context, messages);
    await Promise.all(deadTokens.map((token) => removeDeadToken(context, token)));
    return true;
  } catch (error) {
    logFailure('sendPushes', error, { messageCount: messages.length });
    return false;
  }
}
