import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Disc } from '../common/Disc.jsx';

/** Short statements to read, each `{icon, title, body}`. */
export function Facts({ facts }) {
  return (
    <View style={styles.facts}>
      {facts.map(({ icon, title, body }) => (
        <View key={title} style={styles.fact}>
          <Disc icon={icon} />
          <View style={styles.words}>
            <AppText role="heading" variant="strong">
              {title}
            </AppText>
            <AppText tone="quiet">{body}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.lg, paddingVertical: space.sm },
  fact: { flexDirection: 'row', gap: 12 },
  words: { flex: 1, gap: 2 },
});
