import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '@/domain/errors';
import { formatErrorCode } from '@/utils/format-error';

/** Returns a function that turns an error code into user text. */
export function useErrorMessage(): (code: ErrorCode) => string {
  const { t } = useTranslation();
  return useCallback((code) => formatErrorCode(code, t), [t]);
}
