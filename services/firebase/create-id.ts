import { collection, doc } from 'firebase/firestore';

import type { FirebaseClient } from './client';

/** A random id for a new document or file. It needs no connection. */
export function createId(firebase: FirebaseClient): string {
  return doc(collection(firebase.firestore, 'ids')).id;
}
