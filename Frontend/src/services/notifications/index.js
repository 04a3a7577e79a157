import { EVENTS, HINT_TOPICS } from '@alcove/common/names.js';
import { coalesce } from '../coalesce.js';
import { NO_GATEWAY } from './pushGateway.js';

/** Joins the account to a PushGateway. The server stores notifications and decides who gets them. */
export function createNotifications(account) {
  const { id: accountId, api, signal, connection, sync } = account;
  let isRegistered = false;

  // A notification of one kind or another can end with a change to any topic.
  function onStale(refresh) {
    const shared = coalesce(refresh);
    for (const topic of HINT_TOPICS) sync.on(topic, shared);
    if (sync.begun) account.background(sync.run('chats'));
  }

  const onArrival = (listener) => void connection.on(EVENTS.notificationNew, listener);

  return {
    /** Calls `onTap` with each notification tapped, and returns the function that stops that. */
    follow(onTap, gateway = NO_GATEWAY) {
      const stop = gateway.onNotification(onTap);
      if (!isRegistered) {
        isRegistered = true;
        account.background(gateway.register({ accountId, api, signal, onArrival, onStale }));
      }
      return stop;
    },
  };
}
