import { AppError } from '../errors.js';
import { BLOCK, MUTE, UNBLOCK, UNMUTE, WORDING } from './kinds.js';
import { nameOf } from '../../utils/names.js';
import { createSnapshot } from './snapshot.js';

const without = (entries, { userId }) => entries.filter((entry) => entry.userId !== userId);
const including = (entries, { userId, pending }) => [
  { userId, pending },
  ...without(entries, { userId }),
];

/** Blocks and mutes are kept alike: a list of people, newest first, that one adds to and lifts. */
function createRestriction(account, { path, verb, adding, lifting, onQueued, onConfirmed }) {
  const { api, db, outbox, users } = account;

  const snapshot = createSnapshot(account, {
    path,
    topics: ['people'],
    edits: { [adding]: including, [lifting]: without },
    async fromReply(body, tx) {
      await users.remember(tx, body.users);
      return body.users.map((user) => ({ userId: user.id }));
    },
  });

  outbox.define(adding, {
    topics: ['people', 'posts'],
    protective: adding === BLOCK,
    describe: WORDING[adding],
    send: ({ userId }, config) => api.post(path, { userId }, config),
    async done(tx, payload) {
      await snapshot.confirm(tx, adding, payload);
      await onConfirmed?.(tx, payload);
    },
  });

  outbox.define(lifting, {
    topics: ['people'],
    describe: WORDING[lifting],
    send: ({ userId }, config) => api.delete(`${path}/${userId}`, config),
    done: (tx, payload) => snapshot.confirm(tx, lifting, payload),
  });

  const ids = async (tx) => (await snapshot.read(tx)).map((entry) => entry.userId);

  const queue = async (tx, kind, userId) =>
    outbox.add(tx, kind, { userId, name: nameOf(await users.get(userId, tx)) });

  return {
    snapshot,
    ids,

    add: (userId) =>
      db.write(['people', 'posts'], async (tx) => {
        if (userId === account.id) throw new AppError('self', `You cannot ${verb} yourself.`);
        await queue(tx, adding, userId);
        await onQueued?.(tx, userId);
      }),

    lift: (userId) => db.write(['people'], (tx) => queue(tx, lifting, userId)),

    async list() {
      const entries = await snapshot.read();
      const known = await users.byIds(entries.map((entry) => entry.userId));
      return entries
        .filter(({ userId }) => known.has(userId))
        .map(({ userId, pending }) => ({ user: known.get(userId), pending: Boolean(pending) }));
    },
  };
}

export const createMutes = (account) =>
  createRestriction(account, { path: '/mutes', verb: 'mute', adding: MUTE, lifting: UNMUTE });

/** A block also ends every tie with the person, and all sharing either way. */
export const createBlocks = (account, ties) =>
  createRestriction(account, {
    path: '/blocks',
    verb: 'block',
    adding: BLOCK,
    lifting: UNBLOCK,
    onQueued: (tx, userId) => account.sharing.dropPerson(tx, userId),
    async onConfirmed(tx, payload) {
      await ties.confirm(tx, BLOCK, payload);
      await account.sharing.confirmDropped(tx, payload.userId);
    },
  });
