import { cancelledError } from '../errors.js';

/**
 * One job for each key, however many callers want its result. It stops when the last of them
 * leaves, and a later job for that key starts only once the stopped one has wound down.
 */
export function createSharedJobs() {
  const jobs = new Map();

  function begin(key, work) {
    const job = { stop: new AbortController(), callers: new Set() };
    const onProgress = (fraction) => job.callers.forEach((caller) => caller.onProgress?.(fraction));
    job.result = Promise.resolve(jobs.get(key)?.ended).then(() =>
      work({ signal: job.stop.signal, onProgress }),
    );
    const end = () => jobs.get(key) === job && jobs.delete(key);
    job.ended = job.result.then(end, end);
    jobs.set(key, job);
    return job;
  }

  return {
    join: (key, work, { signal, onProgress } = {}) =>
      new Promise((resolve, reject) => {
        if (signal?.aborted) throw cancelledError();
        const running = jobs.get(key);
        const job = running && !running.stop.signal.aborted ? running : begin(key, work);
        const caller = { onProgress };

        function leave() {
          job.callers.delete(caller);
          if (!job.callers.size) job.stop.abort();
          reject(cancelledError());
        }

        job.callers.add(caller);
        signal?.addEventListener('abort', leave);
        job.result.then(resolve, reject).then(() => signal?.removeEventListener('abort', leave));
      }),

    /** Resolves once the job has stopped. */
    stop(key) {
      const job = jobs.get(key);
      job?.stop.abort();
      return job?.ended;
    },
  };
}
