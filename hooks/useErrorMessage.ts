import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';

/** Returns the one function that turns an error code into user text. A text may name any key of `LIMITS`. */
export function useErrorMessage(): (code: ErrorCode) => string {
  const { t } = useTranslation();
  return useCallback((code) => t(`errors.${code}`, { replace: LIMITS }), [t]);
}
