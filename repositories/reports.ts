import type { CallableInput } from '@/domain/callables';
import { callFunction } from '@/services/firebase/call-function';
import type { FirebaseClient } from '@/services/firebase/client';

export async function createReport(
  firebase: FirebaseClient,
  input: CallableInput<'createReport'>,
): Promise<void> {
  await callFunction(firebase, 'createReport', input);
}
