import type { Firestore } from 'firebase-admin/firestore';

import type { PushMessage, PushSender } from '@/functions/src/bindings';

const COLLECTION_NAME = 'devPushes';

/** Records pushes in Firestore, where a test in another process can read them. */
export function createRecordingPushSender(firestore: Firestore): PushSender {
  return {
    async sendBatch(messages) {
      const batch = firestore.batch();
      for (const message of messages) batch.create(firestore.collection(COLLECTION_NAME).doc(), message);
      await batch.commit();
      return { deadTokens: [] };
    },
  };
}

/** Returns the pushes that the Functions emulator sent to `userId`, oldest first. */
export async function getRecordedPushes(firestore: Firestore, userId: string): Promise<PushMessage[]> {
  const { docs } = await firestore.collection(COLLECTION_NAME).where('data.userId', '==', userId).get();
  return docs
    .sort((left, right) => left.createTime.toMillis() - right.createTime.toMillis())
    .map((document) => document.data() as PushMessage);
}
