import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '@/functions/src/create-functions';
import { createSmtpMailer } from '@/functions/src/mail/smtp-mailer';

import { EMULATOR_PROJECT_ID, getPort, LOOPBACK_HOST } from '../emulators/ports';
import { createEmulatorAdminApp } from './admin-app';
import { DEV_SERVER_CONFIG } from './dev-config';
import { createFakeObjectStorage } from './fake-object-storage';
import { createRecordingPushSender } from './recorded-pushes';

const app = createEmulatorAdminApp(EMULATOR_PROJECT_ID);

module.exports = createFunctions(app, () => ({
  objectStorage: createFakeObjectStorage(),
  pushSender: createRecordingPushSender(getFirestore(app)),
  mailer: createSmtpMailer({
    url: `smtp://${LOOPBACK_HOST}:${getPort('smtp')}`,
    from: 'Gyeol <no-reply@example.com>',
  }),
  config: DEV_SERVER_CONFIG,
}));
