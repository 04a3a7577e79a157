const PAGE = 200;

/** Holds an import's plan in the database: memory stays flat, and a kill leaves a list to undo. */
export function createStaging({ db, devices, folders }) {
  const waiting = [];

  const flush = () =>
    db.write([], (tx) =>
      tx.run('INSERT INTO staged_posts (post) SELECT value FROM json_each(?)', [
        JSON.stringify(waiting.splice(0)),
      ]),
    );

  async function* each(tx = db) {
    for (let after = 0; ;) {
      const rows = await tx.all(
        'SELECT * FROM staged_posts WHERE position > ? ORDER BY position LIMIT ?',
        [after, PAGE],
      );
      if (!rows.length) return;
      for (const row of rows) yield JSON.parse(row.post);
      after = rows.at(-1).position;
    }
  }

  const clear = (tx) => tx.run('DELETE FROM staged_posts');

  return {
    flush,
    each,
    clear,

    /** `copies` lists the post's files as `{entry, name}`: in the ZIP, and in the media folder. */
    async add({ post, copies }) {
      if (waiting.push({ post, copies }) === PAGE) await flush();
    },

    /** Removes all trace of an import that did not finish. */
    async undo() {
      let any = false;
      for await (const { copies } of each()) {
        any = true;
        for (const { name } of copies) await devices.files.remove(`${folders.media}/${name}`);
      }
      if (any) await db.write(['storage'], clear);
    },
  };
}
