import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, radius } from '../../utils/theme.js';
import { PagerDots } from './PagerDots.jsx';

/**
 * A post's items side by side in a frame of the given `ratio`, which a page may make taller.
 * Only the open page and its neighbours are drawn, by `renderItem(item, isOpen)`.
 */
export function ItemPager({ items, ratio, firstIndex = 0, renderItem }) {
  const scroller = useRef(null);
  const animated = !useReducedMotion();
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(firstIndex);

  const align = useEffectEvent(() =>
    scroller.current?.scrollTo({ x: index * width, animated: false }),
  );
  useEffect(() => void align(), [width]);

  function measure({ nativeEvent }) {
    // A screen that is covered by another measures as nothing.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  function follow({ nativeEvent }) {
    // While the frame changes size, its offset is in pages of another width.
    if (Math.abs(nativeEvent.layoutMeasurement.width - width) > 1) return;
    const nearest = Math.round(nativeEvent.contentOffset.x / width);
    if (items[nearest]) setIndex(nearest);
  }

  const pages = items.map((item, page) => (
    <View
      key={page}
      aria-hidden={page !== index}
      inert={page !== index}
      style={{ width, minHeight: width / ratio }}
    >
      {Math.abs(page - index) <= 1 && renderItem(item, page === index)}
    </View>
  ));

  return (
    <View style={items.length > 1 && styles.withDots}>
      <View onLayout={measure} style={[styles.frame, width === 0 && { aspectRatio: ratio }]}>
        {width > 0 && (
          <ScrollView
            ref={scroller}
            horizontal
            pagingEnabled
            contentOffset={{ x: firstIndex * width, y: 0 }}
            alwaysBounceHorizontal={false}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={32}
            onScroll={follow}
          >
            {pages}
          </ScrollView>
        )}
      </View>
      <PagerDots
        index={index}
        count={items.length}
        onChange={(page) => scroller.current?.scrollTo({ x: page * width, animated })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.well },
  // The dots' touch targets already make the gap to whatever follows.
  withDots: { marginBottom: -12 },
});
