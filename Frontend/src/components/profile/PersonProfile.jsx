import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWaitingPeopleChangesQuery } from '../../store/slices/people.js';
import { space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { EmptyState } from '../common/EmptyState.jsx';
import { OfflineBanner } from '../common/OfflineBanner.jsx';
import { SectionLabel } from '../common/SectionLabel.jsx';
import { Tag } from '../common/Tag.jsx';
import { NextStep } from '../friends/NextStep.jsx';
import { WaitingChanges } from '../friends/WaitingChanges.jsx';
import { PostGrid } from '../posts/PostGrid.jsx';
import { ProfileHeading } from './ProfileHeading.jsx';

function standingOf({ block, incoming }) {
  if (block) return 'Neither of you sees the other’s posts, and they can’t find or reach you.';
  if (incoming) return 'They have asked to be your friend.';
  return 'You aren’t friends. Friends can chat, and share posts with each other directly.';
}

/** Another person: who they are, where the two stand, and only what they shared with the viewer. */
export function PersonProfile({ user, relation }) {
  const { data: waiting } = useWaitingPeopleChangesQuery(user.id);
  const { friend, block, mute } = relation;

  const top = (
    <View style={styles.top}>
      <OfflineBanner />
      <WaitingChanges changes={waiting} />
      <ProfileHeading user={user}>
        {mute ? <Tag icon={BellOff} label="Muted" /> : null}
        {block ? <Tag icon={Ban} tone="danger" label="Blocked" /> : null}
      </ProfileHeading>
      <NextStep user={user} />
      {friend ? (
        <SectionLabel style={styles.section}>Shared with me</SectionLabel>
      ) : (
        <AppText variant="small" tone="quiet" align="center" style={styles.standing}>
          {standingOf(relation)}
        </AppText>
      )}
    </View>
  );

  if (!friend) return <ScrollView contentContainerStyle={styles.alone}>{top}</ScrollView>;
  return (
    <PostGrid
      list="sharedWithMe"
      ownerId={user.id}
      header={top}
      empty={
        <EmptyState title="Nothing shared with you" body="Posts they share with you show here." />
      }
    />
  );
}

const styles = StyleSheet.create({
  top: { gap: 14, paddingTop: space.md, paddingBottom: space.xs },
  section: { marginTop: space.sm },
  standing: { paddingHorizontal: space.lg },
  alone: { paddingHorizontal: space.md, paddingBottom: space.xl },
});
