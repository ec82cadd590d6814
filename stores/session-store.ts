import * as z from 'zod';

import { createPersistedStore, type PersistedStore } from './persisted-store';

const accountSchema = z.object({ userId: z.string(), email: z.string() });
export type Account = z.output<typeof accountSchema>;

export interface Session {
  account: Account | null;
}

/**
 * Remembers who is signed in. Firebase Auth reports a restored login only after a network request,
 * so the app starts from this copy and corrects it when Auth answers.
 */
export function createSessionStore(): PersistedStore<Session> {
  return createPersistedStore<Session>('session', z.object({ account: accountSchema.nullable() }), {
    account: null,
  });
}
