import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Scan from 'lucide-react-native/icons/scan';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSavePostMutation } from '../../store/slices/posts.js';
import { colors, space } from '../../utils/theme.js';
import { Card } from '../common/Card.jsx';
import { IconButton } from '../common/IconButton.jsx';
import { Notice } from '../common/Notice.jsx';
import { PostByline } from '../posts/PostByline.jsx';
import { describePost } from '../posts/postFacts.js';
import { SendStatus } from '../posts/SendStatus.jsx';
import { StateTag } from '../posts/StateTag.jsx';
import { Unreadable } from '../posts/Unreadable.jsx';
import { CardItems } from './CardItems.jsx';

/** The bookmark fills once the server has the save. Until then it is only outlined in coral. */
function SaveToggle({ post }) {
  const [save] = useSavePostMutation();
  return (
    <IconButton
      variant="ghost"
      icon={Bookmark}
      label={post.saved ? 'Remove from Saved' : 'Save post'}
      color={post.saved ? colors.accent : colors.quiet}
      filled={post.saved && !post.savePending}
      onPress={() => save({ postId: post.id, saved: !post.saved })}
      style={styles.save}
    />
  );
}

export const PostCard = memo(function PostCard({ post, onScreen }) {
  const navigation = useNavigation();
  const openAt = (page) => navigation.navigate('PostDetail', { postId: post.id, page });
  const open = () => openAt(0);

  return (
    <Card role="article" aria-label={describePost(post)} accent={post.mine} style={styles.card}>
      <PostByline
        post={post}
        label={post.mine ? 'Open your post' : `Open post by ${post.owner.displayName}`}
        onPress={open}
        right={post.mine ? <StateTag post={post} style={styles.tag} /> : <SaveToggle post={post} />}
        style={styles.byline}
      />
      {post.unreadable ? (
        <Unreadable />
      ) : (
        <CardItems post={post} onScreen={onScreen} onOpen={openAt} />
      )}
      <SendStatus post={post} />
      {post.screenshotUnseen && (
        <Notice tone="caution" icon={Scan} text="Someone took a screenshot." onPress={open} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 12, paddingTop: 9 },
  byline: { marginBottom: -7 },
  tag: { maxWidth: '55%' },
  save: { marginRight: -space.sm - space.xs },
});
