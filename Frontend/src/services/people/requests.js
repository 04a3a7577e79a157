import { AppError } from '../errors.js';
import { BLOCK, CANCEL, REQUEST, WORDING } from './kinds.js';

/** Sending a friend request, to a known person, a username or the owner of an invite link. */
export function createRequests(account, { ties, namedTies, accept }) {
  const { api, db, outbox, users } = account;

  /** A request that was taken back while it waited must not alert anyone, or cross with theirs. */
  async function isWithdrawn(id, userId) {
    const later = await outbox.pending([CANCEL, BLOCK]);
    return later.some(({ kind, payload }) =>
      kind === CANCEL ? payload.id === id : payload.userId === userId,
    );
  }

  async function addressee({ userId, username, inviteToken }) {
    if (inviteToken) return { inviteToken };
    return { userId: userId ?? (await account.people.lookUp(username)).id };
  }

  outbox.define(REQUEST, {
    topics: ['people'],
    describe: WORDING[REQUEST],

    async send(request, config) {
      if (await isWithdrawn(request.id, request.userId)) return null;
      return api.post('/friendships', { id: request.id, ...(await addressee(request)) }, config);
    },

    async done(tx, _request, reply) {
      if (!reply?.user) return;
      const { id, user, createdAt, state } = reply;
      const list = state === 'accepted' ? 'friends' : 'outgoing';
      await users.remember(tx, [user]);
      await ties.confirm(tx, REQUEST, { id, list, userId: user.id, createdAt });
    },
  });

  async function tiesWith(tx, target) {
    const { all, known } = await namedTies(tx);
    return all.filter((tie) => {
      const names = { username: known.get(tie.userId)?.username, ...tie };
      return Object.entries(target).some(([field, value]) => value && names[field] === value);
    });
  }

  /** Resolves to the list that the person is now in: asking someone who has asked us accepts. */
  return ({ userId, username, inviteToken }) =>
    db.write(['people'], async (tx) => {
      if (userId === account.id || username === account.me().username) {
        throw new AppError('self', 'You cannot add yourself.');
      }
      const known = userId ? await users.get(userId, tx) : null;
      const target = { userId, username: known?.username ?? username, inviteToken };
      const existing = await tiesWith(tx, target);
      const inList = (list) => existing.find((tie) => tie.list === list);

      if (inList('friends')) throw new AppError('already_friends', 'You are already friends.');
      if (inList('incoming')) {
        await accept(tx, inList('incoming'));
        return 'friends';
      }
      if (existing.length) throw new AppError('already_requested', 'You already sent a request.');

      const id = account.devices.crypto.uuid();
      await outbox.add(tx, REQUEST, { id, ...target, createdAt: new Date().toISOString() });
      return 'outgoing';
    });
}
