import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../utils/theme.js';
import { EmptyState } from '../common/EmptyState.jsx';

/** The large panel that a tool or an item fills, over that tool's row of `controls`. */
export function Stage({ controls, style, children }) {
  return (
    <View style={styles.whole}>
      <View style={[styles.panel, style]}>{children}</View>
      {controls ? <View style={styles.controls}>{controls}</View> : null}
    </View>
  );
}

/** A stage that explains why it is empty. It takes the props of an EmptyState. */
export function StageMessage(props) {
  return (
    <Stage>
      <EmptyState style={styles.message} {...props} />
    </Stage>
  );
}

const styles = StyleSheet.create({
  whole: { flexGrow: 1, gap: space.sm },
  panel: {
    flexGrow: 1,
    minHeight: 170,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  controls: { minHeight: 98, flexDirection: 'row', alignItems: 'center' },
  message: { gap: 12, paddingHorizontal: space.md, paddingVertical: space.md },
});
