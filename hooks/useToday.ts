import { useEffect, useState } from 'react';

import { getSeoulDate, type CalendarDate } from '@/domain/calendar-date';

const REFRESH_INTERVAL_MS = 60_000;

/** The date in Korea. It advances while the screen stays open. */
export function useToday(): CalendarDate {
  const [today, setToday] = useState(() => getSeoulDate(Date.now()));

  useEffect(() => {
    const timer = setInterval(() => setToday(getSeoulDate(Date.now())), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return today;
}
