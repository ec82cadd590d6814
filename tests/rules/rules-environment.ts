import { readFileSync } from 'node:fs';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';

import { RULES_PROJECT_ID } from '@/dev/emulators/ports';

import { SEED_DOCUMENTS, SESSIONS_VALID_AFTER, type Fields } from './documents';

export type Database = ReturnType<RulesTestContext['firestore']>;
export type Operation = (database: Database) => Promise<unknown>;

const CURRENT_LOGIN = { auth_time: SESSIONS_VALID_AFTER };
const REVOKED_LOGIN = { auth_time: SESSIONS_VALID_AFTER - 1 };

const LOGINS = {
  signedOut: null,
  noProfile: { userId: 'noProfile', token: CURRENT_LOGIN },
  designer: { userId: 'designer', token: CURRENT_LOGIN },
  otherDesigner: { userId: 'otherDesigner', token: CURRENT_LOGIN },
  matchingRep: { userId: 'matchingRep', token: CURRENT_LOGIN },
  nonMatchingRep: { userId: 'nonMatchingRep', token: CURRENT_LOGIN },
  blockedRep: { userId: 'blockedRep', token: CURRENT_LOGIN },
  revokedDesigner: { userId: 'designer', token: REVOKED_LOGIN },
  revokedRep: { userId: 'matchingRep', token: REVOKED_LOGIN },
};
export type Actor = keyof typeof LOGINS;
export const ACTORS = Object.keys(LOGINS) as Actor[];

let environment: RulesTestEnvironment;

/** Loads firestore.rules into a project of its own, in which no function runs. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs every refused write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: RULES_PROJECT_ID,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  afterAll(() => environment.cleanup());
}

const getDatabase = memoize((actor: Actor) => {
  const login = LOGINS[actor];
  const context = login
    ? environment.authenticatedContext(login.userId, login.token)
    : environment.unauthenticatedContext();
  return context.firestore();
});

/** Writes `documents` by path, bypassing the rules. `null` deletes a document. */
export async function writeDocuments(documents: Record<string, Fields | null>) {
  await environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    const batch = database.batch();
    for (const [path, fields] of Object.entries(documents)) {
      if (fields === null) batch.delete(database.doc(path));
      else batch.set(database.doc(path), fields);
    }
    await batch.commit();
  });
}

export async function resetDocuments() {
  await environment.clearFirestore();
  await writeDocuments(SEED_DOCUMENTS);
}

/** Rejects for any failure other than a refusal by the rules. */
export async function runAs(actor: Actor, operation: Operation) {
  try {
    await operation(getDatabase(actor));
    return 'allowed';
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return 'permission-denied';
    throw error;
  }
}
