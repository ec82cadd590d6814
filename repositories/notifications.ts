import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
  writeBatch,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import { inboxEntrySchema, type InboxEntry } from '@/domain/notification';
import { awaitWrite } from '@/services/firebase/await-write';
import type { FirebaseClient } from '@/services/firebase/client';
import { withCodedError } from '@/services/firebase/errors';
import { createPageSource, createQuerySource } from '@/services/subscriptions/firestore-sources';
import type { Source } from '@/services/subscriptions/source';

export const INBOX_PAGE_SIZE = 30;
const WRITE_BATCH_SIZE = 400;

function buildUnreadQuery(firestore: Firestore, userId: string, maxCount: number): Query {
  return query(
    collection(firestore, 'notifications'),
    where('userId', '==', userId),
    where('read', '==', false),
    limit(maxCount),
  );
}

/** Newest first. */
export function createInboxSource(userId: string, maxCount: number): Source<InboxEntry[]> {
  return createPageSource(`notifications?limit=${maxCount}`, inboxEntrySchema, maxCount, (firestore) =>
    query(
      collection(firestore, 'notifications'),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
    ),
  );
}

/** At most one unread entry, which is all that the bell needs. */
export function createUnreadEntrySource(userId: string): Source<InboxEntry[]> {
  return createQuerySource('notifications?unread', inboxEntrySchema, (firestore) =>
    buildUnreadQuery(firestore, userId, 1),
  );
}

export function markEntryRead({ firestore }: FirebaseClient, entryId: string): Promise<void> {
  return awaitWrite(updateDoc(doc(firestore, 'notifications', entryId), { read: true }));
}

export async function markAllEntriesRead({ firestore }: FirebaseClient, userId: string): Promise<void> {
  let entryCount: number;
  do {
    const entries = await withCodedError(
      getDocsFromServer(buildUnreadQuery(firestore, userId, WRITE_BATCH_SIZE)),
    );
    const batch = writeBatch(firestore);
    for (const entry of entries.docs) batch.update(entry.ref, { read: true });
    await awaitWrite(batch.commit());
    entryCount = entries.size;
  } while (entryCount === WRITE_BATCH_SIZE);
}
