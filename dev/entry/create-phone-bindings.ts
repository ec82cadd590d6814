import Constants from 'expo-constants';

import { NativeDatePicker } from '@/components/form/NativeDatePicker';
import type { AppBindings } from '@/services/bindings';
import { createDeviceBindings } from '@/services/device/create-device-bindings';
import { createDevicePersistence } from '@/services/firebase/device-persistence';

import { createDevServices } from './create-dev-services';

export async function createPhoneBindings(): Promise<AppBindings> {
  const appHost = Constants.expoConfig?.hostUri;
  if (!appHost) throw new Error('The manifest has no hostUri. Start the dev app with "npm run dev".');
  const device = createDeviceBindings();
  return {
    ...device,
    ...(await createDevServices(appHost, createDevicePersistence(), device)),
    DatePicker: NativeDatePicker,
  };
}
