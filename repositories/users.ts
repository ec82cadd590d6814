import { doc, updateDoc } from 'firebase/firestore';

import { userSchema, type User } from '@/domain/user';
import type { FirebaseClient } from '@/services/firebase/client';
import { withCodedError } from '@/services/firebase/errors';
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

export function updateUser(
  { firestore }: FirebaseClient,
  userId: string,
  changes: UserChanges,
): Promise<void> {
  return withCodedError(updateDoc(doc(firestore, 'users', userId), changes));
}
