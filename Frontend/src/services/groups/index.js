import { LIMITS } from '@alcove/common/limits.js';
import { readGroupName } from '@alcove/common/text.js';
import { AppError, ignoreMissing } from '../errors.js';
import { createSnapshot } from '../people/snapshot.js';
import { CREATE, DELETE, GROUP_EDITS, UPDATE, changeMembers } from './edits.js';

const describeDelete = ({ label }) => `Delete the group ${label}`;

function cleanName(typed) {
  const { value, error } = readGroupName(typed);
  if (error) throw new AppError('bad_input', error);
  return value;
}

/** The member's named sets of friends. */
export function createGroups(account) {
  const { api, db, outbox } = account;
  const topics = ['groups'];
  const snapshot = createSnapshot(account, {
    path: '/groups',
    topics,
    edits: GROUP_EDITS,
    fromReply: (body) => body.groups,
  });

  const define = (kind, describe, send) =>
    outbox.define(kind, {
      topics,
      describe,
      send,
      done: (tx, payload) => snapshot.confirm(tx, kind, payload),
    });

  /** Starts from the server's list, so that a late edit brings back nobody removed on another phone. */
  async function membersAfter(edit) {
    if (!edit.add.length && !edit.remove.length) return undefined;
    const { groups } = await api.get('/groups');
    return changeMembers(groups.find(({ id }) => id === edit.id)?.memberIds ?? [], edit);
  }

  define(
    CREATE,
    ({ name }) => `Create the group ${name}`,
    (group, config) => api.post('/groups', group, config),
  );
  define(
    UPDATE,
    ({ label }) => `Change the group ${label}`,
    async (edit, config) => {
      const change = { name: edit.name, memberIds: await membersAfter(edit) };
      return api.patch(`/groups/${edit.id}`, change, config);
    },
  );
  define(DELETE, describeDelete, ({ id }, config) =>
    api.delete(`/groups/${id}`, config).catch(ignoreMissing),
  );

  const find = async (tx, id) => (await snapshot.read(tx)).find((group) => group.id === id);

  return {
    start: snapshot.start,
    forgetReceived: snapshot.forget,

    /** Oldest first. Someone leaves every group the moment that their unfriend or block is queued. */
    async list() {
      const [groups, friendIds] = await Promise.all([snapshot.read(), account.people.friendIds()]);
      return groups.map(({ id, name, memberIds, pending }) => ({
        id,
        name,
        memberIds: memberIds.filter((memberId) => friendIds.has(memberId)).sort(),
        pending: Boolean(pending),
      }));
    },

    /** Resolves to the new group's id, which later edits can use before the server has seen it. */
    create: ({ name, memberIds = [] }) =>
      db.write(topics, async (tx) => {
        const limit = LIMITS.groupsPerMember;
        if ((await snapshot.read(tx)).length >= limit) {
          throw new AppError('too_many_groups', `You can have up to ${limit} groups.`);
        }
        const id = account.devices.crypto.uuid();
        await outbox.add(tx, CREATE, { id, name: cleanName(name), memberIds });
        return id;
      }),

    /** Changes only what is given: the name, friends to add, friends to remove. */
    update: ({ id, name, add = [], remove = [] }) =>
      db.write(topics, async (tx) => {
        const group = await find(tx, id);
        if (!group) throw new AppError('not_found', 'That group has been deleted.');
        const newName = name === undefined ? undefined : cleanName(name);
        await outbox.add(tx, UPDATE, { id, name: newName, add, remove, label: group.name });
      }),

    remove: (id) =>
      db.write(topics, async (tx) => {
        const group = await find(tx, id);
        if (group) await outbox.add(tx, DELETE, { id, label: group.name });
      }),

    describeWaiting: async () =>
      (await outbox.pending([DELETE])).map(({ payload }) => describeDelete(payload)),
  };
}
