export const CREATE = 'group.create';
export const UPDATE = 'group.update';
export const DELETE = 'group.delete';

export function changeMembers(memberIds, { add, remove }) {
  const members = new Set([...memberIds, ...add]);
  for (const id of remove) members.delete(id);
  return [...members];
}

const updated = (group, edit) => ({
  id: group.id,
  name: edit.name ?? group.name,
  memberIds: changeMembers(group.memberIds, edit),
  pending: edit.pending,
});

/** What each write does to the list of groups. */
export const GROUP_EDITS = {
  [CREATE]: (groups, group) =>
    groups.some(({ id }) => id === group.id) ? groups : [...groups, group],
  [UPDATE]: (groups, edit) =>
    groups.map((group) => (group.id === edit.id ? updated(group, edit) : group)),
  [DELETE]: (groups, { id }) => groups.filter((group) => group.id !== id),
};
