import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/catalog';
import type { ErrorCode } from '@/domain/errors';
import {
  formatClockTime,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatFullDate,
  formatMonth,
  type DateValue,
} from '@/utils/format-date';
import { formatErrorCode } from '@/utils/format-error';
import { formatRelativeTime } from '@/utils/format-relative-time';

export interface Formatters {
  language: Language;
  /** "2 Mar", with the year when it is not the current one. */
  formatDate: (value: DateValue) => string;
  /** "2 Mar 2027" */
  formatFullDate: (value: DateValue) => string;
  /** "2 Mar – 30 Apr" */
  formatDateRange: (start: DateValue, end: DateValue) => string;
  /** "January 2027" */
  formatMonth: (value: DateValue) => string;
  /** "09:32" */
  formatClockTime: (epochMs: number) => string;
  /** "09:32" today, otherwise "8 Jan 09:32". */
  formatDateTime: (epochMs: number) => string;
  /** "4 min ago" */
  formatRelativeTime: (epochMs: number) => string;
  formatErrorCode: (code: ErrorCode) => string;
}

/** Returns the formatters of the current language. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const language = i18n.language === 'ko' ? 'ko' : 'en';

  return useMemo<Formatters>(
    () => ({
      language,
      formatDate: (value) => formatDate(value, language, Date.now()),
      formatFullDate: (value) => formatFullDate(value, language),
      formatDateRange: (start, end) => formatDateRange(start, end, language, Date.now()),
      formatMonth: (value) => formatMonth(value, language),
      formatClockTime,
      formatDateTime: (epochMs) => formatDateTime(epochMs, language, Date.now()),
      formatRelativeTime: (epochMs) => formatRelativeTime(epochMs, language, Date.now(), t),
      formatErrorCode: (code) => formatErrorCode(code, t),
    }),
    [language, t],
  );
}
