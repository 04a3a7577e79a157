import Plus from 'lucide-react-native/icons/plus';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { Header } from '../../components/common/Header.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { PostCard } from '../../components/feed/PostCard.jsx';
import { PostList } from '../../components/posts/PostList.jsx';
import { space } from '../../utils/theme.js';

export function FeedScreen({ navigation }) {
  return (
    <Screen header={<Header large title="Alcove" />}>
      <OfflineBanner style={styles.banner} />
      <PostList
        list="feed"
        gap={space.md}
        renderPost={(post, onScreen) => <PostCard post={post} onScreen={onScreen} />}
        empty={
          <EmptyState
            icon={Sunrise}
            title="Nothing yet — capture something."
            body="Words, a photo, a video or your voice. It stays on this phone unless you share it."
            action={{
              label: 'New post',
              icon: Plus,
              onPress: () => navigation.navigate('Capture'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.md, marginTop: 12, marginBottom: space.xs },
});
