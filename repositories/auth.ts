import { onAuthStateChanged, signOut } from 'firebase/auth';

import type { FirebaseClient } from '@/services/firebase/client';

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
