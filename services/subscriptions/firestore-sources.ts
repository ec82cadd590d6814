import {
  doc,
  limit,
  onSnapshot,
  query,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import * as z from 'zod';

import type { Source, SourceObserver } from './source';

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
 * Reports the documents that match `itemSchema`, and how many documents there were in all.
 * An unchanged document keeps its object identity, so a memoized row does not render again.
 */
function listenToQuery<Item>(
  itemQuery: Query,
  itemSchema: z.ZodType<Item>,
  observer: SourceObserver<{ items: Item[]; documentCount: number }>,
): () => void {
  const itemsById = new Map<string, Item | undefined>();
  return onSnapshot(itemQuery, LISTEN_OPTIONS, {
    next: (snapshot) => {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') itemsById.delete(change.doc.id);
        else itemsById.set(change.doc.id, itemSchema.safeParse(readFields(change.doc)).data);
      }
      if (snapshot.metadata.fromCache) {
        observer.onCacheSnapshot();
        return;
      }
      const items = snapshot.docs.flatMap(({ id }) => itemsById.get(id) ?? []);
      observer.onData({ items, documentCount: snapshot.size });
    },
    error: observer.onError,
  });
}

/** The results of a query, without any document that does not match `itemSchema`. */
export function createQuerySource<Item>(
  key: string,
  itemSchema: z.ZodType<Item>,
  buildQuery: (firestore: Firestore) => Query,
): Source<Item[]> {
  return {
    key,
    schema: z.array(itemSchema),
    listen: ({ firestore }, observer) =>
      listenToQuery(buildQuery(firestore), itemSchema, {
        ...observer,
        onData: ({ items }) => observer.onData(items),
      }),
  };
}

/**
 * The first `maxCount` results of a query that match `itemSchema`. It reads further to replace a document that
 * does not, so a shorter page always means the end of the list.
 */
export function createPageSource<Item>(
  key: string,
  itemSchema: z.ZodType<Item>,
  maxCount: number,
  buildQuery: (firestore: Firestore) => Query,
): Source<Item[]> {
  return {
    key,
    schema: z.array(itemSchema),
    listen: ({ firestore }, observer) => {
      const startListener = (documentLimit: number): (() => void) =>
        listenToQuery(query(buildQuery(firestore), limit(documentLimit)), itemSchema, {
          ...observer,
          onData: ({ items, documentCount }) => {
            if (items.length >= maxCount || documentCount < documentLimit) {
              observer.onData(items.slice(0, maxCount));
              return;
            }
            stopListener();
            stopListener = startListener(documentLimit + maxCount);
          },
        });
      let stopListener = startListener(maxCount);
      return () => stopListener();
    },
  };
}
