import { createExpoPushService } from './expo-push-service';

type Listener = (event: object) => void;

const CHANNEL_NAMES = { priority: 'New projects', default: 'Updates' };
const PUSH_DATA = { notificationId: 'entry', userId: 'rep', event: 'project_published', refId: 'cafe' };

const mockDevice = {
  isGranted: true,
  promptCount: 0,
  channels: new Map<string, object>(),
  lastResponse: null as object | null,
  receiveListeners: new Set<Listener>(),
  responseListeners: new Set<Listener>(),
};

jest.mock('expo-notifications', () => {
  const addListener = (listeners: Set<Listener>, listener: Listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return {
    AndroidImportance: { DEFAULT: 'default', HIGH: 'high' },
    setNotificationChannelAsync: (id: string, channel: object) => mockDevice.channels.set(id, channel),
    requestPermissionsAsync: () => Promise.resolve((mockDevice.promptCount += 1)),
    getPermissionsAsync: () => Promise.resolve({ granted: mockDevice.isGranted }),
    getDevicePushTokenAsync: () => Promise.resolve({ type: 'android', data: 'device-token' }),
    addNotificationReceivedListener: (listener: Listener) =>
      addListener(mockDevice.receiveListeners, listener),
    addNotificationResponseReceivedListener: (listener: Listener) =>
      addListener(mockDevice.responseListeners, listener),
    getLastNotificationResponse: () => mockDevice.lastResponse,
    clearLastNotificationResponse: () => (mockDevice.lastResponse = null),
  };
});

function buildNotification(data: object = PUSH_DATA) {
  return { request: { identifier: 'push', content: { title: 'New project', body: 'Cafe', data } } };
}

function emitEvent(listeners: Set<Listener>, event: object) {
  for (const listener of listeners) listener(event);
}

beforeEach(() => {
  mockDevice.isGranted = true;
  mockDevice.promptCount = 0;
  mockDevice.lastResponse = null;
  mockDevice.channels.clear();
});

test('register returns the device token and its platform', async () => {
  expect(await createExpoPushService().register(CHANNEL_NAMES)).toEqual({
    token: 'device-token',
    platform: 'android',
  });
});

test('register returns null when the user refuses notifications', async () => {
  mockDevice.isGranted = false;

  expect(await createExpoPushService().register(CHANNEL_NAMES)).toBeNull();
});

test('register does not prompt again after a refusal', async () => {
  const pushService = createExpoPushService();
  mockDevice.isGranted = false;
  await pushService.register(CHANNEL_NAMES);

  await pushService.register(CHANNEL_NAMES);

  expect(mockDevice.promptCount).toBe(1);
});

test("register returns the token once notifications are allowed in the phone's settings", async () => {
  const pushService = createExpoPushService();
  mockDevice.isGranted = false;
  await pushService.register(CHANNEL_NAMES);
  mockDevice.isGranted = true;

  expect(await pushService.register(CHANNEL_NAMES)).toEqual({ token: 'device-token', platform: 'android' });
});

test('register creates a high-importance channel for priority pushes', async () => {
  await createExpoPushService().register(CHANNEL_NAMES);

  expect(Object.fromEntries(mockDevice.channels)).toEqual({
    priority: { name: 'New projects', importance: 'high' },
    default: { name: 'Updates', importance: 'default' },
  });
});

test('onReceive delivers a foreground push', () => {
  const handler = jest.fn();
  createExpoPushService().onReceive(handler);

  emitEvent(mockDevice.receiveListeners, buildNotification());

  expect(handler.mock.calls).toEqual([[{ title: 'New project', body: 'Cafe', data: PUSH_DATA }]]);
});

test('onReceive ignores a push of an unknown event', () => {
  const handler = jest.fn();
  createExpoPushService().onReceive(handler);

  emitEvent(mockDevice.receiveListeners, buildNotification({ ...PUSH_DATA, event: 'future_event' }));

  expect(handler).not.toHaveBeenCalled();
});

test('onOpen delivers the push that launched the app', () => {
  const handler = jest.fn();
  mockDevice.lastResponse = { notification: buildNotification() };

  createExpoPushService().onOpen(handler);

  expect(handler.mock.calls).toEqual([[{ title: 'New project', body: 'Cafe', data: PUSH_DATA }]]);
});

test('onOpen delivers a launch push once when it also arrives as an event', () => {
  const handler = jest.fn();
  mockDevice.lastResponse = { notification: buildNotification() };
  createExpoPushService().onOpen(handler);

  emitEvent(mockDevice.responseListeners, { notification: buildNotification() });

  expect(handler).toHaveBeenCalledTimes(1);
});

test('onOpen delivers nothing after unsubscribing', () => {
  const handler = jest.fn();
  const unsubscribe = createExpoPushService().onOpen(handler);
  unsubscribe();

  emitEvent(mockDevice.responseListeners, { notification: buildNotification() });

  expect(handler).not.toHaveBeenCalled();
});
