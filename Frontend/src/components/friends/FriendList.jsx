import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { nameFilter } from '../../utils/names.js';
import { space } from '../../utils/theme.js';
import { EmptyState } from '../common/EmptyState.jsx';
import { FilterInput } from '../common/FilterInput.jsx';
import { SectionLabel } from '../common/SectionLabel.jsx';
import { PeopleList } from './PeopleList.jsx';

/** Friends under a filter. title: the label over both. empty: shown when there are none at all. */
export function FriendList({ friends, title, header, empty, ...list }) {
  const [typed, setTyped] = useState('');
  const filter = useDeferredValue(typed);
  const shown = useMemo(() => {
    if (!filter) return friends;
    const matches = nameFilter(filter);
    return friends.filter(({ user }) => matches(user.displayName, user.username));
  }, [friends, filter]);

  return (
    <PeopleList
      data={shown}
      {...list}
      header={
        <>
          {header}
          {friends.length > 0 ? (
            <>
              <SectionLabel style={styles.title}>{title}</SectionLabel>
              <FilterInput
                label="Filter friends"
                value={typed}
                onChangeText={setTyped}
                style={styles.filter}
              />
            </>
          ) : null}
        </>
      }
      empty={
        friends.length > 0 ? (
          <EmptyState title="No friend by that name" body="Try part of a name or a username." />
        ) : (
          empty
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.sm, marginBottom: -space.xs },
  filter: { marginBottom: space.xs },
});
