import { useEffect, useRef, useState } from 'react';
import { useToast } from '../../hooks/useToast.js';

/**
 * Runs a long mutation behind an ArchiveRow. `job.run(arg)` resolves to its data, or to null if it
 * failed or was cancelled, and only once the progress sheet has gone: on iOS that sheet would cover
 * the system's own.
 */
export function useArchiveJob(mutate, failure) {
  const toast = useToast();
  const [working, setWorking] = useState(false);
  const [percent, setPercent] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const current = useRef(null);

  useEffect(() => () => current.current?.controller.abort(), []);

  async function run(arg) {
    const controller = new AbortController();
    const gone = new Promise((onGone) => (current.current = { controller, onGone }));
    setPercent(null);
    setWorking(true);
    // A sheet that was never drawn would never report that it has gone.
    await new Promise((onShown) => (current.current.onShown = onShown));
    const onProgress = (fraction) => setPercent(Math.floor(fraction * 100));
    const { data, error } = await mutate({ ...arg, signal: controller.signal, onProgress });
    setWorking(false);
    await gone;
    if (error && error.kind !== 'cancelled') {
      setOutcome({ tone: 'danger', text: `${failure} ${error.message}` });
      // The line under the row may be scrolled out of sight.
      toast(failure, 'danger');
    }
    return data ?? null;
  }

  useEffect(() => {
    if (working) current.current.onShown();
  }, [working]);

  return {
    run,
    working,
    percent,
    outcome,
    setOutcome,
    cancel: () => current.current.controller.abort(),
    onGone: () => current.current.onGone(),
  };
}
