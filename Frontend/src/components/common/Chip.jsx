import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';
import { Tappable } from './Tappable.jsx';

/**
 * A pill to tap: a filter, or a light action such as Cancel.
 * selected: tinted coral. solid: filled coral, for a header's main action. icon: a Lucide icon.
 */
export function Chip({ label, icon: Icon, selected = false, solid = false, style, ...rest }) {
  const tone = (solid && 'onAccent') || (selected && 'accent') || 'quiet';
  const { ink, fill, line } = tones[tone];
  return (
    <Tappable label={label} style={[styles.target, style]} {...rest}>
      <View style={[styles.pill, tone !== 'quiet' && { backgroundColor: fill, borderColor: line }]}>
        {Icon ? <Icon size={15} color={ink} /> : null}
        <AppText
          variant={solid ? 'strong' : 'small'}
          tone={tone}
          maxFontSizeMultiplier={1.6}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radius.full },
  pill: {
    minHeight: 37,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.line,
  },
  label: { flexShrink: 1 },
});
