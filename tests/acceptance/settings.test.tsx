import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import type { PushRegistration } from '@/services/bindings';
import { waitForPushRegistration } from '@/tests/support/app/push-registration';
import { renderApp } from '@/tests/support/app/render-app';
import { createTestDevice } from '@/tests/support/app/test-device';
import { fillField, pressControl, pressText } from '@/tests/support/app/user-actions';
import { createDesigner, createRep } from '@/tests/support/server/accounts';
import { createOpenProject } from '@/tests/support/server/marketplace';
import { getProject, getUser } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

async function signInAndOut() {
  const designer = await createDesigner(server);
  const app = await renderApp({ account: designer, initialUrl: '/designer/settings' });
  await waitForPushRegistration(server, designer.id, app);
  await pressText('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  return designer;
}

test("a rep's new category changes the feed at once", async () => {
  await createOpenProject(server, { title: 'Stone lobby', categories: ['stone'] });
  const app = await renderApp({ account: await createRep(server, { categories: ['tile'] }) });
  await screen.findByText('No matching projects — widen categories or regions');

  await app.navigate('/profile');
  await pressControl('Stone', 'checkbox');
  await pressControl('Save');

  expect(await screen.findByText('Stone lobby')).toBeOnTheScreen();
});

test('saving the profile keeps a field that another phone changed meanwhile', async () => {
  const designer = await createDesigner(server);
  await renderApp({ account: designer, initialUrl: '/profile' });
  await fillField('Company', 'New studio');
  await server.collections.users.doc(designer.id).update({ displayName: 'Renamed elsewhere' });

  await pressControl('Save');

  await screen.findByText('Profile saved');
  expect(await getUser(server, designer.id)).toMatchObject({
    company: 'New studio',
    displayName: 'Renamed elsewhere',
  });
});

test('leaving an edited profile asks first, and Discard leaves', async () => {
  const app = await renderApp({ account: await createDesigner(server), initialUrl: '/designer/settings' });
  await pressControl(/^Edit profile/);
  await fillField('Company', 'Unsaved studio');

  await app.goBack();
  await pressControl('Discard');

  expect(await screen.findByText('Push notifications')).toBeOnTheScreen();
});

test('choosing Korean translates the app and the pushes', async () => {
  const designer = await createDesigner(server);
  await renderApp({ account: designer, initialUrl: '/designer/settings' });

  await pressText('한국어');

  expect(await screen.findByText('푸시 알림')).toBeOnTheScreen();
  await waitFor(async () => expect((await getUser(server, designer.id))?.language).toBe('ko'));
});

test('a rep opts in to the daily digest', async () => {
  const rep = await createRep(server);
  await renderApp({ account: rep, initialUrl: '/rep/settings' });

  await pressControl(/^Daily digest/, 'switch');

  await waitFor(async () => expect((await getUser(server, rep.id))?.isDigestEnabled).toBe(true));
});

test('the theme survives a restart', async () => {
  const app = await renderApp({ account: await createDesigner(server), initialUrl: '/designer/settings' });
  await pressText('Dark');

  await app.restartApp({ initialUrl: '/designer/settings' });

  expect(await screen.findByRole('tab', { name: 'Dark', selected: true })).toBeOnTheScreen();
});

test('signing out clears the push token', async () => {
  const designer = await signInAndOut();

  expect((await getUser(server, designer.id))?.pushToken).toBeNull();
});

test('signing out clears a push token that the profile does not show yet', async () => {
  const designer = await createDesigner(server, { pushToken: null, pushPlatform: null });
  const device = createTestDevice();
  const prompt = Promise.withResolvers<PushRegistration>();
  jest.spyOn(device.pushService, 'register').mockReturnValue(prompt.promise);
  const app = await renderApp({ account: designer, device, initialUrl: '/designer/settings' });
  await screen.findByText('Sign out');
  app.dropResponses('firestore');
  prompt.resolve(device.pushService.registration);
  await waitForPushRegistration(server, designer.id, app);

  await pressText('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect((await getUser(server, designer.id))?.pushToken).toBeNull();
});

test('signing out removes the saved lists', async () => {
  await signInAndOut();

  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('mirror:'))).toEqual([]),
  );
});

test('deleting the account signs out and removes its projects', async () => {
  const project = await createOpenProject(server);
  await renderApp({ account: project.designer, initialUrl: '/designer/settings' });

  await pressText('Delete my account and data');
  await pressControl('Delete account');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(async () => expect(await getProject(server, project.id)).toBeNull());
});

test('the deletion confirmation names the points that will be lost', async () => {
  await renderApp({ account: await createRep(server, { balance: 1250 }), initialUrl: '/rep/settings' });

  await pressText('Delete my account and data');

  expect(await screen.findByText('Your 1,250 GRAIN points will be lost.')).toBeOnTheScreen();
});

test('a rep who deletes the account returns to Welcome', async () => {
  await renderApp({ account: await createRep(server, { balance: 20 }), initialUrl: '/rep/settings' });

  await pressText('Delete my account and data');
  await pressControl('Delete account');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
