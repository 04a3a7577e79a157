import { areaSlice } from '../areaSlice.js';

export const {
  useGroupsQuery,
  useWaitingGroupChangesQuery,
  useCreateGroupMutation,
  useUpdateGroupMutation,
  useDeleteGroupMutation,
} = areaSlice(({ live, action }) => ({
  groups: live(['groups', 'people'], ({ groups }) => groups.list()),
  waitingGroupChanges: live(['groups'], ({ groups }) => groups.describeWaiting()),
  createGroup: action(({ groups }, group) => groups.create(group)),
  updateGroup: action(({ groups }, edit) => groups.update(edit)),
  deleteGroup: action(({ groups }, id) => groups.remove(id)),
}));
