import type { TFunction } from 'i18next';

import { getErrorCode } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import { formatNumber } from '@/domain/money';
import { decodeValidationMessage } from '@/domain/validation';

/** Returns the user text for any thrown value. The `errors` texts name limits by their key in `LIMITS`. */
export function formatError(error: unknown, t: TFunction): string {
  return t(`errors.${getErrorCode(error)}`, { replace: LIMITS });
}

/** Returns the user text for a `message` made by `encodeValidationMessage`. */
export function formatValidationMessage(message: string, t: TFunction): string {
  const { code, limit } = decodeValidationMessage(message);
  return t(`validation.${code}`, { limit: limit === null ? '' : formatNumber(limit) });
}
