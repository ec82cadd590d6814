import { useRef, useState } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { getErrorCode, type ErrorCode } from '@/domain/errors';

import { useFormatters } from './useFormatters';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never throws, and does nothing while an earlier run is pending, so a double tap acts once. */
  run: (...actionArguments: Arguments) => void;
  isPending: boolean;
  /** Why the last run failed. */
  errorCode: ErrorCode | null;
  errorMessage: string | null;
  clearError: () => void;
}

/**
 * Tracks one user action, including what follows its success.
 * A failure shows as a toast, unless `errorDisplay` is `inline` and the screen shows `errorMessage` itself.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  errorDisplay: 'toast' | 'inline' = 'toast',
): AsyncAction<Arguments> {
  const showToast = useToast();
  const { formatErrorCode } = useFormatters();
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setErrorCode(null);
    try {
      await action(...actionArguments);
    } catch (error) {
      const code = getErrorCode(error);
      setErrorCode(code);
      if (errorDisplay === 'toast') showToast({ tone: 'error', message: formatErrorCode(code) });
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return {
    run: (...actionArguments) => void runAction(...actionArguments),
    isPending,
    errorCode,
    errorMessage: errorCode === null ? null : formatErrorCode(errorCode),
    clearError: () => setErrorCode(null),
  };
}
