import { LIMITS } from '@alcove/common/limits.js';
import EventEmitter from 'eventemitter3';

async function fetchAll(api, cursor) {
  const params = { cursor, limit: LIMITS.pageMax };
  const { notifications, next } = await api.get('/notifications', { params });
  return next ? [...notifications, ...(await fetchAll(api, next))] : notifications;
}

/**
 * A PushGateway with no push service. It raises what the socket brings, and follows the server's
 * list for what was missed or withdrawn. `tray` is the side that AlertTray draws.
 */
export function createLocalGateway({ settings }) {
  const events = new EventEmitter();
  let entries = [];
  let seenIds = new Set();
  let seenKey;

  const listenTo = (event) => (listener) => {
    events.on(event, listener);
    return () => void events.off(event, listener);
  };

  function show(notifications) {
    const byId = new Map(notifications.map((each) => [each.id, each]));
    entries = [...byId.values()].map((each) => ({ ...each, isNew: !seenIds.has(each.id) }));
    events.emit('change');
  }

  return {
    async register({ accountId, api, signal, onArrival, onStale }) {
      let sinceAsking = [];
      signal.addEventListener('abort', () => show([]));
      seenKey = `seenNotifications.${accountId}`;
      seenIds = new Set(JSON.parse((await settings.get(seenKey)) ?? '[]'));

      onArrival((notification) => {
        sinceAsking.unshift(notification);
        show([notification, ...entries]);
      });
      onStale(async () => {
        sinceAsking = [];
        const listed = await fetchAll(api);
        show([...sinceAsking, ...listed]);
      });
    },

    onNotification: listenTo('tap'),

    tray: {
      subscribe: listenTo('change'),
      /** Newest first, each with `isNew`. */
      entries: () => entries,
      tap: (notification) => events.emit('tap', notification),

      markSeen() {
        seenIds = new Set(entries.map(({ id }) => id));
        show(entries);
        return settings.set(seenKey, JSON.stringify([...seenIds]));
      },
    },
  };
}
