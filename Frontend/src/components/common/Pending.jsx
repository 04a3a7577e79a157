import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { space, tones } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';
import { Chip } from './Chip.jsx';

/**
 * Wraps a row whose write the server has not confirmed, and says so beneath it.
 * pending: shows `label`. error: a sentence shown instead, with Retry if onRetry is given.
 */
export function Pending({ pending, label = 'Sending…', error, onRetry, style, children }) {
  const tone = error ? 'danger' : 'quiet';
  const Icon = error ? CircleAlert : Clock;
  return (
    <View style={style}>
      {children}
      {pending || error ? (
        <View style={styles.note}>
          <Icon size={13} color={tones[tone].ink} />
          <AppText variant="small" tone={tone} style={styles.words}>
            {error || label}
          </AppText>
          {error && onRetry ? <Chip label="Retry" onPress={onRetry} /> : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: space.xs },
  words: { flexShrink: 1 },
});
