import { LIMITS } from '@alcove/common/limits.js';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDialogs } from '../../context/DialogsContext.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useDeleteGroupMutation } from '../../store/slices/groups.js';
import { usePeopleQuery } from '../../store/slices/people.js';
import { Button } from '../common/Button.jsx';
import { EmptyState } from '../common/EmptyState.jsx';
import { Header } from '../common/Header.jsx';
import { IconButton } from '../common/IconButton.jsx';
import { Input } from '../common/Input.jsx';
import { PersonRow } from '../common/PersonRow.jsx';
import { QueryState } from '../common/QueryState.jsx';
import { Screen } from '../common/Screen.jsx';
import { friendCount } from '../sharing/words.js';
import { FriendList } from './FriendList.jsx';
import { useGroupDraft } from './useGroupDraft.js';

const deleteQuestion = ({ name }) => ({
  title: `Delete ${name}?`,
  body: 'Only the group goes. Its people stay your friends, and keep seeing what you shared with them.',
  action: 'Delete',
  danger: true,
});

/** A group's name and friends. Without `group`, a new one. */
export function GroupForm({ group }) {
  const { confirm } = useDialogs();
  const people = usePeopleQuery();
  const [remove] = useDeleteGroupMutation();
  const { members, tick, ...draft } = useGroupDraft(group);
  const list = useRef(null);
  const finish = useDiscardGuard(draft.edited);

  // The group's own people lead, as it stood on opening: a row must not move when it is ticked.
  const [leading] = useState(members);
  const friends = useMemo(() => {
    const all = people.data?.friends ?? [];
    const leads = ({ user }) => leading.has(user.id);
    return [...all.filter(leads), ...all.filter((friend) => !leads(friend))];
  }, [people.data, leading]);

  async function save() {
    if (await draft.save()) finish();
    else list.current?.scrollToTop({ animated: true });
  }

  async function askToDelete() {
    if (!(await confirm(deleteQuestion(group)))) return;
    finish();
    await remove(group.id);
  }

  const renderItem = useCallback(
    ({ item: { user } }) => {
      const checked = members.has(user.id);
      return <PersonRow user={user} checked={checked} onPress={() => tick(user.id, !checked)} />;
    },
    [members, tick],
  );

  return (
    <Screen
      header={
        <Header
          back
          title={group ? 'Edit group' : 'New group'}
          right={group && <IconButton icon={Trash} label="Delete group" onPress={askToDelete} />}
        />
      }
      footer={
        <Button
          label={group ? 'Save group' : 'Create group'}
          loading={draft.saving}
          onPress={save}
        />
      }
    >
      <QueryState query={people}>
        <FriendList
          ref={list}
          friends={friends}
          title={`${friendCount(members.size)} in this group`}
          renderItem={renderItem}
          header={
            <Input
              label="Group name"
              placeholder="Family"
              value={draft.name}
              limit={LIMITS.groupName}
              error={draft.nameError}
              onChangeText={draft.rename}
              autoFocus={!group}
              enterKeyHint="done"
              style={styles.name}
            />
          }
          empty={
            <EmptyState
              title="No friends to add yet"
              body="You can name the group now and add friends later."
            />
          }
        />
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { marginVertical: 12 },
});
