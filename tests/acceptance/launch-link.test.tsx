import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { Mirror } from '@/services/subscriptions/mirror';
import { createPreferencesStore } from '@/stores/preferences-store';
import { renderApp } from '@/tests/support/app/render-app';
import { StreamingXmlHttpRequest } from '@/tests/support/jest/streaming-xml-http-request';
import { createDesigner } from '@/tests/support/server/accounts';
import { getUser } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

/** Firestore takes the first snapshot before a write arrives, but the app receives it after the write's response. */
class ReorderingXmlHttpRequest extends StreamingXmlHttpRequest {
  private delayMs = 0;

  override open(method: string, url: string) {
    if (url.includes('Write/channel') && !url.includes('SID=')) this.delayMs = 700;
    if (url.includes('Listen/channel') && method === 'GET') this.delayMs = 2500;
    super.open(method, url);
  }

  override send(body?: string | null) {
    setTimeout(() => super.send(body), this.delayMs);
  }
}

afterEach(() => {
  Object.assign(globalThis, { XMLHttpRequest: StreamingXmlHttpRequest });
});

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

test('a launch link stays open while the app saves its language over a slow connection', async () => {
  const { designer, app } = await openHome();
  const preferences = createPreferencesStore();
  await preferences.hydration;
  preferences.setState({ language: 'ko' });
  Object.assign(globalThis, { XMLHttpRequest: ReorderingXmlHttpRequest });

  await app.restartApp({ initialUrl: '/designer/blocked-reps' });

  await waitFor(async () => expect(await getUser(server, designer.id)).toMatchObject({ language: 'ko' }));
  expect(await screen.findByText('차단한 담당자가 없어요')).toBeOnTheScreen();
});
