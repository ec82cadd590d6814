import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import { toLocalDate, type CalendarDate } from '@/domain/calendar-date';
import type { Language } from '@/domain/catalog';

/** A calendar date, or an instant in epoch milliseconds, which is shown in the device's time zone. */
export type DateValue = CalendarDate | number;

const PATTERNS = {
  en: { date: 'd MMM', fullDate: 'd MMM yyyy', month: 'MMMM yyyy' },
  ko: { date: 'M월 d일', fullDate: 'yyyy년 M월 d일', month: 'yyyy년 M월' },
};

function toDate(value: DateValue): Date {
  return typeof value === 'string' ? toLocalDate(value) : new Date(value);
}

export function formatFullDate(value: DateValue, language: Language): string {
  return format(toDate(value), PATTERNS[language].fullDate);
}

/** Omits the year when it is the year of `nowMs`. */
export function formatDate(value: DateValue, language: Language, nowMs: number): string {
  const date = toDate(value);
  return format(date, PATTERNS[language][isSameYear(date, nowMs) ? 'date' : 'fullDate']);
}

/** Shows both years unless both dates are in the year of `nowMs`. */
export function formatDateRange(start: DateValue, end: DateValue, language: Language, nowMs: number): string {
  const dates = [toDate(start), toDate(end)];
  const pattern = PATTERNS[language][dates.every((date) => isSameYear(date, nowMs)) ? 'date' : 'fullDate'];
  return dates.map((date) => format(date, pattern)).join(' – ');
}

export function formatMonth(value: DateValue, language: Language): string {
  return format(toDate(value), PATTERNS[language].month);
}

export function formatClockTime(epochMs: number): string {
  return format(epochMs, 'HH:mm');
}

/** Omits the date when it is the day of `nowMs`. */
export function formatDateTime(epochMs: number, language: Language, nowMs: number): string {
  const clockTime = formatClockTime(epochMs);
  return isSameDay(epochMs, nowMs) ? clockTime : `${formatDate(epochMs, language, nowMs)} ${clockTime}`;
}
