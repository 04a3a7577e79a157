/**
 * The phone's copy of a resource that the server sends whole.
 *
 * `edits` maps an outbox kind to a pure `(value, payload) => value`. The same edit draws a queued
 * write, with `payload.pending` set, and records a confirmed one. An edit must be harmless to apply
 * twice, because a refresh can bring a write's result while its reply is still on the way.
 */
export function createSnapshot(account, { path, topics, empty = [], fromReply, edits }) {
  const { db, outbox, sync } = account;
  /** A refresh came in while a write awaited its reply, so it may be newer than that write. */
  let overtaken = false;

  const stored = async (tx) => (await tx.table('snapshots')).find((row) => row.path === path);

  async function load(tx) {
    const row = await stored(tx);
    return row ? JSON.parse(row.value) : empty;
  }

  const save = (tx, value) =>
    tx.run(
      `INSERT INTO snapshots VALUES (?, ?)
       ON CONFLICT DO UPDATE SET value = excluded.value WHERE value <> excluded.value`,
      [path, JSON.stringify(value)],
    );

  const queuedEdits = (tx) => outbox.pending(Object.keys(edits), tx);

  const refresh = () =>
    sync.fetch(path, undefined, topics, async (tx, body) => {
      await save(tx, await fromReply(body, tx, await load(tx)));
      overtaken = (await queuedEdits(tx)).length > 0;
    });

  return {
    refresh,
    start: () => void sync.on('people', refresh),
    forget: (tx) => tx.run('DELETE FROM snapshots WHERE path = ?', [path]),

    /** False until the server has been heard from, so that "not yet" is not shown as "none". */
    isKnown: async () => Boolean(await stored(db)),

    /** The value as it will be once the outbox is sent. */
    async read(tx = db) {
      // Asked for together, so that no write can settle between the two.
      const [confirmed, queued] = await Promise.all([load(tx), queuedEdits(tx)]);
      return queued.reduce(
        (value, { kind, payload }) => edits[kind](value, { ...payload, pending: true }),
        confirmed,
      );
    },

    async confirm(tx, kind, payload) {
      await save(tx, edits[kind](await load(tx), payload));
      if (overtaken) account.background(sync.run('people'));
      overtaken = false;
    },
  };
}
