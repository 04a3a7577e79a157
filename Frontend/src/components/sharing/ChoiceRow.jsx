import Check from 'lucide-react-native/icons/check';
import UserGroup from 'lucide-react-native/icons/user-group';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, sizes, TIGHT_GROWTH } from '../../utils/theme.js';
import { Checkbox } from '../common/Checkbox.jsx';
import { Disc } from '../common/Disc.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { PersonRow } from '../common/PersonRow.jsx';
import { useSingleTap } from '../common/useSingleTap.js';
import { LINKED_DETAIL, LinkToggle } from './LinkToggle.jsx';
import { friendCount } from './words.js';

export function GroupChoice({ group, ticked, audience, onToggle }) {
  const size = group.memberIds.length;
  const included = ticked ? group.memberIds.filter((id) => audience.has(id)).length : size;
  return (
    <ListRow
      left={<Disc icon={UserGroup} />}
      title={group.name}
      detail={included < size ? `${included} of ${friendCount(size)}` : friendCount(size)}
      lines={2}
      growth={TIGHT_GROWTH}
      checked={ticked}
      disabled={size === 0 && !ticked}
      onPress={onToggle}
    />
  );
}

/** `member` is this friend's place in the audience, if they have one. */
export function FriendChoice({ user, member, onToggle, onToggleLink }) {
  const tapBox = useSingleTap(onToggle, true);
  const link = member && <LinkToggle user={user} linked={member.linked} onPress={onToggleLink} />;
  const detail = member?.linked && LINKED_DETAIL;
  if (member?.already) {
    const settled = (
      <>
        {link}
        <View style={styles.box}>
          <Check size={18} color={colors.quiet} />
        </View>
      </>
    );
    return <PersonRow user={user} {...detail} growth={TIGHT_GROWTH} right={settled} />;
  }

  // The row is the checkbox. Its box is drawn past the link, so it is a second target for a finger.
  return (
    <PersonRow
      user={user}
      {...detail}
      growth={TIGHT_GROWTH}
      role="checkbox"
      aria-checked={Boolean(member)}
      onPress={onToggle}
      right={
        <>
          {link}
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={tapBox}
            style={styles.box}
          >
            <Checkbox checked={Boolean(member)} />
          </Pressable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: sizes.target,
    height: sizes.target,
    marginRight: -9,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
