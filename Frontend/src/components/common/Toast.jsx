import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radius, sizes, space, tones } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';

const ICONS = { info: Info, good: CircleCheck, caution: CircleAlert, danger: CircleAlert };
const UNDER_HEADER = 70;

/** The one toast. It lets touches through, so it is never in the way. */
export function Toast({ toast: { text, tone } }) {
  const insets = useSafeAreaInsets();
  const Icon = ICONS[tone];

  return (
    <View style={[styles.lane, { top: insets.top + UNDER_HEADER }]}>
      <Animated.View role="status" entering={FadeIn.duration(motion.quick)} style={styles.toast}>
        <Icon size={20} color={tones[tone].ink} style={styles.icon} />
        <AppText sentence style={styles.words}>
          {text}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: sizes.column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  icon: { flexShrink: 0 },
  words: { flexShrink: 1 },
});
