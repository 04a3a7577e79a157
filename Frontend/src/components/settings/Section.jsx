import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../utils/theme.js';
import { Card } from '../common/Card.jsx';
import { SectionLabel } from '../common/SectionLabel.jsx';

/** A card of rows with a hairline between each two, under an optional title. */
export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={[styles.row, index > 0 && styles.ruled]}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  card: { paddingVertical: 0 },
  row: { paddingVertical: 2 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
