import { isEqual } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { HttpsError, onCall, type FunctionsErrorCode } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { FUNCTIONS_REGION, type CallableName } from '@/domain/callables';
import { CodedError, type ErrorCode } from '@/domain/errors';

import type { Callable } from './callable';
import type { ContextProvider, ServerContext } from './context';
import { runWithPushRetry } from './push-retry';

/** Deployable functions by their deployed name. */
export type FunctionDefinitions = Record<string, object>;

const BACKGROUND_OPTIONS = { region: FUNCTIONS_REGION, timeoutSeconds: 540, memory: '512MiB' } as const;
/** The scheduler's default backoff of 5 s is shorter than the age at which a pending push is sent again. */
const SCHEDULE_RETRY_OPTIONS = { retryCount: 5, minBackoffSeconds: 60 };

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  'invalid-input': 'invalid-argument',
  'not-found': 'not-found',
};

/** Serves each callable under its own name. A `CodedError` reaches the client as `details.code`. */
export function createCallableFunctions(
  getContext: ContextProvider,
  callables: readonly Callable<CallableName>[],
): FunctionDefinitions {
  const createFunction = (callable: Callable<CallableName>): object =>
    onCall<unknown>({ region: FUNCTIONS_REGION }, async ({ auth, data }) => {
      const login = auth
        ? { userId: auth.uid, email: auth.token.email ?? null, authTimeSeconds: auth.token.auth_time }
        : null;
      try {
        return await callable(getContext(), { login, data });
      } catch (error) {
        if (!(error instanceof CodedError)) throw error;
        const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
        throw new HttpsError(status, error.message, { code: error.code });
      }
    });
  return Object.fromEntries(callables.map((callable) => [callable.callableName, createFunction(callable)]));
}

export interface DocumentChange {
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

export function isCreation({ before }: DocumentChange): boolean {
  return !before.exists;
}

/** A field of a created or deleted document counts as changed. */
export function hasChangedField({ before, after }: DocumentChange, fieldNames: readonly string[]): boolean {
  return fieldNames.some((fieldName) => !isEqual(before.get(fieldName), after.get(fieldName)));
}

/**
 * Runs `handler` after each write to `collectionName` that `isRelevant` accepts. Events arrive at least once
 * and in any order, so `handler` reads the current state and takes only ids from `change`.
 */
export function createDocumentTrigger(
  getContext: ContextProvider,
  collectionName: string,
  handler: (context: ServerContext, documentId: string, change: DocumentChange) => Promise<void>,
  isRelevant: (change: DocumentChange) => boolean = () => true,
): object {
  const options = { ...BACKGROUND_OPTIONS, document: `${collectionName}/{documentId}`, retry: true };
  return onDocumentWritten(options, async ({ data }) => {
    if (!data || !isRelevant(data)) return;
    await runWithPushRetry(getContext(), (context) => handler(context, data.after.id, data));
  });
}

/** `schedule` is a cron expression in Korean time. */
export function createScheduledFunction(
  getContext: ContextProvider,
  schedule: string,
  handler: (context: ServerContext) => Promise<void>,
): object {
  const options = { ...BACKGROUND_OPTIONS, schedule, timeZone: 'Asia/Seoul', ...SCHEDULE_RETRY_OPTIONS };
  return onSchedule(options, () => runWithPushRetry(getContext(), handler));
}
