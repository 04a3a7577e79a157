import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, space, tones } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';
import { Tappable } from './Tappable.jsx';

const TONES = { primary: 'onAccent', secondary: 'text', danger: 'danger', ghost: 'accent' };

/**
 * variant: primary, secondary, danger or ghost (words only). small: 44 high instead of 54.
 * loading: shows a spinner and takes no presses. icon: a Lucide icon.
 * Give `aria-label` where the visible label alone is ambiguous ("Accept Amara").
 */
export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  loading = false,
  disabled = false,
  small = false,
  style,
  ...rest
}) {
  const { ink, fill, line } = tones[TONES[variant]];
  return (
    <Tappable
      label={label}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[
        styles.button,
        variant !== 'ghost' && { backgroundColor: fill, borderColor: line },
        variant === 'primary' && !disabled && styles.glow,
        small && styles.small,
        loading && styles.loading,
        style,
      ]}
      {...rest}
    >
      {loading ? <ActivityIndicator aria-hidden color={ink} /> : null}
      {Icon && !loading ? <Icon size={18} color={ink} /> : null}
      <AppText variant="strong" tone={TONES[variant]} align="center" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  glow: { boxShadow: `0 3px 8px ${colors.accentLine}` },
  small: { minHeight: sizes.target },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
