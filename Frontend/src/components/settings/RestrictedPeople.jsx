import { StyleSheet } from 'react-native';
import { usePersonActions } from '../../hooks/usePersonActions.js';
import { useWaitingPeopleChangesQuery } from '../../store/slices/people.js';
import { nameOf } from '../../utils/names.js';
import { space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { Chip } from '../common/Chip.jsx';
import { EmptyState } from '../common/EmptyState.jsx';
import { Header } from '../common/Header.jsx';
import { OfflineBanner } from '../common/OfflineBanner.jsx';
import { Pending } from '../common/Pending.jsx';
import { PersonRow } from '../common/PersonRow.jsx';
import { QueryState } from '../common/QueryState.jsx';
import { Screen } from '../common/Screen.jsx';
import { PeopleList } from '../friends/PeopleList.jsx';
import { WaitingChanges } from '../friends/WaitingChanges.jsx';
import { WithAction } from '../friends/WithAction.jsx';

const idOf = ({ user }) => user.id;

/** The screen of blocked or of muted people. undo: `{label, action}`, one of `usePersonActions`. */
export function RestrictedPeople({ title, query, explanation, empty, undo }) {
  const { data: waiting } = useWaitingPeopleChangesQuery();
  return (
    <Screen header={<Header back title={title} />}>
      <QueryState query={query}>
        {(entries) => (
          <PeopleList
            data={entries}
            keyExtractor={idOf}
            renderItem={({ item }) => <Entry {...item} undo={undo} />}
            ListHeaderComponentStyle={styles.header}
            header={
              <>
                <OfflineBanner />
                <WaitingChanges changes={waiting} />
                {entries.length ? <AppText tone="quiet">{explanation}</AppText> : null}
              </>
            }
            empty={<EmptyState {...empty} body={explanation} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function Entry({ user, pending, undo: { label, action } }) {
  const lift = usePersonActions(user)[action];
  const button = <Chip label={label} aria-label={`${label} ${nameOf(user)}`} onPress={lift} />;
  return (
    <Card style={styles.entry}>
      <Pending pending={pending}>
        <WithAction action={button}>
          <PersonRow user={user} />
        </WithAction>
      </Pending>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 12 },
  entry: { marginBottom: space.sm, paddingVertical: space.sm },
});
