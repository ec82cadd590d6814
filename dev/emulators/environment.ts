import { EMULATOR_PROJECT_ID, getPort, LOOPBACK_HOST } from './ports';

/** Stops Google's client libraries from requesting credentials from a cloud metadata server. */
export const NO_METADATA_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:9`,
};

/** Points the Admin SDK of this process at the local emulators. Call it before `initializeApp`. */
export function applyEmulatorEnvironment(): void {
  Object.assign(process.env, NO_METADATA_ENVIRONMENT, {
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPort('firestore')}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPort('auth')}`,
  });
}
