import type { Firestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/v2/https';

import { FUNCTIONS_REGION } from '@/domain/callables';

/** A bare callable that runs one transaction with one write. The benchmarks compare every callable with it. */
export function createBaselineCallable(firestore: Firestore): object {
  return onCall({ region: FUNCTIONS_REGION }, () =>
    firestore.runTransaction(async (transaction) => {
      // Without a read, the SDK sends a plain commit and opens no transaction.
      const { ref } = await transaction.get(firestore.doc('devBaseline/last'));
      transaction.set(ref, { calledAt: Date.now() });
      return null;
    }),
  );
}
