import { getErrorCode } from '@/domain/errors';

/** Resolves to `ok`, or to the code of the error that `request` rejects with. */
export function getOutcome(request: Promise<unknown>) {
  return request.then(() => 'ok' as const, getErrorCode);
}
