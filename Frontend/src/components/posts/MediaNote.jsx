import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Button } from '../common/Button.jsx';

/** With no connection a download only waits, and then goes on by itself. */
export const hasFailed = ({ error }) => Boolean(error) && error.kind !== 'offline';

/** Says how far a file has come, or why it has not. */
export function mediaStatus({ error, loading, progress }) {
  if (error) return hasFailed({ error }) ? error.message : 'It will load when you’re back online.';
  return loading && progress > 0 ? `Loading… ${Math.floor(progress * 100)}%` : null;
}

/** Lays a `mediaStatus` over a picture. */
export function MediaNote({ source, onRetry }) {
  const status = mediaStatus(source);
  if (!status) return null;
  return (
    <View style={styles.place}>
      <View style={styles.note}>
        <AppText variant="small" style={styles.words}>
          {status}
        </AppText>
        {hasFailed(source) && onRetry ? (
          <Button small variant="secondary" label="Try again" onPress={onRetry} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: 6,
    paddingHorizontal: 12,
    borderRadius: radius.lg,
    backgroundColor: colors.scrim,
  },
  words: { flexShrink: 1 },
});
