import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 60_000;

/** The time in epoch milliseconds. It advances each minute while the screen stays open. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return nowMs;
}
