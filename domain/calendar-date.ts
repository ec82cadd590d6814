/** A day without a time or a time zone, as `YYYY-MM-DD`. Two such strings compare in calendar order. */
export type CalendarDate = string;

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;
const SEOUL_UTC_OFFSET_MS = 9 * HOUR_MS;

/** The day in Korea at `epochMs`. Deadlines use it, so every device and the server agree on "today". */
export function getSeoulDate(epochMs: number): CalendarDate {
  return new Date(epochMs + SEOUL_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** The day that `date` shows in the device's time zone, which is the day that a date picker displayed. */
export function toCalendarDate(date: Date): CalendarDate {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}

/** Noon of `calendarDate` in the device's time zone, for date pickers and formatters. */
export function toLocalDate(calendarDate: CalendarDate): Date {
  return new Date(`${calendarDate}T12:00:00`);
}

export function addCalendarDays(calendarDate: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(calendarDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
