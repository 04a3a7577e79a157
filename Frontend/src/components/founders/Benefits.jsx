import Hash from 'lucide-react-native/icons/hash';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../utils/theme.js';
import { Card } from '../common/Card.jsx';
import { ListRow } from '../common/ListRow.jsx';

const BENEFITS = [
  { Icon: Star, title: 'The Founder badge', detail: 'On your picture, wherever you appear.' },
  {
    Icon: Hash,
    title: 'A number on the Wall',
    detail: 'Every member can see your name and picture there, but not your profile.',
  },
  {
    Icon: ShieldCheck,
    title: 'No ads, for life',
    detail: 'Nobody sees ads on Alcove. Founders have that guaranteed.',
  },
];

export function Benefits() {
  return (
    <Card style={styles.card}>
      {BENEFITS.map(({ Icon, ...words }) => (
        <ListRow key={words.title} left={<Icon size={20} color={colors.founder} />} {...words} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm },
});
