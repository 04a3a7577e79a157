import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from '../core/database.js';

const EVENT = 'deliveries';
const GATHER_MS = 25;
const PEER_CHECK_MS = 1000;

const ping = (connection) => connection.query('');

/**
 * Carries deliveries to the other server processes. They travel in batches, so that a busy
 * server pays for a few notifications a second, and wrapped, because they pass through a table
 * and may hold chat text. `onGap` is called when some may have been missed.
 */
export function createRelay(io, { settings, vault, log }, { onDelivery, onGap }) {
  // One connection listens. The other does all the rest, which keeps batches in order.
  const pool = createPool(settings.databaseUrl, 2, log);
  let listening;
  let wasCutOff = false;
  let hasGap = false;
  let processCount = 1;
  let batch = [];
  let timer;

  async function connectListener() {
    // After a failure the adapter tries again for ever, which would keep a closed server alive.
    if (pool.ending) return new Promise(() => {});
    const client = await pool.connect();
    // The adapter reconnects by itself, but never hands a dead connection back.
    client.once('end', () => {
      wasCutOff = true;
      client.release(true);
    });
    hasGap ||= wasCutOff;
    return client;
  }

  async function checkForGap() {
    const count = await io.sockets.adapter.serverCount();
    // A process that is gone may have committed writes that it never announced.
    const mustCatchUp = hasGap || count < processCount;
    processCount = count;
    hasGap = false;
    try {
      if (mustCatchUp) await onGap();
    } catch (err) {
      hasGap = true;
      log.warn({ err }, 'catching up failed');
    }
  }

  function flush() {
    clearTimeout(timer);
    if (batch.length)
      io.serverSideEmit(EVENT, Buffer.from(vault.wrap(EVENT, JSON.stringify(batch))));
    batch = [];
  }

  io.adapter(
    createAdapter(
      { query: (...query) => pool.query(...query), connect: () => (listening = connectListener()) },
      { errorHandler: (err) => pool.ending || log.warn({ err }, 'relay failed') },
    ),
  );
  io.on(EVENT, (wrapped) =>
    JSON.parse(vault.unwrap(EVENT, Buffer.from(wrapped).toString())).forEach(onDelivery),
  );
  const peerCheck = setInterval(checkForGap, PEER_CHECK_MS);

  return {
    send(delivery) {
      if (batch.push(delivery) === 1) timer = setTimeout(flush, GATHER_MS);
    },

    /** Sends what is waiting. Call it before closing Socket.IO, and `close` after. */
    async drain() {
      clearInterval(peerCheck);
      flush();
      await Promise.allSettled([listening.then(ping)]);
      // A batch takes two statements, and each turn in the pool's queue waits for one of them.
      await Promise.allSettled([ping(pool).then(() => ping(pool))]);
    },

    close: () => pool.end(),
  };
}
