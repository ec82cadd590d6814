import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { router, type Href } from 'expo-router';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import { clearFirestore } from '@/dev/emulators/emulator-api';
import { getSeoulDate } from '@/domain/calendar-date';
import type { PushMessage } from '@/services/bindings';
import { createPreferencesStore, type Preferences } from '@/stores/preferences-store';
import { createSessionStore } from '@/stores/session-store';

import { startAppProcess, type AppProcess } from './app-process';
import { createTestDevice, type TestDevice } from './test-device';

interface LaunchOptions {
  initialUrl?: string;
  /** A push whose tap launches the app. */
  launchPush?: PushMessage;
}

interface RestartOptions extends LaunchOptions {
  /** Whether every server accepts the app's connections but never answers. */
  shouldDropResponses?: boolean;
}

interface RenderAppOptions extends LaunchOptions {
  /** The account that is already signed in on the phone. */
  account?: { email: string; password: string };
  preferences?: Partial<Preferences>;
  /** Pass a device from `createTestDevice` to configure its fakes before the app starts. */
  device?: TestDevice;
  /** The Firestore project, for data from `createBulkDataServer`. Only the default one has functions. */
  projectId?: string;
}

const MIDNIGHT_MARGIN_MS = 60_000;

let runningProcess: AppProcess | undefined;

function getRunningProcess() {
  if (!runningProcess) throw new Error('No app is running. Call renderApp first.');
  return runningProcess;
}

async function stopApp() {
  await runningProcess?.stop();
  runningProcess = undefined;
}

/** The app and a test's assertions each read the Seoul date, so a test must not span midnight. */
async function waitUntilDateIsStable() {
  while (getSeoulDate(Date.now()) !== getSeoulDate(Date.now() + MIDNIGHT_MARGIN_MS)) await delay(1000);
}

configure({ asyncUtilTimeout: 20_000 });
// Firestore logs each connection that a test cuts.
setLogLevel('silent');

beforeEach(async () => {
  // Snapshots arrive from a real server at any time, so React cannot expect every update inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await waitUntilDateIsStable();
  await clearFirestore();
});
afterEach(stopApp);

async function storePreferences(preferences: Partial<Preferences>) {
  const store = createPreferencesStore();
  await store.hydration;
  store.setState({ language: 'en', ...preferences });
}

async function storeLogin({ email, password }: { email: string; password: string }) {
  const { user } = await signInWithEmailAndPassword(getRunningProcess().firebase.auth, email, password);
  const store = createSessionStore();
  await store.hydration;
  store.setState({ account: { userId: user.uid, email } });
}

async function launchApp(device: TestDevice, { initialUrl = '/', launchPush }: LaunchOptions) {
  if (launchPush) device.pushService.emitOpen(launchPush);
  await getRunningProcess().renderRoutes(initialUrl);
}

/** A killed app runs no cleanup, so whatever it writes to AsyncStorage while unmounting is discarded. */
async function killApp() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await stopApp();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? '']));
}

/**
 * Installs the app on a new phone and renders its real routes against the emulators.
 * A second call in the same test replaces the first phone, for example to continue as the other role.
 */
export async function renderApp({
  account,
  preferences = {},
  device = createTestDevice(),
  projectId,
  ...launchOptions
}: RenderAppOptions = {}) {
  await stopApp();
  await AsyncStorage.clear();
  await storePreferences(preferences);
  runningProcess = await startAppProcess(device, projectId);
  if (account) await storeLogin(account);
  await launchApp(device, launchOptions);

  return {
    ...device,
    getFirebase: () => getRunningProcess().firebase,
    navigate: (href: Href) => act(() => router.push(href)),
    goBack: () => act(() => router.back()),
    receivePush: (message: PushMessage) => act(() => device.pushService.emitReceive(message)),
    openPush: (message: PushMessage) => act(() => device.pushService.emitOpen(message)),

    /** Airplane mode: cuts every open connection and refuses new ones. It lasts across `restartApp`. */
    goOffline: () => act(() => device.networkMonitor.setConnected(false)),
    goOnline: () => act(() => device.networkMonitor.setConnected(true)),

    /** Makes one server unreachable, or reachable again, while the phone still reports a network. */
    setServerReachable(server: keyof AppProcess['proxies'], isReachable: boolean) {
      getRunningProcess().proxies[server].setConnected(isReachable);
    },

    /** Until the connection is next cut, `server` carries out requests but the app gets no response. */
    dropResponses(server: keyof AppProcess['proxies']) {
      getRunningProcess().proxies[server].shouldDropResponses = true;
    },

    /** As `dropResponses`, starting with the first request that contains `requestText`. */
    dropResponsesFrom(server: keyof AppProcess['proxies'], requestText: string) {
      getRunningProcess().proxies[server].dropTrigger = requestText;
    },

    /** How many documents of `collectionName` Firestore has sent over the wire since the app started. */
    countDocumentReads(collectionName: string) {
      const documentPattern = new RegExp(`"name":\\s*"[^"]+/documents/${collectionName}/`, 'g');
      // A size line of HTTP's chunked encoding can fall inside a document's name.
      const responseText = getRunningProcess()
        .proxies.firestore.responseTexts.join()
        .replace(/\r\n[0-9a-f]+\r\n/gi, '');
      return [...responseText.matchAll(documentPattern)].length;
    },

    /** Kills the app and starts it again with the same AsyncStorage, files and fakes. */
    async restartApp({ shouldDropResponses = false, ...options }: RestartOptions = {}) {
      await killApp();
      runningProcess = await startAppProcess(device, projectId);
      for (const proxy of Object.values(runningProcess.proxies))
        proxy.shouldDropResponses = shouldDropResponses;
      await launchApp(device, options);
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;
