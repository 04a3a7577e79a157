import { cancelledError } from '../errors.js';

const TRIES = 3;

/** Stops waiting for a call that takes no signal. */
function untilCancelled(call, signal) {
  return new Promise((resolve, reject) => {
    const stop = () => reject(cancelledError());
    if (signal?.aborted) return stop();
    signal?.addEventListener('abort', stop);
    call()
      .then(resolve, reject)
      .then(() => signal?.removeEventListener('abort', stop));
  });
}

/** Tries a server in trouble a few times, and waits out its rate limit, which a large export meets. */
export async function askPatiently(account, call, signal) {
  for (let tries = 1; ; tries += 1) {
    try {
      return await untilCancelled(call, signal);
    } catch (error) {
      if (error.kind !== 'busy' || (tries >= TRIES && error.code !== 'too_fast')) throw error;
      await account.connection.retryPause(tries - 1, signal);
    }
  }
}
