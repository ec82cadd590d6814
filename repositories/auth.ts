import { attemptAsync } from 'es-toolkit';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import type { Language } from '@/domain/catalog';
import type { Credentials } from '@/domain/credentials';
import { callFunction } from '@/services/firebase/call-function';
import type { FirebaseClient } from '@/services/firebase/client';
import { withCodedError } from '@/services/firebase/errors';

export interface Login {
  userId: string;
  email: string;
}

export function subscribeToLogin(
  { auth }: FirebaseClient,
  listener: (login: Login | null) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => {
    listener(user === null ? null : { userId: user.uid, email: user.email ?? '' });
  });
}

/** When the current login was made, in epoch seconds, or `null` when signed out. */
export async function getAuthTimeSeconds({ auth }: FirebaseClient): Promise<number | null> {
  const token = await auth.currentUser?.getIdTokenResult();
  return token === undefined ? null : Number(token.claims.auth_time);
}

export function endLogin({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}

export async function signInWithPassword(
  { auth }: FirebaseClient,
  { email, password }: Credentials,
): Promise<void> {
  await withCodedError(signInWithEmailAndPassword(auth, email, password));
}

export async function createAccount(
  { auth }: FirebaseClient,
  { email, password }: Credentials,
  language: Language,
): Promise<void> {
  auth.languageCode = language;
  const { user } = await withCodedError(createUserWithEmailAndPassword(auth, email, password));
  // The account exists whether or not the mail goes out, so a failure here is not a failed sign-up.
  await attemptAsync(() => sendEmailVerification(user));
}

/** With e-mail enumeration protection on, Auth answers the same for known and unknown addresses. */
export function requestPasswordReset(
  { auth }: FirebaseClient,
  email: string,
  language: Language,
): Promise<void> {
  auth.languageCode = language;
  return withCodedError(sendPasswordResetEmail(auth, email));
}

export async function requestSignInLink(
  firebase: FirebaseClient,
  email: string,
  language: Language,
): Promise<void> {
  await callFunction(firebase, 'requestSignInLink', { email, language });
}

export async function signInWithLink(
  firebase: FirebaseClient,
  code: string,
): Promise<{ wasPasswordReset: boolean }> {
  const { customToken, wasPasswordReset } = await callFunction(firebase, 'redeemLink', { code });
  await withCodedError(signInWithCustomToken(firebase.auth, customToken));
  return { wasPasswordReset };
}
