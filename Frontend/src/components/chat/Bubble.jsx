import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Tappable } from '../common/Tappable.jsx';
import { statusOf } from './words.js';

const LOOKS = {
  theirs: { words: 'text', status: 'quiet', fill: colors.raised, line: colors.raised },
  mine: { words: 'onAccent', status: 'onAccent', fill: colors.accent, line: colors.accent },
  refused: { words: 'text', status: 'danger', fill: colors.dangerFill, line: colors.dangerLine },
};

/** One message. day: a divider over it. name: of the other person. onMenu: takes the message. */
export const Bubble = memo(function Bubble({ message, day, name, onMenu }) {
  const { text, mine, state } = message;
  const look = LOOKS[state] ?? LOOKS[mine ? 'mine' : 'theirs'];
  const status = statusOf(message);
  const openMenu = () => onMenu(message);

  return (
    <View style={styles.row}>
      {day ? (
        <AppText role="heading" variant="small" tone="quiet" align="center" style={styles.day}>
          {day}
        </AppText>
      ) : null}
      <Tappable
        label={`${mine ? 'You' : name} said: ${text}, ${status}`}
        accessibilityHint="Shows this message’s options"
        onPress={openMenu}
        onLongPress={openMenu}
        style={[
          styles.bubble,
          mine && styles.mine,
          { backgroundColor: look.fill, borderColor: look.line },
        ]}
      >
        <AppText tone={look.words}>{text}</AppText>
        <AppText variant="tiny" tone={look.status}>
          {state === 'refused' ? `${status} · Tap for options` : status}
        </AppText>
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingBottom: space.sm },
  day: { paddingVertical: space.sm },
  bubble: {
    maxWidth: '80%',
    alignSelf: 'flex-start',
    gap: space.xs,
    paddingHorizontal: 13,
    paddingVertical: 10,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  mine: { alignSelf: 'flex-end' },
});
