import { coalesce } from '../coalesce.js';
import { asAppError } from '../errors.js';

/** A server that keeps answering with errors gets this many tries. A missing network gets any number. */
const MAX_SERVER_ERRORS = 6;

/**
 * The slow lane beside the outbox. Posts wait here, in stored order, for work that moves files, so
 * that a video never holds up a message. `jobs` maps a post's state to `{run, finish, fail}`.
 */
export function createLane(account, jobs) {
  const { db, changes } = account;
  let current = null;

  const head = (tx) =>
    tx.get('SELECT * FROM posts WHERE lane_turn IS NOT NULL ORDER BY lane_turn LIMIT 1');
  const isSameJob = (a, b) => a?.server_id === b.server_id && a.state === b.state;

  /** Does nothing if the owner has cancelled or deleted the post in the meantime. */
  const conclude = (row, work) =>
    db.write(['posts'], async (tx) => {
      if (!isSameJob(await head(tx), row)) return false;
      await tx.run('UPDATE posts SET lane_turn = NULL WHERE id = ?', [row.id]);
      await work(tx);
      return true;
    });

  async function runWithRetries(row, job, turn) {
    let attempt = 0;
    let serverErrors = 0;

    function onProgress(fraction) {
      if (fraction <= turn.progress) return;
      attempt = 0;
      const visible = Math.floor(fraction * 100) > Math.floor(turn.progress * 100);
      turn.progress = fraction;
      if (visible) changes.emit('progress');
    }

    const { signal } = turn.stop;
    for (;;) {
      const progressBefore = turn.progress;
      try {
        return await job.run(row, { signal, onProgress });
      } catch (error) {
        if (turn.progress > progressBefore) serverErrors = 0;
        const patient = error.kind === 'busy' && ++serverErrors < MAX_SERVER_ERRORS;
        if (error.kind !== 'offline' && !patient) throw error;
        await account.connection.retryPause(attempt++, signal);
      }
    }
  }

  async function serve(row) {
    const job = jobs[row.state];
    current = { row, progress: 0, stop: new AbortController() };
    try {
      const result = await runWithRetries(row, job, current);
      if (!(await conclude(row, (tx) => job.finish(tx, row, result)))) await job.abandon?.(result);
    } catch (error) {
      if (current.stop.signal.aborted) return;
      if (error.kind === 'unauthorized') throw error;
      await conclude(row, (tx) => job.fail(tx, row, asAppError(error)));
    } finally {
      current = null;
      changes.emit('progress');
    }
  }

  const drain = coalesce(async () => {
    for (let row = await head(db); row; row = await head(db)) await serve(row);
  });

  /** Stops the job under way if its post has moved on, and starts the next. */
  async function review() {
    const turn = current;
    if (turn && !isSameJob(await head(db), turn.row)) turn.stop.abort();
    await drain();
  }

  return {
    start() {
      account.signal.addEventListener('abort', () => current?.stop.abort());
      changes.on('posts', () => account.background(review()));
      account.background(drain());
    },

    join: (tx, row) =>
      tx.run(
        `UPDATE posts SET lane_turn =
           1 + (SELECT coalesce(max(lane_turn), 0) FROM posts WHERE lane_turn IS NOT NULL)
         WHERE id = ?`,
        [row.id],
      ),

    progress: (postId) => (current?.row.id === postId ? current.progress : null),
  };
}
