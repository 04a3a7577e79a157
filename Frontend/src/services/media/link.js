import { API_PREFIX } from '@alcove/common/names.js';
import { TIMEOUT_MS } from '../api.js';
import { asAppError, cancelledError, offlineError } from '../errors.js';

export const mediaUrl = (account, mediaKey) => `${account.apiUrl}${API_PREFIX}/media/${mediaKey}`;

/**
 * Runs one request of a transfer, which may take any time so long as bytes keep moving.
 * `work` gives `link.signal` to the request and awaits the network through `link.wait`, which
 * rejects with an AppError on a cancel, a lost connection or a stall. `link.moved` puts off a stall.
 */
export async function overLink(account, signal, work) {
  const request = new AbortController();
  const owners = signal ? [account.signal, signal] : [account.signal];
  const isCancelled = () => owners.some((owner) => owner.aborted);
  const end = () => request.abort();
  let isOver = false;
  let stall;

  function moved() {
    clearTimeout(stall);
    if (!isOver) stall = setTimeout(end, TIMEOUT_MS);
  }

  async function wait(promise) {
    moved();
    const [outcome] = await Promise.allSettled([promise]);
    clearTimeout(stall);
    if (isCancelled()) throw cancelledError();
    // A phone stores a part before sending it, and no retry mends a full disk.
    if (outcome.reason?.code === 'disk_full') throw asAppError(outcome.reason);
    if (outcome.status === 'rejected') throw offlineError();
    return outcome.value;
  }

  if (isCancelled()) throw cancelledError();
  for (const owner of owners) owner.addEventListener('abort', end);
  try {
    return await work({ signal: request.signal, wait, moved });
  } catch (error) {
    end();
    throw error;
  } finally {
    isOver = true;
    clearTimeout(stall);
    for (const owner of owners) owner.removeEventListener('abort', end);
  }
}
