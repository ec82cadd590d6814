import { getSeoulDate, type CalendarDate } from '@/domain/calendar-date';

import { useClockValue } from './useClockValue';

function getToday(): CalendarDate {
  return getSeoulDate(Date.now());
}

/** The date in Korea. It advances while the screen stays open. */
export function useToday(): CalendarDate {
  return useClockValue(getToday);
}
