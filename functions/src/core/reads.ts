import DataLoader from 'dataloader';
import { once } from 'es-toolkit';
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

export const PAGE_SIZE = 200;

interface ReadableReference<Model> {
  get: () => Promise<{ data: () => Model | undefined }>;
}

export async function readDocument<Model>(reference: ReadableReference<Model>): Promise<Model | null> {
  return (await reference.get()).data() ?? null;
}

export type References<Models extends readonly unknown[]> = readonly [
  ...{ [Index in keyof Models]: ReadableReference<Models[Index]> },
];
export type Documents<Models extends readonly unknown[]> = { [Index in keyof Models]: Models[Index] | null };

/** `Firestore`, a `Transaction`, or a batching reader of either. */
export interface DocumentReader {
  getAll: (...references: DocumentReference[]) => Promise<Pick<DocumentSnapshot, 'data'>[]>;
}

/**
 * Reads and parses each document once, and joins the reads that start in the same tick into one round trip.
 * A later read of a path gets the first result: with the first reference's converter, and without any write since.
 */
export function createBatchingReader(source: DocumentReader): DocumentReader {
  const loader = new DataLoader(
    async (references: readonly DocumentReference[]) =>
      (await source.getAll(...references)).map((snapshot) => ({ data: once(() => snapshot.data()) })),
    { cacheKeyFn: ({ path }) => path },
  );
  return { getAll: (...references) => Promise.all(references.map((reference) => loader.load(reference))) };
}

/** Reads documents of any collections in one round trip. A missing document gives `null`. */
export async function readDocuments<Models extends readonly unknown[]>(
  reader: DocumentReader,
  references: References<Models>,
): Promise<Documents<Models>> {
  const untypedReferences = references as readonly unknown[] as DocumentReference[];
  // `getAll` throws on an empty list. It applies each reference's own converter, which its type omits.
  const snapshots = references.length === 0 ? [] : await reader.getAll(...untypedReferences);
  return snapshots.map((snapshot) => snapshot.data() ?? null) as Documents<Models>;
}

export async function readQuery<Model, Stored extends DocumentData>(
  query: Query<Model, Stored>,
  transaction?: Transaction,
): Promise<Model[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

export async function countDocuments<Model, Stored extends DocumentData>(
  query: Query<Model, Stored>,
): Promise<number> {
  return (await query.count().get()).data().count;
}

/** Yields the results of `query` a page at a time. The caller may change or delete what it has received. */
export async function* readPages<Model, Stored extends DocumentData>(
  query: Query<Model, Stored>,
  pageSize = PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot<Model, Stored>[]> {
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < pageSize) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
