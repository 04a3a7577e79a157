import UserGroup from 'lucide-react-native/icons/user-group';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { Header } from '../../components/common/Header.jsx';
import { QueryState } from '../../components/common/QueryState.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { GroupForm } from '../../components/friends/GroupForm.jsx';
import { useGroupsQuery } from '../../store/slices/groups.js';

/** Edits the group named by `groupId`, or without one makes a new group. */
export function GroupEditScreen({ route }) {
  const groupId = route.params?.groupId;
  const query = useGroupsQuery();
  const group = query.data?.find(({ id }) => id === groupId);
  if (group || !groupId) return <GroupForm group={group} />;

  return (
    <Screen header={<Header back title="Edit group" />}>
      <QueryState query={query}>
        <EmptyState icon={UserGroup} title="This group has been deleted" />
      </QueryState>
    </Screen>
  );
}
