import { useEffect, useState } from 'react';

const MINUTE_MS = 60 * 1000;

/** The time, renewed each minute, so that a "5m" on screen stays true. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
