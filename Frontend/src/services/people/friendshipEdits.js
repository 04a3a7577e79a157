/**
 * What each write does to the list of ties. A tie is a friendship or an open request:
 * `{id, list: 'friends' | 'incoming' | 'outgoing', userId, createdAt}`. A queued request by
 * username or invite link has no `userId` until the server has said whom it reached.
 */
import { ACCEPT, BLOCK, CANCEL, DECLINE, REQUEST, UNFRIEND } from './kinds.js';

const withoutTie = (ties, { id }) => ties.filter((tie) => tie.id !== id);
const withoutPerson = (ties, { userId }) => ties.filter((tie) => tie.userId !== userId);
const withoutFriend = (ties, { userId }) =>
  ties.filter((tie) => tie.userId !== userId || tie.list !== 'friends');

function withRequest(ties, request) {
  const tie = { list: 'outgoing', ...request };
  if (tie.list === 'friends') return [tie, ...withoutPerson(ties, tie)];
  const arrived = ties.some(
    ({ id, userId, list }) => id === tie.id || (userId === tie.userId && list === 'friends'),
  );
  return arrived ? ties : [tie, ...ties];
}

function withAccepted(ties, { id, pending }) {
  const tie = ties.find((each) => each.id === id);
  return tie ? [{ ...tie, list: 'friends', pending }, ...withoutPerson(ties, tie)] : ties;
}

export const FRIENDSHIP_EDITS = {
  [REQUEST]: withRequest,
  [ACCEPT]: withAccepted,
  [DECLINE]: withoutTie,
  [CANCEL]: withoutTie,
  [UNFRIEND]: withoutFriend,
  [BLOCK]: withoutPerson,
};
