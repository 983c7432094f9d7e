import { useEffect, useState } from 'react';

const tickIntervalMs = 15_000;

/** Returns the current time in milliseconds, and renders again every 15 seconds. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), tickIntervalMs);
    return () => clearInterval(interval);
  }, []);
  return nowMs;
}
