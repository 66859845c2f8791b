import { useEffect, useState } from 'react';

/** Returns the time in milliseconds since the epoch, and re-renders the caller every `intervalMs`. */
export function useNow(intervalMs = 10_000): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
