/** The outbox kinds of everything that one member does about another. */
export const REQUEST = 'friend.request';
export const ACCEPT = 'friend.accept';
export const DECLINE = 'friend.decline';
export const CANCEL = 'friend.cancel';
export const UNFRIEND = 'friend.remove';
export const BLOCK = 'person.block';
export const UNBLOCK = 'person.unblock';
export const MUTE = 'person.mute';
export const UNMUTE = 'person.unmute';

/** How a write is named while it waits, and when it is refused. */
export const WORDING = {
  [REQUEST]: ({ username }) => (username ? `Add @${username}` : 'Add a friend by invite link'),
  [ACCEPT]: ({ name }) => `Accept the request from ${name}`,
  [DECLINE]: ({ name }) => `Decline the request from ${name}`,
  [CANCEL]: ({ name }) => `Cancel the request to ${name}`,
  [UNFRIEND]: ({ name }) => `Unfriend ${name}`,
  [BLOCK]: ({ name }) => `Block ${name}`,
  [UNBLOCK]: ({ name }) => `Unblock ${name}`,
  [MUTE]: ({ name }) => `Mute ${name}`,
  [UNMUTE]: ({ name }) => `Unmute ${name}`,
};
