import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useNarrow } from '../../hooks/useCramped.js';
import { colors, motion, radius, space } from '../../utils/theme.js';
import { ListRow } from '../common/ListRow.jsx';
import { Tappable } from '../common/Tappable.jsx';

const TRAVEL = 18;

/** A ListRow that is one switch from edge to edge. */
export function SwitchRow({ on, onChange, icon, ...row }) {
  const narrow = useNarrow();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? TRAVEL : 0, { duration: motion.quick }) }],
  }));
  const track = (
    <View style={[styles.track, on && styles.trackOn]}>
      <Animated.View style={[styles.knob, on && styles.knobOn, slide]} />
    </View>
  );

  return (
    <Tappable
      role="switch"
      label={row.title}
      accessibilityHint={row.detail}
      aria-checked={on}
      onPress={() => onChange(!on)}
    >
      <ListRow {...row} icon={narrow ? null : icon} right={track} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 28 + TRAVEL,
    marginLeft: space.sm,
    padding: 3,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.quiet,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  knob: { width: 20, height: 20, borderRadius: radius.full, backgroundColor: colors.quiet },
  knobOn: { backgroundColor: colors.onAccent },
});
