import type { Firestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/v2/https';

import { FUNCTIONS_REGION } from '@/domain/callables';

/** A bare callable that runs one transaction with one write. The benchmarks compare every callable with it. */
export function createBaselineCallable(firestore: Firestore): object {
  return onCall({ region: FUNCTIONS_REGION }, () =>
    firestore.runTransaction((transaction) => {
      transaction.set(firestore.doc('devBaseline/last'), { calledAt: Date.now() });
      return Promise.resolve(null);
    }),
  );
}
