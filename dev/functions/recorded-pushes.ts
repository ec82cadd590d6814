import { sortBy, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { PushMessage, PushSender } from '@/functions/src/bindings';

export const PUSH_BATCHES_COLLECTION = 'devPushBatches';

export interface RecordedPushBatch {
  userIds: string[];
  /** JSON of the `PushMessage`s: one string costs the emulator about as little as a request to a gateway. */
  messagesJson: string;
  /** Epoch milliseconds. */
  sentAt: number;
}

export function parsePushMessages({ messagesJson }: RecordedPushBatch): PushMessage[] {
  return JSON.parse(messagesJson) as PushMessage[];
}

/** Records each batch as one Firestore document, which a test in another process can read. */
export function createRecordingPushSender(firestore: Firestore): PushSender {
  return {
    async sendBatch(messages) {
      const batch: RecordedPushBatch = {
        userIds: uniq(messages.map(({ data }) => data.userId)),
        messagesJson: JSON.stringify(messages),
        sentAt: Date.now(),
      };
      await firestore.collection(PUSH_BATCHES_COLLECTION).add(batch);
      return { deadTokens: [] };
    },
  };
}

/** Returns the pushes that the Functions emulator sent to `userId`, oldest first. */
export async function getRecordedPushes(firestore: Firestore, userId: string): Promise<PushMessage[]> {
  const query = firestore.collection(PUSH_BATCHES_COLLECTION).where('userIds', 'array-contains', userId);
  const batches = (await query.get()).docs.map((document) => document.data() as RecordedPushBatch);
  return sortBy(batches, ['sentAt'])
    .flatMap(parsePushMessages)
    .filter(({ data }) => data.userId === userId);
}
