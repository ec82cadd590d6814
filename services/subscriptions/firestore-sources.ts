import { doc, onSnapshot, type DocumentSnapshot, type Firestore, type Query } from 'firebase/firestore';
import * as z from 'zod';

import type { Source } from './source';

/** Without metadata changes, a listener reports neither losing nor regaining the connection. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function readFields(snapshot: DocumentSnapshot): unknown {
  return { ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id };
}

/** Returns `null` for a missing document. Throws when the document does not match `schema`. */
export function parseDocument<Item>(snapshot: DocumentSnapshot, schema: z.ZodType<Item>): Item | null {
  return snapshot.exists() ? schema.parse(readFields(snapshot)) : null;
}

/** One document, or `null` while it does not exist. */
export function createDocumentSource<Item>(path: string, schema: z.ZodType<Item>): Source<Item | null> {
  return {
    key: path,
    schema: schema.nullable(),
    listen: ({ firestore }, observer) =>
      onSnapshot(doc(firestore, path), LISTEN_OPTIONS, {
        next: (snapshot) => {
          if (snapshot.metadata.fromCache) {
            observer.onCacheSnapshot();
            return;
          }
          const result = schema.nullable().safeParse(snapshot.exists() ? readFields(snapshot) : null);
          if (result.success) observer.onData(result.data);
          else observer.onError(result.error);
        },
        error: observer.onError,
      }),
  };
}

/**
 * The results of a query, without any document that does not match `itemSchema`.
 * An unchanged document keeps its object identity, so a memoized row does not render again.
 */
export function createQuerySource<Item>(
  key: string,
  itemSchema: z.ZodType<Item>,
  buildQuery: (firestore: Firestore) => Query,
): Source<Item[]> {
  return {
    key,
    schema: z.array(itemSchema),
    listen: ({ firestore }, observer) => {
      const itemsById = new Map<string, Item | undefined>();
      return onSnapshot(buildQuery(firestore), LISTEN_OPTIONS, {
        next: (snapshot) => {
          for (const change of snapshot.docChanges()) {
            if (change.type === 'removed') itemsById.delete(change.doc.id);
            else itemsById.set(change.doc.id, itemSchema.safeParse(readFields(change.doc)).data);
          }
          if (snapshot.metadata.fromCache) observer.onCacheSnapshot();
          else observer.onData(snapshot.docs.flatMap(({ id }) => itemsById.get(id) ?? []));
        },
        error: observer.onError,
      });
    },
  };
}
