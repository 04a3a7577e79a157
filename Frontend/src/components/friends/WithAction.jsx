import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { space } from '../../utils/theme.js';

const NARROWEST_ROW = 150;

/** A row with a worded `action` at its end, which drops beneath it when large text needs the room. */
export function WithAction({ action, children }) {
  const flexBasis = NARROWEST_ROW * useWindowDimensions().fontScale;
  return (
    <View style={styles.whole}>
      <View style={[styles.row, { flexBasis }]}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
  },
  row: { flexGrow: 1, flexShrink: 1 },
});
