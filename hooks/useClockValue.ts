import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 60_000;

/** The result of `readValue`, read again each minute. `readValue` must be a constant. */
export function useClockValue<Value>(readValue: () => Value): Value {
  const [value, setValue] = useState(readValue);

  useEffect(() => {
    const timer = setInterval(() => setValue(readValue()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [readValue]);

  return value;
}
