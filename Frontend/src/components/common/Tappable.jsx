import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../utils/theme.js';

/**
 * The base of every control: at least 44 points each way, dimmed when pressed or disabled.
 * label: required, what a screen reader says. role: 'button' unless given.
 * States go in as aria-* props. Never put one control inside another.
 */
export function Tappable({ label, role = 'button', disabled = false, style, ...rest }) {
  if (!label) throw new Error('A control needs a label.');
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
