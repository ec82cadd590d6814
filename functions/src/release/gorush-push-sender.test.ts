import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { range } from 'es-toolkit';

import { captureErrorLogs } from '@/tests/support/server/error-logs';

import type { PushMessage } from '../bindings';
import { createGorushPushSender } from './gorush-push-sender';

interface GorushNotification {
  notif_id: string;
  tokens: string[];
}

const PUSH_DATA = {
  notificationId: 'entry',
  userId: 'rep',
  event: 'project_published',
  refId: 'cafe',
} as const;

/** The SHA-256 of `notificationId`. */
const COLLAPSE_ID = '923fe53966c6cd9343e11af776cd4b05be315ea4b200b02e4d5dfb0f929b73bf';

let server: Server;

afterEach(() => {
  server.close();
  jest.restoreAllMocks();
});

/** Answers as gorush's router does in sync mode, with its default batch limit and masked tokens. */
async function startGateway({ errorsByToken = new Map<string, string>(), token = 'gateway-token' } = {}) {
  const receivedNotifications: GorushNotification[] = [];
  server = createServer((request, response) => {
    void json(request).then((body) => {
      const { notifications } = body as { notifications: GorushNotification[] };
      if (request.headers.authorization !== 'Bearer gateway-token') return response.writeHead(401).end();
      if (notifications.length === 0 || notifications.length > 100) return response.writeHead(400).end();

      receivedNotifications.push(...notifications);
      const logs = notifications.flatMap(({ notif_id, tokens: [deviceToken = ''] }) => {
        const error = errorsByToken.get(deviceToken);
        return error ? [{ notif_id, type: 'failed-push', token: '**********', error }] : [];
      });
      return response.end(JSON.stringify({ success: 'ok', counts: notifications.length, logs }));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/api/push`;
  return {
    sender: createGorushPushSender({ url, token, apnsTopic: 'com.example.gyeol' }),
    receivedNotifications,
  };
}

function buildMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    token: 'device-token',
    platform: 'ios',
    title: 'New project',
    body: '<b>성수 카페</b>',
    data: PUSH_DATA,
    priority: 'high',
    channel: 'priority',
    ...overrides,
  };
}

test('an iOS push has the APNs topic and its data as an object under body', async () => {
  const { sender, receivedNotifications } = await startGateway();

  await sender.sendBatch([buildMessage({ platform: 'ios' })]);

  expect(receivedNotifications).toEqual([
    {
      notif_id: '0',
      tokens: ['device-token'],
      platform: 1,
      title: 'New project',
      message: '<b>성수 카페</b>',
      priority: 'high',
      topic: 'com.example.gyeol',
      collapse_id: COLLAPSE_ID,
      push_type: 'alert',
      sound: 'default',
      data: { body: PUSH_DATA },
    },
  ]);
});

test('an Android push has its channel, no topic, and its data as JSON text under body', async () => {
  const { sender, receivedNotifications } = await startGateway();

  await sender.sendBatch([buildMessage({ platform: 'android' })]);

  expect(receivedNotifications).toEqual([
    {
      notif_id: '0',
      tokens: ['device-token'],
      platform: 2,
      title: 'New project',
      message: '<b>성수 카페</b>',
      priority: 'high',
      android: { notification: { channel_id: 'priority', tag: COLLAPSE_ID } },
      data: {
        title: 'New project',
        message: '<b>성수 카페</b>',
        body: '{"notificationId":"entry","userId":"rep","event":"project_published","refId":"cafe"}',
      },
    },
  ]);
});

test.each([0, 100, 250])("sendBatch delivers %d messages within the gateway's batch limit", async (count) => {
  const { sender, receivedNotifications } = await startGateway();

  await sender.sendBatch(range(count).map(() => buildMessage()));

  expect(receivedNotifications).toHaveLength(count);
});

test.each(['Unregistered', 'ExpiredToken', 'NotRegistered', 'Requested entity was not found.'])(
  'sendBatch returns the token that failed with "%s" as dead',
  async (error) => {
    const { sender } = await startGateway({ errorsByToken: new Map([['token-120', error]]) });

    const result = await sender.sendBatch(
      range(150).map((index) => buildMessage({ token: `token-${index}` })),
    );

    expect(result).toEqual({ deadTokens: ['token-120'] });
  },
);

test.each(['BadDeviceToken', 'ExpiredProviderToken', 'max capacity reached'])(
  'sendBatch keeps the token that failed with "%s"',
  async (error) => {
    const { sender } = await startGateway({ errorsByToken: new Map([['device-token', error]]) });
    captureErrorLogs();

    expect(await sender.sendBatch([buildMessage()])).toEqual({ deadTokens: [] });
  },
);

test('sendBatch logs failed pushes as a count', async () => {
  const { sender } = await startGateway({ errorsByToken: new Map([['device-token', 'Bad device-token']]) });
  const logs = captureErrorLogs();

  await sender.sendBatch([buildMessage()]);

  expect(logs).toEqual([['The push gateway reported failures', { count: 1 }]]);
});

test('sendBatch rejects with the status of a refused request', async () => {
  const { sender } = await startGateway({ token: 'wrong-token' });

  await expect(sender.sendBatch([buildMessage()])).rejects.toMatchObject({ code: 401 });
});
