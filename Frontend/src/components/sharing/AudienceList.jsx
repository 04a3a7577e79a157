import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { grouped } from '@alcove/common/numbers.js';
import { useNow } from '../../hooks/useNow.js';
import { nameFilter } from '../../utils/names.js';
import { space, TIGHT_GROWTH } from '../../utils/theme.js';
import { shortAgo } from '../../utils/time.js';
import { AppText } from '../common/AppText.jsx';
import { cardSlice } from '../common/cardSlice.js';
import { IconButton } from '../common/IconButton.jsx';
import { List } from '../common/List.jsx';
import { PersonRow } from '../common/PersonRow.jsx';
import { SectionLabel } from '../common/SectionLabel.jsx';
import { FilterInput } from '../common/FilterInput.jsx';
import { LINKED_DETAIL, LinkToggle } from './LinkToggle.jsx';
import { MANY_PEOPLE, useNotableFirst } from './useNotableFirst.js';

function detailOf({ removing, pending, screenshotAt, extendToFriends }, now) {
  if (removing) return { detail: 'Removing…' };
  if (pending) return { detail: 'Waiting to send' };
  if (screenshotAt) {
    return { detail: `Took a screenshot · ${shortAgo(screenshotAt, now)}`, detailTone: 'caution' };
  }
  return extendToFriends && LINKED_DETAIL;
}

/** Rows are drawn one by one, so each carries its share of the card around them. */
function Row({ row: { person, first, last, heading, editable }, now, actions }) {
  const { user } = person;
  const controls = editable && actions && !person.removing && (
    <>
      <LinkToggle
        user={user}
        linked={person.extendToFriends}
        onPress={() => actions.switchLink(person)}
      />
      <IconButton
        icon={X}
        label={`Stop sharing with ${user.displayName}`}
        onPress={() => actions.unshare(person)}
      />
    </>
  );
  return (
    <>
      {first && heading ? <SectionLabel style={styles.heading}>{heading}</SectionLabel> : null}
      <PersonRow
        user={user}
        {...detailOf(person, now)}
        growth={TIGHT_GROWTH}
        right={controls}
        style={[cardSlice(first, last), styles.row]}
      />
    </>
  );
}

const asCard = (people, card) =>
  people.map((person, at) => ({
    person,
    first: at === 0,
    last: at === people.length - 1,
    ...card,
  }));

/** Who can see one's own post and who took a screenshot, under a `header`, and over a `note`. */
export function AudienceList({ audience, actions, header, note }) {
  const now = useNow();
  const [typed, setTyped] = useState('');
  const { otherScreenshots } = audience;
  const recipients = useNotableFirst(audience.recipients, (person) => person.extendToFriends);
  const many = recipients.length >= MANY_PEOPLE;

  const rows = useMemo(() => {
    const matches = nameFilter(typed);
    const found = ({ user }) => matches(user?.displayName, user?.username);
    const others = otherScreenshots.map(({ user, at }) => ({ user, screenshotAt: at }));
    return [
      ...asCard(recipients.filter(found), { editable: true }),
      ...asCard(others.filter(found), { heading: 'Other screenshots' }),
    ];
  }, [typed, recipients, otherScreenshots]);

  return (
    <List
      data={rows}
      keyExtractor={({ person }) => person.user?.id ?? person.screenshotAt}
      renderItem={({ item }) => <Row row={item} now={now} actions={actions} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {/* The post makes way, so that the matches show above the keyboard. */}
          {typed ? null : header}
          <SectionLabel>Who can see it{many && ` · ${grouped(recipients.length)}`}</SectionLabel>
          {many || typed ? (
            <FilterInput label="Find someone" value={typed} onChangeText={setTyped} />
          ) : null}
          {note}
        </View>
      }
      ListEmptyComponent={typed ? <AppText tone="quiet">No one here has that name.</AppText> : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md },
  header: { gap: 12, paddingBottom: 12 },
  heading: { paddingTop: space.md, paddingBottom: 12 },
  row: { paddingRight: 12 },
});
