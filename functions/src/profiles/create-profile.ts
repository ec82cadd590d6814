import { isEqual, pick } from 'es-toolkit';

import { CodedError } from '@/domain/errors';
import { profileSchema, type Profile } from '@/domain/user';

import { defineCallable, type Login } from '../core/callable';
import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/reads';

/** An ID token outlives its account by up to an hour, and there is no profile yet to record that. */
async function assertAuthUserActive(context: ServerContext, login: Login): Promise<void> {
  const [authUser] = (await context.auth.getUsers([{ uid: login.userId }])).users;
  if (authUser === undefined) {
    throw new CodedError('unauthenticated', `Auth user ${login.userId} does not exist.`);
  }
  if (authUser.disabled) throw new CodedError('account-disabled', `Auth user ${login.userId} is disabled.`);
  if (login.authTimeSeconds * 1000 < Date.parse(authUser.tokensValidAfterTime ?? '')) {
    throw new CodedError('unauthenticated', `The session of user ${login.userId} was revoked.`);
  }
}

function removeRepFields(profile: Profile): Profile {
  return { ...profile, regions: profile.regions.slice(0, 1), categories: [], brandIds: [] };
}

export const createProfile = defineCallable('createProfile', 'signed-in', async (context, input, caller) => {
  const { users, wallets } = context.collections;
  const { userId } = caller;
  const profile = input.profile.role === 'designer' ? removeRepFields(input.profile) : input.profile;
  await assertAuthUserActive(context, caller);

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
      sessionsValidAfter: 0,
      createdAt: now,
      deletionRequestedAt: null,
    });
    if (profile.role === 'rep') transaction.create(wallets.doc(userId), { repId: userId, balance: 0 });
    return null;
  });
});
