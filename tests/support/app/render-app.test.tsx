import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { callFunction } from '@/services/firebase/call-function';

import { createDesigner } from '../server/accounts';
import { getEmulatorServer } from '../server/test-server';
import { renderApp, type TestApp } from './render-app';
import { createTestDevice } from './test-device';

const server = getEmulatorServer();

function registerToken(app: TestApp, token: string) {
  return callFunction(app.getFirebase(), 'registerPushToken', { registration: { token, platform: 'ios' } });
}

async function getPushToken(userId: string) {
  return (await server.collections.users.doc(userId).get()).data()?.pushToken;
}

test('the rendered app receives the profile of its account from Firestore', async () => {
  const designer = await createDesigner(server, { company: 'Studio Smoke' });

  await renderApp({ account: designer });

  await waitFor(async () => {
    expect(await AsyncStorage.getItem(`mirror:${designer.id}:users/${designer.id}`)).toContain(
      'Studio Smoke',
    );
  });
});

test('restartApp restores the login in a new Firebase app', async () => {
  const designer = await createDesigner(server);
  const app = await renderApp({ account: designer });

  await app.restartApp();

  await waitFor(() => expect(app.getFirebase().auth.currentUser?.uid).toBe(designer.id));
});

test('goOffline makes a callable fail', async () => {
  const app = await renderApp({ account: await createDesigner(server) });

  await app.goOffline();

  await expect(registerToken(app, 'token-1')).rejects.toMatchObject({ code: 'unavailable' });
});

test('goOnline lets the listeners receive what changed while offline', async () => {
  const designer = await createDesigner(server);
  const app = await renderApp({ account: designer });
  await app.goOffline();
  await server.collections.users.doc(designer.id).update({ company: 'Renamed Studio' });

  await app.goOnline();

  await waitFor(async () => {
    expect(await AsyncStorage.getItem(`mirror:${designer.id}:users/${designer.id}`)).toContain(
      'Renamed Studio',
    );
  });
});

test('dropResponses lets a callable run although the app sees it fail', async () => {
  const designer = await createDesigner(server);
  const device = createTestDevice();
  device.pushService.isPermissionDenied = true;
  const app = await renderApp({ account: designer, device });
  app.dropResponses('functions');

  const outcome = Promise.allSettled([registerToken(app, 'token-2')]);
  await waitFor(async () => expect(await getPushToken(designer.id)).toBe('token-2'));
  await app.goOffline();

  expect(await outcome).toMatchObject([{ status: 'rejected' }]);
});
