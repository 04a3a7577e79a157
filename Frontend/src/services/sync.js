import { EVENTS, HINT_TOPICS } from '@alcove/common/names.js';
import { coalesce } from './coalesce.js';
import { isPassing } from './errors.js';
import { paced } from './pacing.js';

/** About once a minute, when the socket's tries have slowed to their longest pause. */
const FAILED_CONNECTIONS_PER_LOOK = 3;

const mayMend = (error) => isPassing(error) || error.code === 'disk_full';

/** Only the first failure is reported, or a full disk would raise a toast at every try. */
function ignoreMending(error) {
  if (!mayMend(error)) throw error;
}

/** Runs each area's refresh when the server hints at its topic, and after every reconnection. */
export function createSync(account) {
  const refreshers = new Map(HINT_TOPICS.map((topic) => [topic, []]));
  const writesLanded = new Map();
  let begun = false;

  const landed = (topics) => topics.reduce((sum, topic) => sum + (writesLanded.get(topic) ?? 0), 0);

  /** A hint comes only once, so a refresh that fails is tried again until it gets through. */
  function persistent(refresh) {
    let failures = 0;
    let retry = null;
    const attempt = coalesce(async () => {
      retry?.abort();
      try {
        await refresh();
        failures = 0;
      } catch (error) {
        if (mayMend(error)) {
          retry = new AbortController();
          const pause = account.connection.retryPause(failures++, retry.signal);
          account.background(pause.then(attempt).catch(ignoreMending));
        }
        throw error;
      }
    });
    return attempt;
  }

  const refreshersOf = (topic) => refreshers.get(topic) ?? [];
  const run = (topic) => Promise.all(refreshersOf(topic).map(({ now }) => now()));
  const runEach = (topics) => topics.forEach((topic) => account.background(run(topic)));

  /** Hints at one topic come in bursts. One at several is rare: a friendship has begun or ended. */
  function hear({ topics }) {
    if (topics.length > 1) runEach(topics);
    else for (const { soon } of refreshersOf(topics[0])) soon();
  }

  function runAll() {
    begun = true;
    runEach(HINT_TOPICS);
  }

  return {
    /** False until the first refresh after a start. Anything fetched sooner would be fetched twice. */
    get begun() {
      return begun;
    },
    run,
    runAll,
    persistent,

    /** `gapMs()` is the least time that a burst of hints leaves between two runs of `refresh`. */
    on(topic, refresh, gapMs = () => 0) {
      const now = persistent(refresh);
      refreshers.get(topic).push({ now, soon: paced(account, now, gapMs) });
    },

    start() {
      const { connection } = account;
      connection.on(EVENTS.syncHint, hear);
      connection.on('connect', runAll);
      // Some networks let HTTP through but not sockets. No hint comes there, so look unasked.
      let failedConnections = 0;
      connection.on('connect_error', () => {
        if (failedConnections++ % FAILED_CONNECTIONS_PER_LOOK === 0) runAll();
      });
    },

    /** How many times these topics have been outdated. */
    landed,

    /** Tells the fetches under way that their replies may predate a change to these topics. */
    outdate(topics) {
      for (const topic of topics) writesLanded.set(topic, landed([topic]) + 1);
    },

    /** Fetches and stores. A reply that was outdated on its way is fetched again. */
    async fetch(path, params, topics, store) {
      for (;;) {
        const before = landed(topics);
        const body = await account.api.get(path, { params });
        const stored = await account.db.write(
          topics,
          async (tx) => landed(topics) === before && { result: await store(tx, body) },
        );
        if (stored) return stored.result;
      }
    },
  };
}
