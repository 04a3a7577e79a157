import { areaSlice } from '../areaSlice.js';

export const {
  useInviteLinkQuery,
  useResetInviteMutation,
  useInviteOwnerQuery,
  useForgetInviteMutation,
} = areaSlice(({ live, remote, action }) => ({
  inviteLink: live(['invite'], ({ invites }) => invites.link()),
  resetInvite: action(({ invites }) => invites.reset()),
  inviteOwner: remote(({ invites }, token) => invites.ownerOf(token)),
  forgetInvite: action(async (_account, token, { session: { pendingInvite } }) => {
    if ((await pendingInvite.get()) === token) await pendingInvite.clear();
  }),
}));

/**
 * A thunk that calls back with the token of the invite that is waiting, if any, and of each one
 * that arrives later. It returns the function that stops listening.
 */
export const followInvites =
  (listener) =>
  (_dispatch, _getState, { session: { account, pendingInvite } }) => {
    account.background(pendingInvite.get().then((token) => token && listener(token)));
    return pendingInvite.subscribe(listener);
  };
