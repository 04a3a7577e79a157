import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';

/** Wraps a row, and shows `label` beneath it while the server has not confirmed its write. */
export function Pending({ pending, label = 'Sending…', style, children }) {
  return (
    <View style={style}>
      {children}
      {pending ? (
        <View style={styles.note}>
          <Clock size={13} color={colors.quiet} />
          <AppText variant="small" tone="quiet" style={styles.words}>
            {label}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: space.xs },
  words: { flexShrink: 1 },
});
