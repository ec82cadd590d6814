import { deleteApp } from 'firebase-admin/app';

import type { ServerBindings } from '@/functions/src/bindings';
import { createServerContext } from '@/functions/src/core/context';

import { setTriggersEnabled } from '../emulators/emulator-api';
import { EMULATOR_PROJECT_ID } from '../emulators/ports';
import { createEmulatorAdminApp } from '../functions/admin-app';
import { DEV_SERVER_CONFIG } from '../functions/dev-config';
import { createFakeObjectStorage } from '../functions/fake-object-storage';
import { seedMarketplace } from './seed-marketplace';

/** The pushes and mails of past events are discarded. */
const SEED_BINDINGS: ServerBindings = {
  objectStorage: createFakeObjectStorage(),
  pushSender: { sendBatch: () => Promise.resolve({ deadTokens: [] }) },
  mailer: { sendMail: () => Promise.resolve() },
  config: DEV_SERVER_CONFIG,
};

/** Seeds the running emulators, which must be empty. */
export async function seedEmulators(): Promise<void> {
  const app = createEmulatorAdminApp(EMULATOR_PROJECT_ID, 'seed');
  await setTriggersEnabled(false);
  try {
    await seedMarketplace(createServerContext(app, SEED_BINDINGS));
  } finally {
    await setTriggersEnabled(true);
    await deleteApp(app);
  }
}
