import { createSnapshot } from '../people/snapshot.js';

const path = '/users/me/address';
const topics = ['settings'];
const CHANGE = 'address.change';

/** The `{email}` or `{phone}` that signs in. A change never queues, because its code expires. */
export function createAddress(account) {
  const { api, db, sync } = account;
  const snapshot = createSnapshot(account, {
    path,
    topics,
    fromReply: (address) => address,
    edits: { [CHANGE]: (_old, address) => address },
  });

  return {
    snapshot,
    requestCode: (address) => api.post(`${path}/code`, address),

    async change(addressAndCode) {
      const address = await api.put(path, addressAndCode);
      sync.outdate(topics);
      await db.write(topics, (tx) => snapshot.confirm(tx, CHANGE, address));
    },
  };
}
