import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import type { ServerBindings } from '../bindings';
import { createCollections, type Collections } from './collections';
import { createKeyedMutex, type KeyedMutex } from './keyed-mutex';

export interface Clock {
  /** Epoch milliseconds. */
  now: () => number;
}

/** The first parameter of every handler, so that a test can run it in-process under any project id. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  collections: Collections;
  bindings: ServerBindings;
  clock: Clock;
  /** Keyed by user id, within this instance. */
  callerMutex: KeyedMutex;
}

/** Defers the context to the first invocation, because a deploy loads the functions without their secrets. */
export type ContextProvider = () => ServerContext;

export function createServerContext(app: App, bindings: ServerBindings, clock: Clock = Date): ServerContext {
  const firestore = getFirestore(app);
  return {
    firestore,
    auth: getAuth(app),
    collections: createCollections(firestore),
    bindings,
    clock,
    callerMutex: createKeyedMutex(),
  };
}
