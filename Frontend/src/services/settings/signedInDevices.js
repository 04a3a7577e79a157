import { ignoreMissing } from '../errors.js';
import { createSnapshot } from '../people/snapshot.js';

const topics = ['settings'];
const SIGN_OUT = 'device.signOut';

export function createSignedInDevices(account) {
  const { api, outbox } = account;
  const snapshot = createSnapshot(account, {
    path: '/devices',
    topics,
    fromReply: ({ devices }) =>
      devices.map((device) => ({ ...device, name: device.name ?? 'Unnamed device' })),
    edits: {
      // A device stays in the list for as long as it is really signed in.
      [SIGN_OUT]: (devices, { id, pending }) =>
        pending
          ? devices.map((device) => (device.id === id ? { ...device, pending } : device))
          : devices.filter((device) => device.id !== id),
    },
  });

  outbox.define(SIGN_OUT, {
    topics,
    protective: true,
    describe: ({ name }) => `Sign out ${name}`,
    send: ({ id }, config) => api.delete(`/devices/${id}`, config).catch(ignoreMissing),
    done: (tx, payload) => snapshot.confirm(tx, SIGN_OUT, payload),
  });

  return { snapshot, signOut: ({ id, name }) => outbox.enqueue(SIGN_OUT, { id, name }) };
}
