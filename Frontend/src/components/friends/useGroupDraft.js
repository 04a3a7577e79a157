import { readGroupName } from '@alcove/common/text.js';
import { useCallback, useMemo, useState } from 'react';
import { useCreateGroupMutation, useUpdateGroupMutation } from '../../store/slices/groups.js';

const NEW_GROUP = { name: '', memberIds: [] };

/**
 * The unsaved edits to a group. Only what was touched is held, so a change that arrives from
 * another phone meanwhile shows through and is not saved over.
 */
export function useGroupDraft(group = NEW_GROUP) {
  const [create, creating] = useCreateGroupMutation();
  const [update, updating] = useUpdateGroupMutation();
  const [typed, setTyped] = useState(null);
  const [nameError, setNameError] = useState(null);
  const [ticks, setTicks] = useState({});

  const { add, remove, members } = useMemo(() => {
    const before = new Set(group.memberIds);
    const changed = Object.keys(ticks).filter((id) => ticks[id] !== before.has(id));
    return {
      add: changed.filter((id) => ticks[id]),
      remove: changed.filter((id) => !ticks[id]),
      members: new Set([...before, ...changed].filter((id) => ticks[id] ?? true)),
    };
  }, [group.memberIds, ticks]);

  const name = typed ?? group.name;
  const renamed = name.trim() !== group.name;
  const edited = renamed || add.length + remove.length > 0;

  return {
    name,
    nameError,
    members,
    edited,
    saving: [creating, updating].some(({ isLoading, isSuccess }) => isLoading || isSuccess),
    tick: useCallback((id, checked) => setTicks((all) => ({ ...all, [id]: checked })), []),

    rename(text) {
      setTyped(text);
      setNameError(null);
    },

    /** Resolves to whether nothing is left unsaved. */
    async save() {
      const { error = null } = readGroupName(name);
      setNameError(error);
      if (error || !edited) return !error;
      const result = await (group.id
        ? update({ id: group.id, name: renamed ? name : undefined, add, remove })
        : create({ name, memberIds: add }));
      return !result.error;
    },
  };
}
