import { delay } from 'es-toolkit';
import { FirebaseAuthError, type UserIdentifier, type UserRecord } from 'firebase-admin/auth';

import type { ServerContext } from '../core/context';
import { NO_PUSH_REGISTRATION } from '../profiles/register-push-token';

/** Written onto a document that the operator named with anything but a user's id. */
export const UNKNOWN_ACCOUNT_RESULT = { result: 'refused: no account has this id' };

export async function findAuthUser(
  context: ServerContext,
  identifier: UserIdentifier,
): Promise<UserRecord | null> {
  const { users } = await context.auth.getUsers([identifier]);
  return users[0] ?? null;
}

/** Resolves to `false`, instead of rejecting, when the Auth user of `request` does not exist. */
export async function ignoreMissingAuthUser(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.hasCode('user-not-found')) return false;
    throw error;
  }
}

/** Ends every login made so far, including those whose ID token has not expired yet, and stops their pushes. */
export async function endSessions(context: ServerContext, userId: string): Promise<void> {
  // Auth stamps logins with real time in whole seconds. Waiting for the next second separates
  // the earlier logins from the later ones.
  const sessionsValidAfter = Math.floor(Date.now() / 1000) + 1;
  while (Date.now() < sessionsValidAfter * 1000) await delay(sessionsValidAfter * 1000 - Date.now());
  await context.auth.revokeRefreshTokens(userId);

  const profileReference = context.collections.users.doc(userId);
  if ((await profileReference.get()).exists) {
    await profileReference.update({ sessionsValidAfter, ...NO_PUSH_REGISTRATION });
  }
}
