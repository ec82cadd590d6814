import type {
  DocumentData,
  DocumentReference,
  Query,
  UpdateData,
  WriteBatch,
} from 'firebase-admin/firestore';

import { readPages } from './reads';

/** Skips the schema, so that a malformed document cannot stop the work. */
async function writeMatches<Model, Stored extends DocumentData>(
  query: Query<Model, Stored>,
  write: (batch: WriteBatch, reference: DocumentReference) => void,
): Promise<void> {
  for await (const page of readPages<DocumentData, DocumentData>(query.withConverter(null))) {
    const batch = query.firestore.batch();
    for (const { ref } of page) write(batch, ref);
    await batch.commit();
  }
}

export function deleteMatches<Model, Stored extends DocumentData>(
  query: Query<Model, Stored>,
): Promise<void> {
  return writeMatches(query, (batch, reference) => batch.delete(reference));
}

export function updateMatches<Model, Stored extends DocumentData>(
  query: Query<Model, Stored>,
  fields: UpdateData<Stored>,
): Promise<void> {
  return writeMatches(query, (batch, reference) => batch.update(reference, fields));
}
