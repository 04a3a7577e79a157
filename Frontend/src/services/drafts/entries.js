import { LIMITS } from '@alcove/common/limits.js';
import pLimit from 'p-limit';
import { coalesce } from '../coalesce.js';
import { asAppError } from '../errors.js';
import { draftFull } from './refusals.js';

/** Text that was emptied keeps its place unseen, in case its writer starts over. */
export const isShown = (entry) => entry.state !== 'open' && entry.item?.text?.trim() !== '';

/**
 * The draft's entries, in order: `{id, kind, capturedAt, state, origin, source, item, problem}`.
 * An entry is `open` while a device makes it, `storing` while its `source` moves in, and then
 * `ready` with its `item`, or `failed` with a `problem`.
 *
 * They live in memory and are written after every change, so a write that fails loses nothing:
 * `problem()` says what happened, and the next write carries everything.
 */
export function createEntries(account) {
  const { db, changes } = account;
  const inTurn = pLimit(1);
  const droppedFiles = [];
  let entries = [];
  let everSaved = false;
  let problem = null;
  let loaded;

  async function load() {
    const row = await db.get('SELECT entries, ever_saved FROM draft');
    entries = JSON.parse(row.entries);
    everSaved = Boolean(row.ever_saved);
  }

  /** Writes all but the `leaving` entries, which leave memory only once `work` has committed. */
  const write = (leaving = [], topics = [], work) =>
    inTurn(async () => {
      const stays = (entry) => !leaving.includes(entry.id);
      const names = [...droppedFiles];
      await db.write(topics, async (tx) => {
        await tx.run('UPDATE draft SET entries = ?', [JSON.stringify(entries.filter(stays))]);
        if (names.length) await account.posts.discardFiles(tx, names);
        await work?.(tx);
      });
      entries = entries.filter(stays);
      droppedFiles.splice(0, names.length);
      problem = null;
    });

  const persist = coalesce(async () => {
    const before = problem;
    await write().catch((error) => {
      problem = asAppError(error).message;
    });
    if (problem !== before) changes.emit('drafts');
  });

  function replace(next) {
    entries = next;
    changes.emit('drafts');
    return persist();
  }

  /** A recording under way holds a place, so that it is never refused when it ends. */
  const room = () =>
    LIMITS.itemsPerPost -
    entries.filter(
      (entry) => isShown(entry) || (entry.state === 'open' && entry.origin !== 'picker'),
    ).length;

  return {
    /** Everything else here needs this to have finished. */
    ready: () =>
      (loaded ??= load().catch((error) => {
        loaded = null;
        throw error;
      })),
    all: () => entries,
    get: (id) => entries.find((entry) => entry.id === id),
    everSaved: () => everSaved,
    problem: () => problem,
    room,
    persist,

    requireRoom() {
      if (room() < 1) throw draftFull();
    },

    add: (fields) => replace([...entries, { capturedAt: new Date().toISOString(), ...fields }]),

    /** The named files go once the change is written. */
    update(id, fields, fileNames = []) {
      droppedFiles.push(...fileNames);
      return replace(entries.map((entry) => (entry.id === id ? { ...entry, ...fields } : entry)));
    },

    swap: (one, other) =>
      replace(entries.map((entry) => (entry === one ? other : entry === other ? one : entry))),

    remove(ids, fileNames = []) {
      droppedFiles.push(...fileNames);
      return replace(entries.filter((entry) => !ids.includes(entry.id)));
    },

    /** Clears these entries in the transaction in which `addPost` takes them over. */
    async handOver(ids, addPost) {
      await write(ids, ['posts', 'storage'], async (tx) => {
        await addPost(tx);
        await tx.run('UPDATE draft SET ever_saved = 1');
      });
      everSaved = true;
      changes.emit('drafts');
    },
  };
}
