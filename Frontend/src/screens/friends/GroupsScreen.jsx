import { LIMITS } from '@alcove/common/limits.js';
import Plus from 'lucide-react-native/icons/plus';
import UserGroup from 'lucide-react-native/icons/user-group';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText.jsx';
import { Button } from '../../components/common/Button.jsx';
import { Card } from '../../components/common/Card.jsx';
import { Disc } from '../../components/common/Disc.jsx';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { Header } from '../../components/common/Header.jsx';
import { ListRow } from '../../components/common/ListRow.jsx';
import { Notice } from '../../components/common/Notice.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { Pending } from '../../components/common/Pending.jsx';
import { QueryState } from '../../components/common/QueryState.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { PeopleList } from '../../components/friends/PeopleList.jsx';
import { WaitingChanges } from '../../components/friends/WaitingChanges.jsx';
import { friendCount } from '../../components/sharing/words.js';
import { useGroupsQuery, useWaitingGroupChangesQuery } from '../../store/slices/groups.js';
import { space } from '../../utils/theme.js';

const AT_LIMIT = `You can have up to ${LIMITS.groupsPerMember} groups. Delete one to make another.`;

const alphabetically = (one, other) =>
  one.name.localeCompare(other.name, undefined, { numeric: true });

export function GroupsScreen({ navigation }) {
  const query = useGroupsQuery();
  const { data: waiting } = useWaitingGroupChangesQuery();
  const groups = useMemo(() => [...(query.data ?? [])].sort(alphabetically), [query.data]);
  const atLimit = groups.length >= LIMITS.groupsPerMember;
  const edit = (groupId) => navigation.navigate('GroupEdit', { groupId });

  const renderItem = ({ item: group }) => (
    <Card style={styles.card}>
      <Pending pending={group.pending} label="Saving…">
        <ListRow
          title={group.name}
          detail={friendCount(group.memberIds.length)}
          left={<Disc icon={UserGroup} />}
          chevron
          onPress={() => edit(group.id)}
        />
      </Pending>
    </Card>
  );

  return (
    <Screen
      header={<Header back title="Groups" />}
      footer={atLimit ? null : <Button label="New group" icon={Plus} onPress={() => edit()} />}
    >
      <QueryState query={query}>
        <PeopleList
          data={groups}
          renderItem={renderItem}
          header={
            <>
              <AppText variant="small" tone="quiet" style={styles.note}>
                Only you can see your groups. Changing one never changes who sees a post you have
                already shared.
              </AppText>
              {atLimit ? <Notice tone="info" text={AT_LIMIT} /> : null}
              <OfflineBanner />
              <WaitingChanges changes={waiting} />
            </>
          }
          empty={
            <EmptyState
              icon={UserGroup}
              title="No groups yet"
              body="A group, such as Family, picks several friends at once when you share."
            />
          }
        />
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: 12 },
  card: { marginTop: space.sm, paddingVertical: 10 },
});
