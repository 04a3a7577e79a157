import { randomUUID } from 'node:crypto';
import { HINT_TOPICS } from '@alcove/common/names.js';
import { conflict, forbidden, notFound, tooFast } from '../core/errors.js';
import { scaledLimit } from '../core/settings.js';
import * as friendships from '../repositories/friendships.js';
import * as notifications from '../repositories/notifications.js';

/** Declined and cancelled requests count alike, so that the limit does not give a decline away. */
const REQUESTS_TO_ONE_PERSON_PER_WEEK = 5;

const alreadyFriends = () => conflict('already_friends', 'You are already friends.');

function listOf({ state, isMine }) {
  if (state === 'accepted') return 'friends';
  return isMine ? 'outgoing' : 'incoming';
}

/** An outgoing request shows so little that one across a block can look the same. */
const asAddressee = ({ id, username, isFounder }) => ({ id, username, isFounder });

function toEntry(row) {
  const user = listOf(row) === 'outgoing' ? asAddressee(row.user) : row.user;
  return { id: row.id, user, createdAt: row.createdAt };
}

export default function createFriendships({ db, settings, events, hooks, services }) {
  async function accept(tx, request) {
    const { id, requesterId, addresseeId } = request;
    await friendships.setState(tx, id, 'accepted');
    await friendships.cancelPendingBetween(tx, requesterId, addresseeId);
    await friendships.addFriends(tx, request);
    await hooks.run('friendshipStarted', tx, requesterId, addresseeId);
    await services.notifications.notify(tx, [requesterId], {
      kind: 'accept',
      actorId: addresseeId,
    });
    events.hint(tx, [requesterId, addresseeId], HINT_TOPICS);
  }

  function hintOfRequest(tx, { requesterId, addresseeId, delivered }) {
    events.hint(tx, delivered ? [requesterId, addresseeId] : [requesterId], ['people']);
  }

  async function close(tx, request, state) {
    await friendships.setState(tx, request.id, state);
    await notifications.removeFrom(tx, request.addresseeId, request.requesterId, ['request']);
    hintOfRequest(tx, request);
  }

  async function open(tx, id, memberId, otherId) {
    const limit = scaledLimit(settings, REQUESTS_TO_ONE_PERSON_PER_WEEK);
    if ((await friendships.countClosedThisWeek(tx, memberId, otherId)) >= limit) {
      throw tooFast(
        'You have asked this person several times. Try again next week.',
        'asked_too_often',
      );
    }
    const request = await friendships.addRequest(tx, id, memberId, otherId);
    if (!request) throw conflict('id_taken', 'That request was already made.');
    if (request.delivered) {
      await services.notifications.notify(tx, [otherId], { kind: 'request', actorId: memberId });
    }
    hintOfRequest(tx, request);
  }

  /** Reads the row twice: first to learn whom to lock, then to see it as it is under the lock. */
  async function lock(tx, memberId, id) {
    const found = await friendships.find(tx, memberId, id);
    if (!found) return null;
    await services.users.lockPair(tx, found.requesterId, found.addresseeId);
    return friendships.find(tx, memberId, id);
  }

  /** Adds the other person, as the member's lists now show them, to `{id, state}`. */
  async function describe(tx, memberId, { id, state }) {
    const row = await friendships.findListed(tx, memberId, id);
    return row ? { ...toEntry(row), state: row.state } : { id, state, user: null };
  }

  return {
    describe,

    /** Whom a request by this invite would go to. */
    inviter: async (token) => asAddressee(await services.invites.ownerOf(db, token)),

    async list(memberId) {
      const lists = { friends: [], incoming: [], outgoing: [] };
      for (const row of await friendships.list(db, memberId)) lists[listOf(row)].push(toEntry(row));
      return lists;
    },

    async request(tx, memberId, { id = randomUUID(), userId, inviteToken }) {
      const otherId = userId ?? (await services.invites.ownerOf(tx, inviteToken)).id;
      await services.users.lockPair(tx, memberId, otherId, 'add');
      const existing = await friendships.openBetween(tx, memberId, otherId);
      if (existing.some(({ state }) => state === 'accepted')) throw alreadyFriends();

      const crossing = existing.find(({ requesterId }) => requesterId === otherId);
      if (crossing) await accept(tx, crossing);
      else if (existing.length) throw conflict('already_requested', 'You already sent a request.');
      else await open(tx, id, memberId, otherId);
      return describe(tx, memberId, crossing ?? { id });
    },

    async answer(tx, memberId, id, state) {
      const request = await lock(tx, memberId, id);
      if (!request) throw notFound('request');
      if (memberId !== (state === 'cancelled' ? request.requesterId : request.addresseeId)) {
        throw forbidden(
          'wrong_side',
          'A request is cancelled by its sender, and answered by the other person.',
        );
      }
      if (request.state === 'pending') {
        await (state === 'accepted' ? accept(tx, request) : close(tx, request, state));
      } else if (request.state === 'accepted') {
        if (state !== 'accepted') throw alreadyFriends();
      } else if (state === 'accepted') {
        throw notFound('request');
      }
      return { id, state };
    },

    async unfriend(tx, memberId, id) {
      const friendship = await lock(tx, memberId, id);
      if (friendship?.state !== 'accepted') throw notFound('friend');
      await services.revocation.separate(tx, friendship.requesterId, friendship.addresseeId);
    },
  };
}
