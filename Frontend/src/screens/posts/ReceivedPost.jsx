import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scan from 'lucide-react-native/icons/scan';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.jsx';
import { Header } from '../../components/common/Header.jsx';
import { IconButton } from '../../components/common/IconButton.jsx';
import { Notice } from '../../components/common/Notice.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { PostByline } from '../../components/posts/PostByline.jsx';
import { PostStage } from '../../components/posts/PostStage.jsx';
import { PersonMenuButton } from '../../components/profile/PersonMenuButton.jsx';
import { useDevices } from '../../context/DevicesContext.js';
import { useNarrow } from '../../hooks/useCramped.js';
import { useRelation } from '../../hooks/useRelation.js';
import { useScreenshotGuard } from '../../hooks/useScreenshotGuard.js';
import { useSavePostMutation } from '../../store/slices/posts.js';
import { sizes } from '../../utils/theme.js';

function SaveButton({ post }) {
  const [save] = useSavePostMutation();
  const label = post.savePending ? 'Saving…' : 'Saved';
  const look = post.saved
    ? {
        label,
        icon: BookmarkCheck,
        variant: 'secondary',
        accessibilityHint: 'Removes it from Saved',
      }
    : { label: 'Save', icon: Bookmark };
  return (
    <Button
      {...look}
      onPress={() => save({ postId: post.id, saved: !post.saved })}
      style={styles.action}
    />
  );
}

/** Post Detail for anyone but the owner. */
export function ReceivedPost({ post }) {
  const navigation = useNavigation();
  const { screenshots } = useDevices();
  const { friend } = useRelation(post.owner.id);
  const { id: userId, displayName } = post.owner;
  useScreenshotGuard([post]);

  const narrow = useNarrow();
  const message = {
    label: 'Message',
    icon: MessageCircle,
    onPress: () => navigation.navigate('Chat', { userId }),
  };
  const footer = (
    <>
      <SaveButton post={post} />
      {friend && narrow && <IconButton size={sizes.button} {...message} />}
      {friend && !narrow && <Button variant="secondary" {...message} style={styles.action} />}
    </>
  );

  return (
    <Screen
      scroll
      header={
        <Header back title="Post" right={<PersonMenuButton user={post.owner} postId={post.id} />} />
      }
      footer={footer}
      contentStyle={styles.content}
      footerStyle={styles.actions}
    >
      <OfflineBanner />
      <PostByline
        post={post}
        fullDate
        chevron
        lines={6}
        label={`Profile of ${displayName}`}
        onPress={() => navigation.navigate('Profile', { userId })}
      />
      <PostStage post={post} />
      <Notice
        tone="quiet"
        icon={Scan}
        text={
          screenshots.canDetect
            ? `${displayName} is told if you take a screenshot.`
            : 'Screenshots are off while other people’s posts show.'
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '46%' },
});
