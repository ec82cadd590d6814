import type { TFunction } from 'i18next';

import { DAY_MS, HOUR_MS } from '@/domain/calendar-date';
import type { Language } from '@/domain/catalog';

import { formatDate } from './format-date';

const MINUTE_MS = 60 * 1000;
const WEEK_MS = 7 * DAY_MS;

/** Returns the elapsed time, such as "4 min ago", or the date once a week has passed. */
export function formatRelativeTime(epochMs: number, language: Language, nowMs: number, t: TFunction): string {
  const elapsedMs = nowMs - epochMs;
  if (elapsedMs < MINUTE_MS) return t('common.time.justNow');
  if (elapsedMs < HOUR_MS) return t('common.time.minutesAgo', { minutes: Math.floor(elapsedMs / MINUTE_MS) });
  if (elapsedMs < DAY_MS) return t('common.time.hoursAgo', { hours: Math.floor(elapsedMs / HOUR_MS) });
  if (elapsedMs < WEEK_MS) return t('common.time.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
  return formatDate(epochMs, language, nowMs);
}
