import { randomUUID } from 'node:crypto';
import { LIMITS } from '@alcove/common/limits.js';
import { conflict, notFound } from '../core/errors.js';
import * as groups from '../repositories/groups.js';
import * as users from '../repositories/users.js';

export default function createGroups({ db, events }) {
  async function beginEdit(tx, ownerId) {
    await users.lock(tx, [ownerId]);
    events.hint(tx, [ownerId], ['people']);
  }

  /** Anyone who is not a friend is left out: a queued edit may be older than an unfriend. */
  async function withMembers(tx, ownerId, id, memberIds) {
    if (memberIds) await groups.replaceMembers(tx, ownerId, id, memberIds);
    return groups.find(tx, ownerId, id);
  }

  return {
    list: (ownerId) => groups.list(db, ownerId),

    /** The answer to a repeated write: the group as it is now, or with no one in it once it is gone. */
    describe: async (tx, ownerId, { id, name }) =>
      (await groups.find(tx, ownerId, id)) ?? { id, name, memberIds: [] },

    async create(tx, ownerId, { id = randomUUID(), name, memberIds }) {
      await beginEdit(tx, ownerId);
      if (!(await groups.add(tx, ownerId, id, name))) {
        throw conflict('id_taken', 'That group already exists.');
      }
      if ((await groups.count(tx, ownerId)) > LIMITS.groupsPerMember) {
        throw conflict('too_many_groups', `You can have up to ${LIMITS.groupsPerMember} groups.`);
      }
      return withMembers(tx, ownerId, id, memberIds);
    },

    async update(tx, ownerId, id, { name, memberIds }) {
      await beginEdit(tx, ownerId);
      if (!(await groups.rename(tx, ownerId, id, name))) throw notFound('group');
      return withMembers(tx, ownerId, id, memberIds);
    },

    async remove(tx, ownerId, id) {
      await beginEdit(tx, ownerId);
      if (!(await groups.remove(tx, ownerId, id))) throw notFound('group');
    },
  };
}
