import { chunk, flatMapAsync, partition } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';

import { PUSH_CHANNELS } from '@/domain/notification';

import type { PushMessage, PushSender } from '../bindings';
import { hashText } from '../core/hash-text';
import { readResponseText } from './read-response';

/** The default of gorush's `core.max_notification`. A larger request is refused whole. */
const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const MAX_CONCURRENT_REQUESTS = 10;
const REQUEST_TIMEOUT_MS = 30_000;
const PLATFORM_CODES = { ios: 1, android: 2 } as const;

/**
 * How APNs and FCM report an uninstalled app. APNs' `BadDeviceToken` is left out, because a gateway
 * that points at the wrong APNs environment returns it for every valid token.
 */
const DEAD_TOKEN_ERROR = /unregistered|notregistered|expiredtoken|requested entity was not found/i;

/** `logs` lists the failed pushes, and is complete only when the gateway runs with `core.sync`. */
const responseSchema = z.object({
  logs: z.array(z.object({ notif_id: z.string().optional(), error: z.string() })),
});

export interface GorushOptions {
  url: string;
  token: string;
  /** The bundle identifier of the iOS app. */
  apnsTopic: string;
}

/** expo-notifications reads the app's data from the `body` key on both platforms. */
function buildNotification(message: PushMessage, apnsTopic: string): object {
  // A push that a retry repeats replaces its earlier banner. APNs allows 64 bytes, which the hash fills.
  const collapseId = hashText(message.data.notificationId);
  const commonFields = {
    tokens: [message.token],
    platform: PLATFORM_CODES[message.platform],
    title: message.title,
    message: message.body,
    priority: message.priority,
  };
  // On Android, `topic` would broadcast the push to an FCM topic.
  if (message.platform === 'ios') {
    return {
      ...commonFields,
      topic: apnsTopic,
      collapse_id: collapseId,
      push_type: 'alert',
      sound: 'default',
      data: { body: message.data },
    };
  }
  return {
    ...commonFields,
    android: { notification: { channel_id: PUSH_CHANNELS[message.channel], tag: collapseId } },
    // FCM data holds only strings, and a tap on a background push hands the app nothing but this data.
    data: { title: message.title, message: message.body, body: JSON.stringify(message.data) },
  };
}

/** Sends through a self-hosted appleboy/gorush gateway. */
export function createGorushPushSender({ url, token, apnsTopic }: GorushOptions): PushSender {
  /** Returns the dead tokens. gorush masks tokens in its response, so `notif_id` carries each index. */
  async function sendRequest(messages: PushMessage[]): Promise<string[]> {
    const notifications = messages.map((message, index) => ({
      notif_id: String(index),
      ...buildNotification(message, apnsTopic),
    }));
    const response = await fetch(url, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const { logs } = responseSchema.parse(JSON.parse(await readResponseText('The push gateway', response)));

    const [deadTokenLogs, otherLogs] = partition(logs, ({ error }) => DEAD_TOKEN_ERROR.test(error));
    if (otherLogs.length > 0) logger.error('The push gateway reported failures', { count: otherLogs.length });
    return deadTokenLogs.flatMap((log) => messages[Number(log.notif_id)]?.token ?? []);
  }

  return {
    async sendBatch(messages) {
      const deadTokens = await flatMapAsync(chunk(messages, MAX_NOTIFICATIONS_PER_REQUEST), sendRequest, {
        concurrency: MAX_CONCURRENT_REQUESTS,
      });
      return { deadTokens };
    },
  };
}
