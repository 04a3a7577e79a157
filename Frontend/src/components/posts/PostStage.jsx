import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Tappable } from '../common/Tappable.jsx';
import { ItemPager } from './ItemPager.jsx';
import { ItemView } from './ItemView.jsx';
import { describeItem, frameRatio } from './postFacts.js';
import { Unreadable } from './Unreadable.jsx';

/** A post's items in Post Detail. They play in place, and a tap opens the viewer. */
export function PostStage({ post }) {
  const navigation = useNavigation();
  if (post.unreadable) return <Unreadable />;
  return (
    <ItemPager
      key={post.id}
      items={post.items}
      ratio={frameRatio(post.items, 4 / 3)}
      renderItem={(item, index, isOpen) => (
        <ItemView
          postId={post.id}
          item={item}
          active={isOpen}
          fit="cover"
          textOverflow={isOpen ? 'grow' : 'clip'}
        >
          <Tappable
            label={`View full screen. ${describeItem(item)}`}
            onPress={() => navigation.navigate('Viewer', { postId: post.id, index })}
            style={StyleSheet.absoluteFill}
          />
        </ItemView>
      )}
    />
  );
}
