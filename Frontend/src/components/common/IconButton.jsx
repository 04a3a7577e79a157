import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../utils/theme.js';
import { Tappable } from './Tappable.jsx';

const VARIANTS = {
  secondary: { ink: colors.text, fill: colors.wash },
  primary: { ink: colors.onAccent, fill: colors.accent },
  accent: { ink: colors.accent, fill: colors.accentFill },
  ghost: { ink: colors.quiet, fill: 'transparent' },
  overlay: { ink: colors.text, fill: colors.scrim },
};

/**
 * A round button. icon: a Lucide icon. label: required.
 * variant: secondary, primary, accent (switched on), ghost (no disc) or overlay (on a picture).
 * size: of the disc. color: overrides the icon's. filled: paints the icon solid.
 */
export function IconButton({
  icon: Icon,
  variant = 'secondary',
  size = 40,
  color = VARIANTS[variant].ink,
  filled = false,
  style,
  ...rest
}) {
  const disc = { width: size, height: size, backgroundColor: VARIANTS[variant].fill };
  return (
    <Tappable style={[styles.round, style]} {...rest}>
      <View style={[styles.round, disc]}>
        <Icon size={size / 2} color={color} fill={filled ? color : 'none'} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
