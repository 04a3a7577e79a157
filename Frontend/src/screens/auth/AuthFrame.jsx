import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/common/Screen.jsx';
import { colors, radius, space } from '../../utils/theme.js';

/** What the signed-out screens share: a narrow column over a low coral sun. corner: a way back. */
export function AuthFrame({ corner, children }) {
  return (
    <View style={styles.ground}>
      <View style={styles.sun} />
      <Screen
        scroll
        header={corner ? <View style={styles.corner}>{corner}</View> : null}
        style={styles.clear}
        contentStyle={[styles.content, corner && styles.underCorner]}
      >
        {children}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: colors.ground },
  sun: {
    position: 'absolute',
    top: '74.5%',
    alignSelf: 'center',
    height: '40%',
    aspectRatio: 1,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    opacity: 0.06,
  },
  clear: { backgroundColor: 'transparent' },
  corner: { alignItems: 'flex-start', paddingHorizontal: 14, paddingTop: 9 },
  content: { maxWidth: 440, justifyContent: 'center', padding: space.lg, paddingBottom: space.lg },
  underCorner: { paddingTop: space.sm, paddingBottom: space.xxl },
});
