import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';

/** A small pill that states a fact, such as Private. overlay: for use on a picture. */
export function Tag({ label, icon: Icon, tone = 'quiet', overlay = false, style }) {
  return (
    <View style={[styles.tag, overlay && styles.overlay, style]}>
      {Icon ? <Icon size={12} color={tones[tone].ink} /> : null}
      <AppText variant="label" tone={tone} maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.wash,
  },
  overlay: { backgroundColor: colors.card },
  label: { flexShrink: 1 },
});
