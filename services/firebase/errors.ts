import * as z from 'zod';

import { CodedError, ERROR_CODES, type ErrorCode } from '@/domain/errors';

const SDK_ERROR_CODES: Record<string, ErrorCode> = {
  'auth/network-request-failed': 'unavailable',
  'auth/timeout': 'unavailable',
  'auth/internal-error': 'unavailable',
  'auth/invalid-credential': 'invalid-credentials',
  'auth/invalid-login-credentials': 'invalid-credentials',
  'auth/invalid-email': 'invalid-credentials',
  'auth/user-not-found': 'invalid-credentials',
  'auth/wrong-password': 'invalid-credentials',
  'auth/email-already-in-use': 'email-in-use',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/user-disabled': 'account-disabled',
  'auth/user-token-expired': 'unauthenticated',
  'auth/too-many-requests': 'rate-limited',
  // The Functions SDK reports a failed connection as `internal`.
  'functions/internal': 'unavailable',
  'functions/unavailable': 'unavailable',
  'functions/deadline-exceeded': 'unavailable',
  'functions/unauthenticated': 'unauthenticated',
  'permission-denied': 'forbidden',
  unavailable: 'unavailable',
  'deadline-exceeded': 'unavailable',
};

const callableRefusalSchema = z.object({ details: z.object({ code: z.enum(ERROR_CODES) }) });
const sdkErrorSchema = z.object({ code: z.string() });

/** Gives an error of Auth, Firestore or Functions the code that the app translates. */
export function toCodedError(error: unknown): CodedError {
  if (error instanceof CodedError) return error;
  const refusalCode = callableRefusalSchema.safeParse(error).data?.details.code;
  const sdkCode = sdkErrorSchema.safeParse(error).data?.code ?? '';
  return new CodedError(refusalCode ?? SDK_ERROR_CODES[sdkCode] ?? 'unknown', String(error), {
    cause: error,
  });
}

/** Awaits a Firebase request, and rejects with a `CodedError`. */
export async function withCodedError<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    throw toCodedError(error);
  }
}
