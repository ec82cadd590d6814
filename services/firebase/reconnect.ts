import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { FirebaseClient } from './client';

/** Reconnects at once. On a phone Firestore gets no network events, and would wait out a backoff of up to a minute. */
export async function reconnectFirestore({ firestore }: FirebaseClient): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
