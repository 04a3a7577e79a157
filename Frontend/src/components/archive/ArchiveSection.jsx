import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { SectionLabel } from '../common/SectionLabel.jsx';
import { ExportRow } from './ExportRow.jsx';
import { ImportRow } from './ImportRow.jsx';

export function ArchiveSection() {
  return (
    <View style={styles.section}>
      <SectionLabel>Keep a copy, or change phones</SectionLabel>
      <Card style={styles.card}>
        <AppText tone="quiet">
          Private posts are only on this phone, and in no backup. Export them here, then import the
          file on your next phone.
        </AppText>
        <ExportRow />
        <ImportRow />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  card: { gap: space.xs, paddingBottom: space.sm },
});
