import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';

/** A coral count, absent at zero. The control around it puts the number in its own label. */
export function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="label" tone="onAccent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
});
