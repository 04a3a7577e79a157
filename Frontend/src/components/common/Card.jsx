import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../utils/theme.js';
import { Tappable } from './Tappable.jsx';

/**
 * A raised surface with 16 points of padding. accent: the coral left edge. tone: tints it.
 * With onPress and label the whole card is one control, and must then hold no other.
 */
export function Card({ accent = false, tone, style, ...rest }) {
  const Surface = rest.onPress ? Tappable : View;
  const tint = tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].line };
  return <Surface style={[styles.card, tint, accent && styles.accent, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  accent: { borderLeftColor: colors.accent },
});
