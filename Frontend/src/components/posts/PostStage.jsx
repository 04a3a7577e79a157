import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Tappable } from '../common/Tappable.jsx';
import { ItemPager } from './ItemPager.jsx';
import { ItemView } from './ItemView.jsx';
import { describeItem, frameRatio, splitItems } from './postFacts.js';
import { Unreadable } from './Unreadable.jsx';
import { VoicePlayer } from './VoicePlayer.jsx';

/** A post's items in Post Detail. They play in place, and a tap opens the viewer. */
export function PostStage({ post }) {
  const navigation = useNavigation();
  const { page } = useRoute().params;
  if (post.unreadable) return <Unreadable />;

  const { id: postId, items } = post;
  const { visuals, clips } = splitItems(items);
  const renderItem = (item, isOpen) => (
    <ItemView postId={postId} item={item} active={isOpen} textOverflow={isOpen ? 'grow' : 'clip'}>
      <Tappable
        label={`View full screen. ${describeItem(item)}`}
        onPress={() => navigation.navigate('Viewer', { postId, index: items.indexOf(item) })}
        style={StyleSheet.absoluteFill}
      />
    </ItemView>
  );

  return (
    <>
      {visuals.length > 0 && (
        <ItemPager
          items={visuals}
          ratio={frameRatio(visuals, 4 / 3)}
          firstIndex={page}
          renderItem={renderItem}
        />
      )}
      {clips.map((item, index) => (
        <VoicePlayer
          key={index}
          postId={postId}
          item={item}
          active
          waveHeight={items.length === 1 ? 72 : undefined}
        />
      ))}
    </>
  );
}
