import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../utils/theme.js';

/** Only the box, for a row that is itself the checkbox (see ListRow's `checked`). */
export function Checkbox({ checked }) {
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked ? <Check size={17} color={colors.onAccent} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.quiet,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
