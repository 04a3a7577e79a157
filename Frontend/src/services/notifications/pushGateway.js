/**
 * The way to the phone's alerts. The app holds no implementation: an entry point may hand one to
 * `App` as `push`. docs/notifications.md says what it must do.
 *
 * @typedef {object} PushGateway
 * @property {(source: NotificationSource) => Promise<void>} register
 *   Starts raising one account's notifications, until `source.signal` aborts.
 * @property {(listener: (notification: Notification) => void) => () => void} onNotification
 *   Calls back with each notification that the member taps. Returns the function that stops it.
 *
 * @typedef {object} NotificationSource
 * @property {string} accountId
 * @property {AbortSignal} signal Aborts when the account closes.
 * @property {import('axios').AxiosInstance} api The server, called as this member.
 * @property {(listener: (notification: Notification) => void) => void} onArrival
 *   Calls back with each notification that comes while the app is open and connected.
 * @property {(refresh: () => Promise<void>) => void} onStale
 *   Runs `refresh` now, and whenever notifications may have been missed or withdrawn.
 *   One that fails for want of a connection is run again.
 *
 * @typedef {object} Notification
 * @property {string} id
 * @property {'request'|'accept'|'share'|'message'|'screenshot'} kind
 * @property {object} actor The User who caused it.
 * @property {string|null} postId
 * @property {string|null} threadId
 * @property {string} at
 */

/** @type {PushGateway} What the app runs on when it is handed no gateway: nothing is raised. */
export const NO_GATEWAY = {
  register: async () => {},
  onNotification: () => () => {},
};
