import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Scan from 'lucide-react-native/icons/scan';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../utils/theme.js';
import { Avatar } from '../common/Avatar.jsx';
import { Tag } from '../common/Tag.jsx';
import { Tappable } from '../common/Tappable.jsx';
import { describeItem, describePost } from './postFacts.js';
import { ItemPreview } from './ItemPreview.jsx';
import { STATE_TAGS, StateTag } from './StateTag.jsx';
import { Unreadable } from './Unreadable.jsx';

export const PostTile = memo(function PostTile({ post, withOwner }) {
  const navigation = useNavigation();
  const [cover] = post.items;
  const facts = [describePost(post), STATE_TAGS[post.state]?.label, cover && describeItem(cover)];

  return (
    <Tappable
      label={facts.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      style={styles.tile}
    >
      {cover ? <ItemPreview postId={post.id} item={cover} size="tile" /> : <Unreadable brief />}
      <View style={[styles.corner, styles.top]}>
        {withOwner && !post.mine && <Avatar user={post.owner} size={28} />}
        {post.state !== 'shared' && <StateTag post={post} overlay />}
        {post.screenshotUnseen && <Tag overlay tone="caution" icon={Scan} label="Screenshot" />}
      </View>
      {post.items.length > 1 && (
        <View style={[styles.corner, styles.bottom]}>
          <Tag overlay tone="text" icon={Layers} label={String(post.items.length)} />
        </View>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  corner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'flex-end',
    gap: space.xs,
  },
  top: { top: space.sm },
  bottom: { bottom: space.sm },
});
