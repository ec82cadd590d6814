import type { Firestore } from 'firebase/firestore';
import type * as z from 'zod';

import type { Mirror } from './mirror';

export interface SourceObserver<Data> {
  /** Receives only data that the server has confirmed. */
  onData: (data: Data) => void;
  /** The listener is answering from Firestore's memory cache, which is empty after a restart. */
  onCacheSnapshot: () => void;
  /** The listener has ended. */
  onError: (error: unknown) => void;
}

export interface SourceContext {
  firestore: Firestore;
  mirror: Mirror;
}

/** A description of live data. Sources with the same `key` share one listener and one mirror entry. */
export interface Source<Data> {
  key: string;
  /** Validates the mirrored copy. */
  schema: z.ZodType<Data>;
  /** Starts listening, and returns the function that stops. */
  listen(context: SourceContext, observer: SourceObserver<Data>): () => void;
}
