import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from '../core/database.js';
import { watchForGaps } from '../core/gaps.js';

const EVENT = 'deliveries';
const GATHER_MS = 25;

const ping = (connection) => connection.query('');

/**
 * Carries deliveries to the other server processes. They travel in batches, so that a busy
 * server pays for a few notifications a second, and wrapped, because they pass through a table
 * and may hold chat text. `onGap` is called when some may have been missed.
 */
export function createRelay(io, { settings, vault, log }, { onDelivery, onGap }) {
  // One connection listens. The other does all the rest, which keeps batches in order.
  const pool = createPool(settings.databaseUrl, 2, log);
  const gaps = watchForGaps({
    pool,
    log,
    onGap,
    countProcesses: () => io.sockets.adapter.serverCount(),
    warnPeers: () => send({ gap: true }),
  });
  let listening;
  let batch = [];
  let timer;

  async function connectListener() {
    // After a failure the adapter tries again for ever, which would keep a closed server alive.
    if (pool.ending) return new Promise(() => {});
    const client = await pool.connect();
    await gaps.listenOn(client).catch((error) => {
      client.release(true);
      throw error;
    });
    // The adapter reconnects by itself, but never hands a dead connection back.
    return client.once('end', () => client.release(true));
  }

  // The adapter says nothing of a batch that it could not publish.
  const query = (...statement) =>
    pool.query(...statement).catch((error) => {
      gaps.failedToSend();
      throw error;
    });

  function errorHandler(err) {
    gaps.failedToHear();
    if (!pool.ending) log.warn({ err }, 'relay failed');
  }

  async function flush() {
    clearTimeout(timer);
    const deliveries = batch;
    batch = [];
    if (!deliveries.length || (await gaps.isAlone())) return;
    io.serverSideEmit(EVENT, Buffer.from(vault.wrap(EVENT, JSON.stringify(deliveries))));
  }

  function send(delivery) {
    if (batch.push(delivery) === 1) timer = setTimeout(flush, GATHER_MS);
  }

  function receive(delivery) {
    if (delivery.gap) gaps.failedToHear();
    else if (delivery.leaving) gaps.excuse(delivery.leaving);
    else onDelivery(delivery);
  }

  const connect = () => (listening = connectListener());
  io.adapter(createAdapter({ query, connect }, { errorHandler }));
  io.on(EVENT, (wrapped) =>
    JSON.parse(vault.unwrap(EVENT, Buffer.from(wrapped).toString())).forEach(receive),
  );

  /** The adapter asks to listen as soon as it has a connection, so a later statement waits for it. */
  const ready = () => Promise.allSettled([listening.then(ping)]);

  async function flushWhole() {
    await flush();
    // A batch takes three statements, and each turn in the pool's queue waits for one of them.
    const turn = () => ping(pool);
    await Promise.allSettled([turn().then(turn).then(turn)]);
  }

  return {
    send,
    ready,

    /** Sends what is waiting. Call it before closing Socket.IO, and `close` after. */
    async drain() {
      await gaps.stop();
      await ready();
      await flushWhole();
      send(gaps.farewell());
      await flushWhole();
    },

    close: () => pool.end(),
  };
}
