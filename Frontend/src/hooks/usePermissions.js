import { useCallback, useEffect, useState } from 'react';
import { useDevices } from '../context/DevicesContext.js';

async function firstMissing(permissions, names, mayAsk) {
  for (const name of names) {
    let answer = await permissions.get(name);
    if (!answer.granted && answer.canAskAgain && mayAsk) answer = await permissions.request(name);
    if (!answer.granted) return { name, canAskAgain: answer.canAskAgain };
  }
  return null;
}

/**
 * Asks for permissions on mount, and looks again whenever the app returns from the system's
 * settings. `missing` is undefined until known, null if all are granted, or `{name, canAskAgain}`.
 */
export function usePermissions(names) {
  const { permissions, lifecycle } = useDevices();
  const [missing, setMissing] = useState();

  const check = useCallback(
    (mayAsk) =>
      firstMissing(permissions, names, mayAsk).then(setMissing, () =>
        setMissing({ name: names[0], canAskAgain: true }),
      ),
    [permissions, names],
  );

  useEffect(() => {
    check(true);
    let wasAway = false;
    return lifecycle.subscribe((active) => {
      // Android leaves the app for its own prompt too, so asking here would never end.
      if (active && wasAway) check(false);
      wasAway = !active;
    });
  }, [check, lifecycle]);

  return { missing, ask: () => check(true) };
}
