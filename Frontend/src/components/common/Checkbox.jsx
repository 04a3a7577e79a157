import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../utils/theme.js';
import { Tappable } from './Tappable.jsx';

/**
 * With label and onChange(checked), a control of its own.
 * Without onChange, only the box, for a row that is itself the checkbox (see ListRow's `checked`).
 */
export function Checkbox({ checked, onChange, style, ...rest }) {
  const box = (
    <View style={[styles.centre, styles.box, checked && styles.checked]}>
      {checked ? <Check size={17} color={colors.onAccent} /> : null}
    </View>
  );
  if (!onChange) return box;
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.centre, style]}
      {...rest}
    >
      {box}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 26,
    height: 26,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.quiet,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
