import { doc, getDoc, updateDoc } from 'firebase/firestore';

import type { CallableInput } from '@/domain/callables';
import { userSchema, type User } from '@/domain/user';
import type { PushRegistration } from '@/services/bindings';
import { awaitWrite } from '@/services/firebase/await-write';
import { callFunction } from '@/services/firebase/call-function';
import type { FirebaseClient } from '@/services/firebase/client';
import { createDocumentSource } from '@/services/subscriptions/firestore-sources';
import type { Source } from '@/services/subscriptions/source';

export type UserChanges = Partial<
  Pick<
    User,
    | 'displayName'
    | 'company'
    | 'phone'
    | 'regions'
    | 'categories'
    | 'brandIds'
    | 'notifPrefs'
    | 'isDigestEnabled'
    | 'language'
  >
>;

export function createUserSource(userId: string): Source<User | null> {
  return createDocumentSource(`users/${userId}`, userSchema);
}

/**
 * Waits for the profile's first snapshot before it writes. If the write is acknowledged first, Firestore discards
 * that snapshot as outdated and reports the profile as missing, on which the route guards leave the screen.
 */
export function updateUser(
  { firestore }: FirebaseClient,
  userId: string,
  changes: UserChanges,
): Promise<void> {
  const reference = doc(firestore, 'users', userId);
  return awaitWrite(getDoc(reference).then(() => updateDoc(reference, changes)));
}

export async function createProfile(
  firebase: FirebaseClient,
  input: CallableInput<'createProfile'>,
): Promise<void> {
  await callFunction(firebase, 'createProfile', input);
}

/** A `null` registration stops pushes to the account's phone. */
export async function registerPushToken(
  firebase: FirebaseClient,
  registration: PushRegistration | null,
): Promise<void> {
  await callFunction(firebase, 'registerPushToken', { registration });
}

export async function deleteAccount(firebase: FirebaseClient): Promise<void> {
  await callFunction(firebase, 'deleteAccount', {});
}
