import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../utils/theme.js';
import { useSingleTap } from './useSingleTap.js';

const TOGGLES = ['checkbox', 'switch'];

/**
 * The base of every control: at least 44 points each way, dimmed when pressed or disabled.
 * label: required, what a screen reader says. role: 'button' unless given.
 * repeatable: takes a quick second tap, as a toggle does. Any other control ignores it.
 * States go in as aria-* props. Never put one control inside another.
 */
export function Tappable({
  label,
  role = 'button',
  disabled = false,
  repeatable = TOGGLES.includes(role),
  onPress,
  style,
  ...rest
}) {
  const press = useSingleTap(onPress, repeatable);
  if (!label) throw new Error('A control needs a label.');
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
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
