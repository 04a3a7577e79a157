import { mutes } from '../repositories/restrictions.js';

export default function createMutes({ db, events, services }) {
  const hintOwnPhones = (tx, memberId) => events.hint(tx, [memberId], ['people', 'posts']);

  return {
    list: (memberId) => mutes.list(db, memberId),

    async add(tx, memberId, otherId) {
      await services.users.lockPair(tx, memberId, otherId, 'mute');
      if (await mutes.add(tx, memberId, otherId)) hintOwnPhones(tx, memberId);
    },

    async remove(tx, memberId, otherId) {
      if (await mutes.remove(tx, memberId, otherId)) hintOwnPhones(tx, memberId);
    },
  };
}
