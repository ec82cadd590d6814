import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { cleanup, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';

import { BindingsContext } from '@/contexts/BindingsContext';
import { getPort, LOOPBACK_HOST } from '@/dev/emulators/ports';
import { createEmulatorClient } from '@/dev/entry/create-emulator-client';
import { createDevicePersistence } from '@/services/firebase/device-persistence';

import { ConnectionProxy } from './connection-proxy';
import type { TestDevice } from './test-device';

// Route files load synchronously, as in a release build.
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
const routes = getMockContext('app');
// Loading them now keeps a cold Babel cache from counting against the first test's timeout.
for (const routeFile of routes.keys()) routes(routeFile);

/** One run of the app on `device`: a Firebase app of its own, connected through proxies, and its React tree. */
export async function startAppProcess(device: TestDevice, projectId?: string) {
  const proxies = {
    auth: new ConnectionProxy(getPort('auth')),
    firestore: new ConnectionProxy(getPort('firestore')),
    functions: new ConnectionProxy(getPort('functions')),
  };
  const ports = {
    auth: await proxies.auth.start(),
    firestore: await proxies.firestore.start(),
    functions: await proxies.functions.start(),
  };
  const unsubscribeFromNetwork = device.networkMonitor.subscribe((isConnected) => {
    for (const proxy of Object.values(proxies)) proxy.setConnected(isConnected);
  });
  const firebase = createEmulatorClient({ host: LOOPBACK_HOST, ports, projectId }, createDevicePersistence());

  return {
    firebase,
    proxies,

    async renderRoutes(initialUrl: string) {
      await render(
        <BindingsContext value={{ ...device, firebase }}>
          <ExpoRoot context={routes} location={initialUrl} />
        </BindingsContext>,
      );
    },

    async stop() {
      await cleanup();
      unsubscribeFromNetwork();
      await deleteApp(firebase.app);
      for (const proxy of Object.values(proxies)) proxy.stop();
    },
  };
}

export type AppProcess = Awaited<ReturnType<typeof startAppProcess>>;
