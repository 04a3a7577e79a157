import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { StyleSheet } from 'react-native';
import { nameOf } from '../../utils/names.js';
import { useCancelRequestMutation } from '../../store/slices/people.js';
import { space } from '../../utils/theme.js';
import { shortAgo } from '../../utils/time.js';
import { Card } from '../common/Card.jsx';
import { Chip } from '../common/Chip.jsx';
import { Disc } from '../common/Disc.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { Pending } from '../common/Pending.jsx';
import { PersonRow } from '../common/PersonRow.jsx';
import { PersonMenuButton } from '../profile/PersonMenuButton.jsx';
import { AnswerButtons } from './AnswerButtons.jsx';
import { WithAction } from './WithAction.jsx';

export function IncomingCard({ request, paused }) {
  const navigation = useNavigation();
  const { user } = request;
  return (
    <Card style={styles.card}>
      <PersonRow
        user={user}
        onPress={() => navigation.navigate('Profile', { userId: user.id })}
        right={<PersonMenuButton user={user} variant="ghost" />}
        growth={1.6}
        style={styles.withMenu}
      />
      <AnswerButtons request={request} paused={paused} />
    </Card>
  );
}

export function SentCard({ request: { id, user, createdAt, pending } }) {
  const [cancel] = useCancelRequestMutation();
  const facts = [user?.displayName && `@${user.username}`, !pending && shortAgo(createdAt)];
  const cancelChip = (
    <Chip
      label="Cancel"
      aria-label={`Cancel the request to ${nameOf(user)}`}
      onPress={() => cancel(id)}
    />
  );
  return (
    <Card style={[styles.card, styles.sent]}>
      <Pending pending={pending}>
        <WithAction action={cancelChip}>
          {user ? (
            <PersonRow user={user} detail={facts.filter(Boolean).join(' · ')} />
          ) : (
            <ListRow title="By invite link" left={<Disc icon={Link} />} />
          )}
        </WithAction>
      </Pending>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: 10, marginBottom: 12 },
  sent: { paddingBottom: 10 },
  withMenu: { marginRight: -space.sm },
});
