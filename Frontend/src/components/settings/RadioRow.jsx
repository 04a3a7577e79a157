import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../utils/theme.js';
import { ListRow } from '../common/ListRow.jsx';

/** One of several rows of which only one can be chosen. */
export function RadioRow({ chosen, ...row }) {
  const ring = <View style={[styles.ring, chosen && styles.chosen]} />;
  return <ListRow role="radio" aria-checked={chosen} left={ring} {...row} />;
}

const styles = StyleSheet.create({
  ring: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.quiet,
  },
  chosen: { borderWidth: 7, borderColor: colors.accent },
});
