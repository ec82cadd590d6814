import type { TFunction } from 'i18next';

import type { ErrorCode } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import { formatNumber } from '@/domain/money';
import { decodeValidationMessage } from '@/domain/validation';

/** Returns the user text for `code`. The text may name any key of `LIMITS`. */
export function formatErrorCode(code: ErrorCode, t: TFunction): string {
  return t(`errors.${code}`, { replace: LIMITS });
}

/** Returns the user text for a `message` made by `encodeValidationMessage`. */
export function formatValidationMessage(message: string, t: TFunction): string {
  const { code, limit } = decodeValidationMessage(message);
  return t(`validation.${code}`, { limit: limit === null ? '' : formatNumber(limit) });
}
