import { httpsCallable } from 'firebase/functions';

import type { CallableInput, CallableName, CallableOutput } from '@/domain/callables';

import type { FirebaseClient } from './client';
import { withCodedError } from './errors';

const CALL_TIMEOUT_MS = 30_000;

/** Calls a Cloud Function. Rejects with a `CodedError`. */
export async function callFunction<Name extends CallableName>(
  firebase: FirebaseClient,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutput<Name>> {
  const callable = httpsCallable<CallableInput<Name>, CallableOutput<Name>>(firebase.functions, name, {
    timeout: CALL_TIMEOUT_MS,
  });
  const { data } = await withCodedError(callable(input));
  return data;
}
