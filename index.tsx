import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { File } from 'expo-file-system';

import { NativeDatePicker } from '@/components/form/NativeDatePicker';
import { GyeolApp } from '@/components/root/GyeolApp';
import type { AppBindings } from '@/services/bindings';
import { createDeviceBindings } from '@/services/device/create-device-bindings';
import { createExpoPushService } from '@/services/expo-push-service';
import { callFunction } from '@/services/firebase/call-function';
import { createFirebaseClient } from '@/services/firebase/client';
import { createDevicePersistence } from '@/services/firebase/device-persistence';
import { createHttpMediaStore } from '@/services/http-media-store';
import { parseFirebaseOptions } from '@/services/release-config';

// Expo inlines a variable only where its full name is written out.
const firebaseOptions = parseFirebaseOptions({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});
const firebase = createFirebaseClient(firebaseOptions, createDevicePersistence());

const bindings: AppBindings = {
  ...createDeviceBindings(),
  firebase,
  mediaStore: createHttpMediaStore({
    signMediaUrls: (input) => callFunction(firebase, 'signMediaUrls', input),
    openFile: (localUri) => new File(localUri),
  }),
  pushService: createExpoPushService(),
  DatePicker: NativeDatePicker,
};

registerRootComponent(() => <GyeolApp bindings={bindings} />);
