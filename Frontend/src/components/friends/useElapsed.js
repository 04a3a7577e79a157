import { useEffect, useState } from 'react';

/** True once the component has been mounted for `ms`. */
export function useElapsed(ms) {
  const [elapsed, setElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setElapsed(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return elapsed;
}
