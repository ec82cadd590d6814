import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient, type FirebaseClient } from '@/services/firebase/client';

import { EMULATOR_PROJECT_ID } from '../emulators/ports';

export interface EmulatorAddress {
  host: string;
  ports: { auth: number; firestore: number; functions: number };
  projectId?: string;
}

export function createEmulatorClient(
  { host, ports, projectId = EMULATOR_PROJECT_ID }: EmulatorAddress,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const client = createFirebaseClient({ projectId, apiKey: 'emulator' }, persistence, appName);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
