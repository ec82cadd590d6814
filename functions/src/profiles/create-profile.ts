import { isEqual, pick } from 'es-toolkit';

import { CodedError } from '@/domain/errors';
import { profileSchema, type Profile } from '@/domain/user';

import { findAuthUser } from '../accounts/auth-users';
import { defineCallable, type Login } from '../core/callable';
import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/reads';

/**
 * Returns the time, in epoch seconds, at which Auth last revoked the user's logins. An ID token outlives that
 * by up to an hour, so this also refuses a login that is revoked, disabled or deleted.
 */
async function readSessionsValidAfter(context: ServerContext, login: Login): Promise<number> {
  const authUser = await findAuthUser(context, { uid: login.userId });
  if (authUser === null) {
    throw new CodedError('unauthenticated', `Auth user ${login.userId} does not exist.`);
  }
  if (authUser.disabled) throw new CodedError('account-disabled', `Auth user ${login.userId} is disabled.`);

  const sessionsValidAfter = new Date(authUser.tokensValidAfterTime ?? 0).getTime() / 1000;
  if (login.authTimeSeconds < sessionsValidAfter) {
    throw new CodedError('unauthenticated', `The session of user ${login.userId} was revoked.`);
  }
  return sessionsValidAfter;
}

function removeRepFields(profile: Profile): Profile {
  return { ...profile, regions: profile.regions.slice(0, 1), categories: [], brandIds: [] };
}

export const createProfile = defineCallable('createProfile', 'signed-in', async (context, input, caller) => {
  const { users, wallets } = context.collections;
  const { userId } = caller;
  const profile = input.profile.role === 'designer' ? removeRepFields(input.profile) : input.profile;
  const sessionsValidAfter = await readSessionsValidAfter(context, caller);

  return context.firestore.runTransaction(async (transaction) => {
    const [existingUser] = await readDocuments(transaction, [users.doc(userId)]);
    if (existingUser !== null) {
      const isRetry = isEqual(pick(existingUser, profileSchema.keyof().options), profile);
      if (isRetry) return null;
      throw new CodedError('profile-exists', `User ${userId} already has a profile.`);
    }

    const now = context.clock.now();
    transaction.create(users.doc(userId), {
      ...profile,
      id: userId,
      language: input.language,
      pushToken: null,
      pushPlatform: null,
      notifPrefs: {},
      isDigestEnabled: false,
      termsAcceptedAt: now,
      sessionsValidAfter,
      createdAt: now,
      deletionRequestedAt: null,
    });
    if (profile.role === 'rep') transaction.create(wallets.doc(userId), { repId: userId, balance: 0 });
    return null;
  });
});
