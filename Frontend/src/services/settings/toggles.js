import { NOTIFICATION_KINDS } from '@alcove/common/names.js';
import { createSnapshot } from '../people/snapshot.js';

const path = '/notification-settings';
const topics = ['settings'];
const SWITCH = 'notifications.switch';

/** Which kinds of notification are on, as `[{kind, on, pending?}]`. */
export function createToggles(account) {
  const { api, outbox } = account;
  const snapshot = createSnapshot(account, {
    path,
    topics,
    fromReply: (body) => NOTIFICATION_KINDS.map((kind) => ({ kind, on: body[kind] })),
    edits: {
      [SWITCH]: (toggles, switched) =>
        toggles.map((toggle) => (toggle.kind === switched.kind ? switched : toggle)),
    },
  });

  outbox.define(SWITCH, {
    topics,
    describe: () => 'Change a notification setting',
    // One kind at a time, so that a queued switch never undoes another phone's.
    send: ({ kind, on }, config) => api.patch(path, { [kind]: on }, config),
    done: (tx, payload) => snapshot.confirm(tx, SWITCH, payload),
  });

  return { snapshot, set: ({ kind, on }) => outbox.enqueue(SWITCH, { kind, on }) };
}
