import { StyleSheet } from 'react-native';
import { Chip } from '../../components/common/Chip.jsx';
import { ChipTabs } from '../../components/common/ChipTabs.jsx';
import { Header } from '../../components/common/Header.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { QueryState } from '../../components/common/QueryState.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { AddTab } from '../../components/friends/AddTab.jsx';
import { FriendsTab } from '../../components/friends/FriendsTab.jsx';
import { RequestsTab } from '../../components/friends/RequestsTab.jsx';
import { WaitingChanges } from '../../components/friends/WaitingChanges.jsx';
import { usePeopleQuery, useWaitingPeopleChangesQuery } from '../../store/slices/people.js';
import { space } from '../../utils/theme.js';

const PANELS = { friends: FriendsTab, requests: RequestsTab, add: AddTab };

/** The open tab is the route's `tab` param, so that a notification can choose it. */
export function FriendsScreen({ navigation, route }) {
  const tab = route.params?.tab ?? 'friends';
  const query = usePeopleQuery();
  const { data: waiting } = useWaitingPeopleChangesQuery();
  const Panel = PANELS[tab];

  const groups = <Chip label="Groups" onPress={() => navigation.navigate('Groups')} />;
  const notices = (
    <>
      <OfflineBanner />
      <WaitingChanges changes={waiting} />
    </>
  );

  return (
    <Screen header={<Header large title="Friends" right={groups} />}>
      <ChipTabs
        tabs={[
          { key: 'friends', label: 'Friends' },
          { key: 'requests', label: 'Requests', count: query.data?.incoming.length },
          { key: 'add', label: 'Add' },
        ]}
        value={tab}
        onChange={(key) => navigation.setParams({ tab: key })}
        style={styles.tabs}
      />
      <QueryState query={query}>
        {(people) => <Panel people={people} header={notices} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.md, paddingTop: 12, paddingBottom: 2 },
});
