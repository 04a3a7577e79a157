import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { List } from '../common/List.jsx';
import { SectionLabel } from '../common/SectionLabel.jsx';
import { Tappable } from '../common/Tappable.jsx';
import { FriendChoice, GroupChoice } from './ChoiceRow.jsx';
import { toggleFriend, toggleGroup, toggleLink } from './selection.js';

function Heading({ title, action }) {
  return (
    <View style={styles.heading}>
      <SectionLabel>{title}</SectionLabel>
      {action && (
        <Tappable {...action} style={styles.action}>
          <AppText variant="small" tone="accent">
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

/** `sections` are `{title, action?, groups?, users?}`. One with nothing to offer is left out. */
function rowsOf(sections) {
  return sections.flatMap(({ title, action, groups = [], users = [] }) => {
    const rows = [
      ...groups.map((group) => ({ type: 'group', key: group.id, group })),
      ...users.map((user) => ({ type: 'friend', key: user.id, user })),
    ];
    return rows.length > 0 || action
      ? [{ type: 'heading', key: title, title, action }, ...rows]
      : [];
  });
}

/** The Share Sheet's groups and friends. `choice` comes from `useAudienceChoice`. */
export function ChoiceList({ ref, sections, choice, header, emptyText }) {
  const { selection, audience, apply } = choice;

  function renderRow({ item: { type, title, action, group, user } }) {
    if (type === 'heading') return <Heading title={title} action={action} />;
    if (type === 'group') {
      return (
        <GroupChoice
          group={group}
          ticked={selection.groupIds.has(group.id)}
          audience={audience}
          onToggle={() => apply(toggleGroup, group)}
        />
      );
    }
    return (
      <FriendChoice
        user={user}
        member={audience.get(user.id)}
        onToggle={() => apply(toggleFriend, user.id)}
        onToggleLink={() => apply(toggleLink, user.id)}
      />
    );
  }

  return (
    <List
      ref={ref}
      data={rowsOf(sections)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <AppText tone="quiet" align="center" style={styles.empty}>
          {emptyText}
        </AppText>
      }
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.md, marginTop: -space.sm },
  content: { paddingHorizontal: space.md },
  heading: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  action: { justifyContent: 'center' },
  empty: { paddingVertical: space.xl },
});
