import type { ServerContext } from '@/functions/src/core/context';
import type { Login } from '@/functions/src/core/callable';
import { DAY_MS, getSeoulDate, type CalendarDate } from '@/domain/calendar-date';

import type { UserId } from '../data/profiles';
import { getTestEmail } from '../test-logins';

/** One past action, together with the trigger that follows it. `context.clock` shows the time of the action. */
export interface SeedEvent {
  hoursAgo: number;
  run: (context: ServerContext) => Promise<unknown>;
}

export function createLogin(userId: UserId): Login {
  return { userId, email: getTestEmail(userId), authTimeSeconds: Math.ceil(Date.now() / 1000) };
}

export function getDateFromToday(dayCount: number): CalendarDate {
  return getSeoulDate(Date.now() + dayCount * DAY_MS);
}
