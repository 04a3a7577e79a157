import { listenerIds, markAsListener } from '../repositories/system.js';

const CHECK_MS = 1000;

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
    failedToHear: () => void (hasGap = true),
    failedToSend: () => void (peersHaveGap = true),
    async stop() {
      clearInterval(timer);
      await checking;
    },
  };
}
