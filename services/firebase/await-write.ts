import { TimeoutError, withTimeout } from 'es-toolkit';

import { CodedError } from '@/domain/errors';

import { toCodedError } from './errors';

export const WRITE_TIMEOUT_MS = 30_000;

/**
 * Awaits a Firestore write, and rejects with a `CodedError`. Without a connection Firestore queues the write
 * and never settles its promise, so the wait ends after a timeout. The write may still be applied later.
 */
export async function awaitWrite(write: Promise<void>): Promise<void> {
  try {
    await withTimeout(() => write, WRITE_TIMEOUT_MS);
  } catch (error) {
    throw error instanceof TimeoutError
      ? new CodedError('unavailable', `The server did not confirm the write in ${WRITE_TIMEOUT_MS} ms.`)
      : toCodedError(error);
  }
}
