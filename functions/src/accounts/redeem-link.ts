import { randomBytes } from 'node:crypto';

import { CodedError } from '@/domain/errors';

import { defineCallable } from '../core/callable';
import type { ServerContext } from '../core/context';
import { hashText } from '../core/hash-text';
import { readDocuments } from '../core/reads';
import { endSessions, findAuthUser } from './auth-users';
import { getSignInCodes } from './sign-in-codes';

/** Marks `code` as redeemed and returns the address that it was mailed to. */
function spendCode(context: ServerContext, code: string): Promise<string> {
  const reference = getSignInCodes(context).doc(hashText(code));
  return context.firestore.runTransaction(async (transaction) => {
    const [signInCode] = await readDocuments(transaction, [reference]);
    if (signInCode?.redeemedAt !== null)
      throw new CodedError('link-invalid', 'The code is unknown or redeemed.');
    const now = context.clock.now();
    if (now >= signInCode.expiresAt) throw new CodedError('link-expired', 'The code has expired.');
    transaction.set(reference, { ...signInCode, redeemedAt: now });
    return signInCode.email;
  });
}

/**
 * Anyone can sign up with another person's address, so an unverified account's password and logins may
 * be a stranger's. The address is marked verified last, so the next link repeats an interrupted run.
 */
async function claimUnverifiedAccount(context: ServerContext, userId: string): Promise<void> {
  // The suffix satisfies any password policy of the Firebase project.
  await context.auth.updateUser(userId, { password: `${randomBytes(24).toString('base64url')}aA1!` });
  await endSessions(context, userId);
  await context.auth.updateUser(userId, { emailVerified: true });
}

export const redeemLink = defineCallable('redeemLink', 'public', async (context, { code }) => {
  const email = await spendCode(context, code);
  const { uid, disabled, emailVerified } =
    (await findAuthUser(context, { email })) ??
    (await context.auth.createUser({ email, emailVerified: true }));
  if (disabled) throw new CodedError('account-disabled', `Auth user ${uid} is disabled.`);

  if (!emailVerified) await claimUnverifiedAccount(context, uid);
  return { customToken: await context.auth.createCustomToken(uid), wasPasswordReset: !emailVerified };
});
