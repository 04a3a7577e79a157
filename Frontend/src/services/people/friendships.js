import { AppError, ignoreMissing } from '../errors.js';
import { FRIENDSHIP_EDITS } from './friendshipEdits.js';
import { ACCEPT, CANCEL, DECLINE, UNFRIEND, WORDING } from './kinds.js';
import { byName, nameOf } from '../../utils/names.js';
import { createRequests } from './requests.js';
import { createSnapshot } from './snapshot.js';

const LISTS = ['friends', 'incoming', 'outgoing'];

/** Friends, and the requests that lead to them. */
export function createFriendships(account) {
  const { api, db, outbox, users } = account;

  const ties = createSnapshot(account, {
    path: '/friendships',
    topics: ['people'],
    edits: FRIENDSHIP_EDITS,
    async fromReply(body, tx, before) {
      const friendIds = new Set(body.friends.map(({ user }) => user.id));
      for (const { list, userId } of before) {
        if (list !== 'friends' || friendIds.has(userId)) continue;
        await account.sharing.confirmDropped(tx, userId);
      }
      const entries = LISTS.flatMap((list) => body[list].map((entry) => ({ ...entry, list })));
      await users.remember(
        tx,
        entries.map((entry) => entry.user),
      );
      return entries.map(({ user, ...tie }) => ({ ...tie, userId: user.id }));
    },
  });

  /** The member unfriended a person, so a friendship that was remade on another phone ends too. */
  async function endFriendship({ id, userId }, config) {
    try {
      await api.delete(`/friendships/${id}`, config);
    } catch (error) {
      // The key is spent only if an earlier try, whose reply was lost, ended the remade one.
      if (error.code === 'idempotency_key_reused') return;
      ignoreMissing(error);
      const { friends } = await api.get('/friendships');
      const remade = friends.find(({ user }) => user.id === userId);
      if (remade) await api.delete(`/friendships/${remade.id}`, config).catch(ignoreMissing);
    }
  }

  const answer = (id, state, config) => api.patch(`/friendships/${id}`, { state }, config);
  const senders = {
    [ACCEPT]: ({ id }, config) => answer(id, 'accepted', config),
    [DECLINE]: ({ id }, config) => answer(id, 'declined', config).catch(ignoreMissing),
    [CANCEL]: ({ id }, config) => answer(id, 'cancelled', config).catch(ignoreMissing),
    [UNFRIEND]: endFriendship,
  };
  for (const [kind, send] of Object.entries(senders)) {
    outbox.define(kind, {
      topics: kind === UNFRIEND ? ['people', 'posts'] : ['people'],
      protective: kind === UNFRIEND,
      describe: WORDING[kind],
      send,
      async done(tx, payload) {
        await ties.confirm(tx, kind, payload);
        if (kind === UNFRIEND) await account.sharing.confirmDropped(tx, payload.userId);
      },
    });
  }

  async function queue(tx, kind, tie) {
    const user = personIn(tie, await users.byIds([tie.userId], tx));
    await outbox.add(tx, kind, { id: tie.id, userId: tie.userId, name: nameOf(user) });
  }

  /** In one turn, or someone could be forgotten between their tie and their name. */
  async function namedTies(tx) {
    const all = await ties.read(tx);
    const userIds = all.map((tie) => tie.userId);
    return { all, known: await users.byIds(userIds, tx) };
  }

  const answering = (kind, list) => (id) =>
    db.write(['people'], async (tx) => {
      const tie = (await ties.read(tx)).find((each) => each.id === id);
      if (tie?.list === list) return queue(tx, kind, tie);
      // Otherwise the request has been settled. Only an outcome that was not asked for needs a word.
      if (!tie && kind === ACCEPT) throw new AppError('not_found', 'That request was withdrawn.');
      if (tie?.list === 'friends' && kind !== ACCEPT) {
        throw new AppError('already_friends', 'You are already friends.');
      }
    });

  return {
    ties,
    request: createRequests(account, {
      ties,
      namedTies,
      accept: (tx, tie) => queue(tx, ACCEPT, tie),
    }),
    accept: answering(ACCEPT, 'incoming'),
    decline: answering(DECLINE, 'incoming'),
    cancel: answering(CANCEL, 'outgoing'),

    unfriend: (userId) =>
      db.write(['people', 'posts'], async (tx) => {
        const all = await ties.read(tx);
        const tie = all.find((each) => each.userId === userId && each.list === 'friends');
        if (!tie) return;
        await queue(tx, UNFRIEND, tie);
        await account.sharing.dropPerson(tx, userId);
      }),

    async friendIds() {
      const friends = (await ties.read()).filter((tie) => tie.list === 'friends');
      return new Set(friends.map((tie) => tie.userId));
    },

    /** Friends by name, requests newest first. Only a queued request by invite has no `user`. */
    async list() {
      const [{ all, known }, settled] = await Promise.all([db.read(namedTies), ties.isKnown()]);
      const [friends, incoming, outgoing] = LISTS.map((list) =>
        all
          .filter((tie) => tie.list === list)
          .map((tie) => ({
            id: tie.id,
            user: personIn(tie, known),
            createdAt: tie.createdAt,
            pending: Boolean(tie.pending),
          })),
      );
      return { friends: byName(friends), incoming, outgoing, settled };
    },
  };
}

const personIn = ({ userId, username }, known) =>
  known.get(userId) ?? (username ? { id: userId ?? null, username } : null);
