import { readUsername } from '@alcove/common/text.js';
import { AppError, ignoreMissing } from '../errors.js';
import { createFriendships } from './friendships.js';
import { BLOCK, CANCEL, DECLINE, MUTE, UNBLOCK, UNFRIEND, UNMUTE, WORDING } from './kinds.js';
import { createBlocks, createMutes } from './restrictions.js';

/** These writes leave no row among friends and requests that could be drawn as pending. */
const ROWLESS = [DECLINE, CANCEL, UNFRIEND, BLOCK, UNBLOCK, MUTE, UNMUTE];

/** The member's friends, requests, blocks and mutes. */
export function createPeople(account) {
  const { api, outbox, users } = account;
  const { ties, ...friendships } = createFriendships(account);
  const blocks = createBlocks(account, ties);
  const mutes = createMutes(account);
  const snapshots = [ties, blocks.snapshot, mutes.snapshot];

  /** Null when there is no such person, which is also how someone who has blocked us looks. */
  async function fetchUser(path, params) {
    const user = await api.get(path, { params }).catch(ignoreMissing);
    if (user) await users.lookAt(user);
    return user ?? null;
  }

  return {
    ...friendships,
    isKnown: ties.isKnown,
    block: blocks.add,
    unblock: blocks.lift,
    blocked: blocks.list,
    mute: mutes.add,
    unmute: mutes.lift,
    muted: mutes.list,

    fetchProfile: (userId) => fetchUser(`/users/${userId}`),

    async lookUp(typed) {
      const { value: username, error } = readUsername(typed);
      if (error) throw new AppError('bad_input', error, { kind: 'refused' });
      const user = await fetchUser('/users/lookup', { username });
      if (user) return user;
      const missing = `@${username} was not found. Check the spelling, or ask for their invite link.`;
      throw new AppError('not_found', missing, { kind: 'refused', status: 404 });
    },

    /** Whose posts to leave out. An unfriend counts only until the server has applied it. */
    async hiddenIds(tx) {
      const [muted, blocked, leaving] = await Promise.all([
        mutes.ids(tx),
        blocks.ids(tx),
        outbox.pending([UNFRIEND], tx),
      ]);
      return { muted, blocked, unfriended: leaving.map(({ payload }) => payload.userId) };
    },

    /** Names the queued writes about one person, or about anyone. */
    describeWaiting: async (userId) =>
      (await outbox.pending(ROWLESS))
        .filter(({ payload }) => !userId || payload.userId === userId)
        .map(({ kind, payload }) => WORDING[kind](payload)),

    start: () => snapshots.forEach((snapshot) => snapshot.start()),

    async forgetReceived(tx) {
      for (const snapshot of snapshots) await snapshot.forget(tx);
    },
  };
}
