import { coalesce } from './coalesce.js';

/** Resolves after `ms`, or as soon as `signal` aborts. */
export function rest(ms, signal) {
  return new Promise((resolve) => {
    const finish = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const timer = setTimeout(finish, ms);
    signal.addEventListener('abort', finish);
    if (signal.aborted) finish();
  });
}

/**
 * Wraps a job so that its runs begin at least `gapMs()` apart. A call after a quiet spell runs it at
 * once, and all the calls of a burst share one further run, so none goes unanswered.
 */
export function paced({ background, signal }, job, gapMs) {
  const run = coalesce(() => Promise.all([background(job()), rest(gapMs(), signal)]));
  return () => void run();
}
