import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/reads';
import { endSessions, ignoreMissingAuthUser, UNKNOWN_ACCOUNT_RESULT } from './auth-users';
import { ACCOUNT_DELETIONS } from './delete-account';

/** The operator suspends an account by creating `suspensions/{uid}`, and restores it by deleting that. */
export const SUSPENSIONS = 'suspensions';

async function shouldBeDisabled(context: ServerContext, userId: string): Promise<boolean> {
  const documents = await readDocuments(context.firestore, [
    context.firestore.collection(SUSPENSIONS).doc(userId),
    context.firestore.collection(ACCOUNT_DELETIONS).doc(userId),
  ]);
  return documents.some((document) => document !== null);
}

export async function applySuspension(context: ServerContext, userId: string): Promise<void> {
  const isDisabled = await shouldBeDisabled(context, userId);
  const hasAuthUser = await ignoreMissingAuthUser(context.auth.updateUser(userId, { disabled: isDisabled }));
  if (!hasAuthUser) {
    const reference = context.firestore.collection(SUSPENSIONS).doc(userId);
    if ((await reference.get()).exists) await reference.update(UNKNOWN_ACCOUNT_RESULT);
    return;
  }
  if (isDisabled) await endSessions(context, userId);

  // Auth is outside Firestore's transactions, so a run for an older event may have finished last.
  if ((await shouldBeDisabled(context, userId)) !== isDisabled) await applySuspension(context, userId);
}
