import Bookmark from 'lucide-react-native/icons/bookmark';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipTabs } from '../../components/common/ChipTabs.jsx';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { Header } from '../../components/common/Header.jsx';
import { IconButton } from '../../components/common/IconButton.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { FounderLinks } from '../../components/founders/FounderLinks.jsx';
import { PostGrid } from '../../components/posts/PostGrid.jsx';
import { ProfileHeading } from '../../components/profile/ProfileHeading.jsx';
import { useOwnProfile } from '../../components/settings/useOwnProfile.js';
import { space } from '../../utils/theme.js';

const TABS = [
  { key: 'mine', label: 'Posts' },
  { key: 'saved', label: 'Saved' },
  { key: 'sharedWithMe', label: 'Shared with me' },
];

const WHEN_EMPTY = {
  mine: {
    icon: Lock,
    title: 'No posts yet',
    body: 'What you capture is kept here, private until you choose otherwise.',
  },
  saved: {
    icon: Bookmark,
    title: 'Nothing saved',
    body: 'Tap the bookmark on a friend’s post to keep it here for as long as they share it.',
  },
  sharedWithMe: {
    icon: Inbox,
    title: 'Nothing shared with you',
    body: 'Posts that friends share with you gather here, the latest share first.',
  },
};

/** back: it was opened from one's own name somewhere, and not as the tab. */
export function OwnProfileScreen({ navigation, back = false }) {
  const { user: me, uri } = useOwnProfile();
  const [list, setList] = useState('mine');
  const gear = (
    <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
  );

  return (
    <Screen header={<Header large={!back} back={back} title="You" right={gear} />}>
      <PostGrid
        list={list}
        header={
          <View style={styles.top}>
            <OfflineBanner />
            <ProfileHeading user={me} uri={uri} />
            <FounderLinks isFounder={me.isFounder} />
            <ChipTabs tabs={TABS} value={list} onChange={setList} />
          </View>
        }
        empty={<EmptyState {...WHEN_EMPTY[list]} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: 10, paddingTop: space.md, paddingBottom: 2 },
});
