import { router } from 'expo-router';
import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import type { AppBindings, DeviceBindings } from '@/services/bindings';

import { BrowserDatePicker, datePicker } from '../browser/BrowserDatePicker';
import { documentService, photoLibrary } from '../browser/downloads';
import { filePicker } from '../browser/file-picker';
import { fileStorage } from '../browser/file-storage';
import { applyFontScale } from '../browser/font-scale';
import { imageProcessor } from '../browser/image-processor';
import { networkMonitor } from '../browser/network-monitor';
import { createDevServices, type DevServices } from './create-dev-services';

interface DevControls extends Pick<DevServices, 'mediaStore' | 'pushService'> {
  filePicker: typeof filePicker;
  datePicker: typeof datePicker;
  applyFontScale: typeof applyFontScale;
  router: typeof router;
  signIn(email: string, password: string): Promise<void>;
}

declare global {
  interface Window {
    /** Controls the app and its fakes from the browser's console, screenshot scenarios and benchmarks. */
    gyeol: DevControls;
  }
}

export async function createBrowserBindings(): Promise<AppBindings> {
  // Wraps Korean between words, as the app does on iOS.
  document.body.style.wordBreak = 'keep-all';

  const device: DeviceBindings = {
    networkMonitor,
    filePicker,
    imageProcessor,
    fileStorage,
    photoLibrary,
    documentService,
  };
  const services = await createDevServices(window.location.host, browserLocalPersistence, device);
  window.gyeol = {
    mediaStore: services.mediaStore,
    pushService: services.pushService,
    filePicker,
    datePicker,
    applyFontScale,
    router,
    async signIn(email, password) {
      await signInWithEmailAndPassword(services.firebase.auth, email, password);
    },
  };
  return { ...device, ...services, DatePicker: BrowserDatePicker };
}
