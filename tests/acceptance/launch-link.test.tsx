import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { Mirror } from '@/services/subscriptions/mirror';
import { renderApp } from '@/tests/support/app/render-app';
import { createDesigner } from '@/tests/support/server/accounts';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

async function openHome() {
  const designer = await createDesigner(server);
  const app = await renderApp({ account: designer });
  await screen.findByText(/No projects yet/);
  return { designer, app };
}

test('a launch link opens when the app was killed before it saved the session', async () => {
  const { app } = await openHome();
  await AsyncStorage.removeItem('session');

  await app.restartApp({ initialUrl: '/designer/blocked-reps' });

  expect(await screen.findByRole('heading', { name: 'Blocked reps' })).toBeOnTheScreen();
});

test('a launch link opens when the saved data predates the profile', async () => {
  const { designer, app } = await openHome();
  const mirror = new Mirror(designer.id, () => false);
  mirror.write(`users/${designer.id}`, { data: null, savedAt: Date.now() });
  await mirror.flush();

  await app.restartApp({ initialUrl: '/designer/blocked-reps' });

  expect(await screen.findByRole('heading', { name: 'Blocked reps' })).toBeOnTheScreen();
});
