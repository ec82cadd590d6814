import { randomUUID } from 'node:crypto';

import type * as z from 'zod';

import { TEST_PASSWORD } from '@/dev/seed/test-logins';
import type { CALLABLE_INPUT_SCHEMAS, CallableName, CallableOutput } from '@/domain/callables';
import type { Profile, User } from '@/domain/user';
import type { Callable, Login } from '@/functions/src/core/callable';

import type { TestServer } from './test-server';

/** An account that a test acts as. The app can sign in to it with `email` and `password`. */
export interface TestAccount {
  id: string;
  email: string;
  password: string;
  login: Login;
  /** Runs a callable in this process, with its checks of session, role and input. */
  call: <Name extends CallableName>(
    callable: Callable<Name>,
    data: z.input<(typeof CALLABLE_INPUT_SCHEMAS)[Name]>,
  ) => Promise<CallableOutput<Name>>;
}

export function createId(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 13)}`;
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  const isRep = overrides.role === 'rep';
  return {
    role: 'designer',
    displayName: isRep ? 'Park Junho' : 'Kim Seoyeon',
    company: isRep ? 'Doldam Tile' : 'Studio Onyu',
    phone: null,
    regions: ['seoul'],
    categories: isRep ? ['tile'] : [],
    brandIds: [],
    ...overrides,
  };
}

export function buildUser(id: string, overrides: Partial<User> = {}): User {
  return {
    ...buildProfile({ role: overrides.role ?? 'designer' }),
    id,
    language: 'en',
    pushToken: `token-${id}`,
    pushPlatform: 'ios',
    notifPrefs: {},
    isDigestEnabled: false,
    termsAcceptedAt: Date.now(),
    sessionsValidAfter: 0,
    createdAt: Date.now(),
    deletionRequestedAt: null,
    ...overrides,
  };
}

/** An account that can call functions in this process, without an Auth user behind it. */
export function buildAccount(server: TestServer, id: string): TestAccount {
  const email = `${id}@example.com`;
  const login = { userId: id, email, authTimeSeconds: Math.floor(Date.now() / 1000) };
  return {
    id,
    email,
    password: TEST_PASSWORD,
    login,
    call: (callable, data) => callable(server, { login, data }),
  };
}

/** Creates an Auth user that has no profile yet. */
export async function createAccount(server: TestServer, id = createId('user')): Promise<TestAccount> {
  const { email, password } = buildAccount(server, id);
  await server.auth.createUser({ uid: id, email, password });
  // Built again, so that the login is not older than the Auth user.
  return buildAccount(server, id);
}

export async function createDesigner(server: TestServer, user: Partial<User> = {}): Promise<TestAccount> {
  const account = await createAccount(server, user.id ?? createId('designer'));
  await server.collections.users.doc(account.id).create(buildUser(account.id, user));
  return account;
}

export type RepOptions = Partial<User> & { balance?: number };

/** By default the rep sells tile in Seoul. `balance` comes from one adjustment entry in the ledger. */
export async function createRep(
  server: TestServer,
  { balance = 100, ...user }: RepOptions = {},
): Promise<TestAccount> {
  const { users, wallets } = server.collections;
  const account = await createAccount(server, user.id ?? createId('rep'));
  const repId = account.id;
  const batch = server.firestore
    .batch()
    .create(users.doc(repId), buildUser(repId, { ...user, role: 'rep' }))
    .create(wallets.doc(repId), { repId, balance });
  if (balance > 0) {
    const createdAt = new Date(server.clock.now());
    batch.create(server.firestore.doc(`ledger/adjustment_${repId}`), {
      repId,
      type: 'adjustment',
      amount: balance,
      balanceAfter: balance,
      status: 'confirmed',
      createdAt,
      settledAt: createdAt,
    });
  }
  await batch.commit();
  return account;
}
