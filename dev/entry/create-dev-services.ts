import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import type { Persistence } from 'firebase/auth';
import { Platform } from 'react-native';

import type { DeviceBindings } from '@/services/bindings';
import type { FirebaseClient } from '@/services/firebase/client';

import { PORT_OFFSETS } from '../emulators/ports';
import { FakeMediaStore } from '../fakes/fake-media-store';
import { FakePushService } from '../fakes/fake-push-service';
import { SEED_ASSETS } from '../seed/seed-assets';
import { createEmulatorClient, type EmulatorAddress } from './create-emulator-client';

const PUSH_TOKEN_KEY = 'dev/push-token';

export interface DevServices {
  firebase: FirebaseClient;
  mediaStore: FakeMediaStore;
  pushService: FakePushService;
}

/** The emulators run on the host that serves the app, at fixed offsets from its port. */
function getEmulatorAddress(appHost: string): EmulatorAddress {
  const { hostname, port } = new URL(`http://${appHost}`);
  const portBase = Number(port) - PORT_OFFSETS.app;
  return {
    host: hostname,
    ports: {
      auth: portBase + PORT_OFFSETS.auth,
      firestore: portBase + PORT_OFFSETS.firestore,
      functions: portBase + PORT_OFFSETS.functions,
    },
  };
}

function getSeedAssetUrl(path: string): string | null {
  const asset = SEED_ASSETS[path.slice(path.lastIndexOf('/') + 1)];
  return asset === undefined ? null : Asset.fromModule(asset).uri;
}

async function loadPushToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(PUSH_TOKEN_KEY)) ?? `dev-${Platform.OS}-${Date.now()}`;
  await AsyncStorage.setItem(PUSH_TOKEN_KEY, token);
  return token;
}

/** Creates the bindings that stand in for servers. `appHost` is the `host:port` that served the app. */
export async function createDevServices(
  appHost: string,
  persistence: Persistence,
  { fileStorage, networkMonitor }: DeviceBindings,
): Promise<DevServices> {
  return {
    firebase: createEmulatorClient(getEmulatorAddress(appHost), persistence),
    mediaStore: new FakeMediaStore({ fileStorage, networkMonitor, getSeedAssetUrl }),
    pushService: new FakePushService({
      token: await loadPushToken(),
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
    }),
  };
}
