/**
 * A thunk that calls back with each notification that the member taps.
 * It returns the function that stops listening.
 */
export const followNotifications =
  (onTap) =>
  (_dispatch, _getState, { session: { account }, push }) =>
    account.notifications.follow(onTap, push);
