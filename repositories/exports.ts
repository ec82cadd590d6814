import type { CallableInput, CallableOutput } from '@/domain/callables';
import { callFunction } from '@/services/firebase/call-function';
import type { FirebaseClient } from '@/services/firebase/client';

export function exportWorkbook(
  firebase: FirebaseClient,
  input: CallableInput<'exportWorkbook'>,
): Promise<CallableOutput<'exportWorkbook'>> {
  return callFunction(firebase, 'exportWorkbook', input);
}
