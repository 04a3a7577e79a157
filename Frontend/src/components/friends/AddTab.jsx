import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../utils/theme.js';
import { SectionLabel } from '../common/SectionLabel.jsx';
import { FindPerson } from './FindPerson.jsx';
import { InviteCard } from './InviteCard.jsx';

export function AddTab({ header }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {header}
      <FindPerson />
      <SectionLabel style={styles.section}>Your invite link</SectionLabel>
      <InviteCard />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.xxl },
  section: { marginTop: space.md },
});
