import { mapValues } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '@/functions/src/create-functions';

import { EMULATOR_PROJECT_ID } from '../emulators/ports';
import { createEmulatorAdminApp } from './admin-app';
import { createBaselineCallable } from './baseline-callable';
import { DEV_SERVER_CONFIG } from './dev-config';
import { createDevMailer } from './dev-mailer';
import { createFakeObjectStorage } from './fake-object-storage';
import { logRejections } from './log-rejections';
import { createRecordingPushSender } from './recorded-pushes';

const app = createEmulatorAdminApp(EMULATOR_PROJECT_ID);

const functions = createFunctions(app, () => ({
  objectStorage: createFakeObjectStorage(),
  pushSender: createRecordingPushSender(getFirestore(app)),
  mailer: createDevMailer(),
  config: DEV_SERVER_CONFIG,
}));

module.exports = {
  ...mapValues(functions, logRejections),
  runBaselineTransaction: createBaselineCallable(getFirestore(app)),
};
