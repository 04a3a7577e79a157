import pLimit from 'p-limit';
import { asAppError } from '../errors.js';
import { fileNamesFor, sourceNameOf } from './fileNames.js';
import { createItemMaker } from './makeItem.js';
import { Refusal } from './refusals.js';

const MAX_KILLS = 2;

/**
 * Stores captures one at a time, in the order they were made. Each is noted in the draft before
 * its file moves, and stays there until it is stored, refused or removed.
 */
export function createIntake(account, entries) {
  const makeItem = createItemMaker(account);
  const inTurn = pLimit(1);

  const discardSource = ({ source }) =>
    source?.uri && account.background(account.devices.files.discard(source.uri));

  async function drop(dropped) {
    await entries.remove(
      dropped.map((entry) => entry.id),
      dropped.flatMap(fileNamesFor),
    );
    await Promise.all(dropped.map(discardSource));
  }

  async function attempt(id) {
    const entry = entries.get(id);
    if (entry?.state !== 'storing') return;
    const [{ value: item, reason: error }] = await Promise.allSettled([makeItem(entry)]);

    if (!entries.get(id)) {
      // It was removed meanwhile, before all of its files had been made.
      await drop([entry]);
    } else if (item) {
      await entries.update(id, { state: 'ready', item, source: undefined }, [sourceNameOf(entry)]);
    } else if (error instanceof Refusal) {
      account.notice(error.message, 'danger');
      await drop([entry]);
    } else {
      await entries.update(id, { state: 'failed', problem: asAppError(error).message });
    }
  }

  /** Takes its turn at once, so that a Save pressed straight after waits for this capture. */
  const queue = (id, noted) => inTurn(() => noted.then(() => attempt(id)));

  const store = (id, fields) =>
    queue(id, entries.update(id, { ...fields, state: 'storing', problem: undefined }));

  const add = ({ kind, origin }, sources) =>
    Promise.all(
      sources.map((source) => {
        const id = account.devices.crypto.uuid();
        return queue(id, entries.add({ id, kind, origin, state: 'storing', source }));
      }),
    );

  const forEachIn = (states, work) =>
    Promise.all(
      entries
        .all()
        .filter((entry) => states.includes(entry.state))
        .map(work),
    );

  /** A picture too large to decode kills the app, and must not do so again at every start. */
  function resume({ id, state, kills: before = 0 }) {
    const kills = state === 'storing' ? before + 1 : before;
    if (kills < MAX_KILLS) return store(id, { kills });
    const problem = 'Alcove keeps closing while it stores this. Try again, or remove it.';
    return entries.update(id, { state: 'failed', kills, problem });
  }

  return {
    add,

    /** Gives an open entry what its device made, which may be nothing. */
    fill: (entry, [first, ...others]) =>
      first
        ? Promise.all([store(entry.id, { source: first }), add(entry, others)])
        : entries.remove([entry.id]),

    retry: () => forEachIn(['failed'], ({ id }) => store(id)),
    resume: () => forEachIn(['failed', 'storing'], resume),

    /** Runs `work` when no capture is half stored. */
    whenIdle: (work) => inTurn(work),
    drop,
  };
}
