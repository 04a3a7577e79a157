import { listenerIds, markAsListener } from '../repositories/system.js';

export const CHECK_MS = 1000;

/**
 * Notices when deliveries between processes may have been lost. `onGap` has this process's phones
 * look again, and `warnPeers` asks the other processes to do the same.
 */
export function watchForGaps({ pool, log, countProcesses, onGap, warnPeers }) {
  let listener;
  let seen = { listeners: [], processes: 1 };
  let hasGap = false;
  let peersHaveGap = false;
  let checking;

  async function check() {
    const own = listener;
    const now = { listeners: await listenerIds(pool), processes: await countProcesses() };
    // A connection that only listens never learns by itself that its other end has gone.
    if (own && !now.listeners.includes(own.id)) own.client.end();
    // A process that is gone may have committed writes that it never announced. PostgreSQL sees
    // one die at once. One whose machine is lost shows only by its missing heartbeat.
    hasGap ||= seen.listeners.some((id) => !now.listeners.includes(id));
    hasGap ||= now.processes < seen.processes;
    seen = now;

    if (peersHaveGap) warnPeers();
    peersHaveGap = false;
    if (!hasGap) return;
    hasGap = false;
    await onGap().catch((error) => {
      hasGap = true;
      throw error;
    });
  }

  const timer = setInterval(() => {
    checking ??= check()
      .catch((err) => log.warn({ err }, 'checking on other processes failed'))
      .finally(() => (checking = null));
  }, CHECK_MS);

  return {
    /** Call it with each connection that is about to listen. */
    async listenOn(client) {
      const id = await markAsListener(client);
      hasGap ||= Boolean(listener);
      listener = { id, client };
    },

    /**
     * Whether no other process is listening, asked afresh. One that listens later has no phones
     * yet, or knows of its own gap. In doubt, the answer is no.
     */
    isAlone: () =>
      listenerIds(pool).then(
        (ids) => ids.every((id) => id === listener?.id),
        () => false,
      ),

    /** A closing process's last word, which spares every phone a needless look. */
    farewell: () => (peersHaveGap || !listener ? { gap: true } : { leaving: listener.id }),

    /** Call it with the id in another process's farewell. */
    excuse(id) {
      if (!seen.listeners.includes(id)) return;
      const listeners = seen.listeners.filter((other) => other !== id);
      seen = { listeners, processes: seen.processes - 1 };
    },

    failedToHear: () => void (hasGap = true),
    failedToSend: () => void (peersHaveGap = true),
    async stop() {
      clearInterval(timer);
      await checking;
    },
  };
}
