import { isEqual } from 'es-toolkit';
import type { DocumentData, Firestore } from 'firebase-admin/firestore';

/** The data of every document, by path. */
export type FirestoreSnapshot = Record<string, DocumentData>;

export async function readSnapshot(firestore: Firestore): Promise<FirestoreSnapshot> {
  const collections = await firestore.listCollections();
  const results = await Promise.all(collections.map((collection) => collection.get()));
  return Object.fromEntries(
    results.flatMap(({ docs }) => docs.map((document) => [document.ref.path, document.data()])),
  );
}

/** Makes Firestore equal `snapshot`, writing only the documents that differ. */
export async function restoreSnapshot(firestore: Firestore, snapshot: FirestoreSnapshot): Promise<void> {
  const currentSnapshot = await readSnapshot(firestore);
  const batch = firestore.batch();
  for (const documentPath of Object.keys({ ...currentSnapshot, ...snapshot })) {
    const data = snapshot[documentPath];
    if (!data) batch.delete(firestore.doc(documentPath));
    else if (!isEqual(data, currentSnapshot[documentPath])) batch.set(firestore.doc(documentPath), data);
  }
  await batch.commit();
}
