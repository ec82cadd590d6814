import { Platform } from 'react-native';

import type { AppBindings } from '@/services/bindings';

/** The imports are dynamic because the phone's file and photo modules throw when a browser evaluates them. */
export async function loadDevBindings(): Promise<AppBindings> {
  if (Platform.OS === 'web') {
    const { createBrowserBindings } = await import('./create-browser-bindings');
    return createBrowserBindings();
  }
  const { createPhoneBindings } = await import('./create-phone-bindings');
  return createPhoneBindings();
}
