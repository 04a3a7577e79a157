import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../../utils/theme.js';

/** A coral spinner in the middle of the room it is given. */
export function Spinner({ label = 'Loading' }) {
  return <ActivityIndicator aria-label={label} color={colors.accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.lg },
});
