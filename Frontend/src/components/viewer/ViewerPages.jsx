import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ItemView } from '../posts/ItemView.jsx';
import { usePageGesture } from './usePageGesture.js';
import { Zoomable } from './Zoomable.jsx';

/** A post's items side by side, each the size of `frame`, moved by the viewer's gestures. */
export function ViewerPages({ post, index, frame, drop, onIndexChange, onClose }) {
  const [zoomedIndex, setZoomedIndex] = useState(null);
  if (zoomedIndex !== null && zoomedIndex !== index) setZoomedIndex(null);

  const { gesture, page } = usePageGesture({
    ...{ index, frame, drop, onIndexChange, onClose },
    count: post.items.length,
    enabled: zoomedIndex === null,
  });
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: -page.get() * frame.width }, { translateY: drop.get() }],
  }));

  function renderItem(item, at) {
    const view = <ItemView postId={post.id} item={item} active={at === index} />;
    if (item.kind !== 'photo') return view;
    return (
      <Zoomable
        item={item}
        frame={frame}
        zoomed={zoomedIndex === at}
        onZoomedChange={(zoomed) => setZoomedIndex(zoomed ? at : null)}
      >
        {view}
      </Zoomable>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.strip, { width: frame.width * post.items.length }, moved]}>
          {post.items.map((item, at) => (
            <View key={at} aria-hidden={at !== index} inert={at !== index} style={frame}>
              {Math.abs(at - index) <= 1 && renderItem(item, at)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
});
