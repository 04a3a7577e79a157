/**
 * Wraps a job so that it never runs twice at once. Calls made during a run share one further run,
 * so every call is answered by a run that began after it.
 */
export function coalesce(job) {
  let running = null;
  let next = null;

  const begin = () => {
    next = null;
    running = job().finally(() => {
      running = null;
    });
    return running;
  };

  return () => {
    if (running) next ??= running.then(begin, begin);
    return next ?? begin();
  };
}
