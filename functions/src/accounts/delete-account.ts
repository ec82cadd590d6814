import { Timestamp } from 'firebase-admin/firestore';

import { defineCallable } from '../core/callable';
import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/reads';
import { NO_PUSH_REGISTRATION } from '../profiles/register-push-token';
import { ignoreMissingAuthUser } from './auth-users';

/** `accountDeletions/{uid}` exists until the purge ends. It outlives the profile, so a purge can always resume. */
export const ACCOUNT_DELETIONS = 'accountDeletions';

/** Records the deletion, which starts `purgeAccount`, and locks the account out. Safe to repeat. */
export async function beginAccountDeletion(context: ServerContext, userId: string): Promise<void> {
  const profileReference = context.collections.users.doc(userId);
  const deletionReference = context.firestore.collection(ACCOUNT_DELETIONS).doc(userId);

  await context.firestore.runTransaction(async (transaction) => {
    const [user, deletion] = await readDocuments(transaction, [profileReference, deletionReference]);
    const requestedAt = Timestamp.fromMillis(context.clock.now());
    if (deletion?.requestedAt === undefined)
      transaction.set(deletionReference, { requestedAt }, { merge: true });
    if (user?.deletionRequestedAt === null) {
      transaction.update(profileReference, { deletionRequestedAt: requestedAt, ...NO_PUSH_REGISTRATION });
    }
  });
  await ignoreMissingAuthUser(context.auth.updateUser(userId, { disabled: true }));
  await ignoreMissingAuthUser(context.auth.revokeRefreshTokens(userId));
}

export const deleteAccount = defineCallable('deleteAccount', 'signed-in', async (context, _input, caller) => {
  await beginAccountDeletion(context, caller.userId);
  return null;
});
