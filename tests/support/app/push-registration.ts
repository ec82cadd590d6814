import { waitFor } from '@testing-library/react-native';

import { getUser } from '../server/queries';
import type { TestServer } from '../server/test-server';
import type { TestDevice } from './test-device';

/** Waits until the token of `device` has replaced the one that the account was created with. */
export function waitForPushRegistration(server: TestServer, userId: string, device: TestDevice) {
  return waitFor(async () =>
    expect((await getUser(server, userId))?.pushToken).toBe(device.pushService.registration.token),
  );
}
