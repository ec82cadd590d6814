import { useClockValue } from './useClockValue';

/** The time in epoch milliseconds. It advances each minute while the screen stays open. */
export function useNow(): number {
  return useClockValue(Date.now);
}
