import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../utils/theme.js';
import { dragCloses, pageAfterSwipe } from './geometry.js';

const SETTLE = { duration: motion.slide };
const EDGE_RESISTANCE = 4;
/** A scroll view takes a drag at about 10 points: after a swipe does, but before closing does. */
const SWIPE_SLOP = 8;
const CLOSE_SLOP = 20;

/**
 * Swipe to turn the page, drag down to close. `page` is the position in pages, fractional during
 * a swipe, and the shared value `drop` is set to how far down the item has been pulled.
 */
export function usePageGesture({ index, count, frame, drop, enabled, onIndexChange, onClose }) {
  const page = useSharedValue(index);
  const { width, height } = frame;

  useEffect(() => {
    page.set(withTiming(index, SETTLE));
  }, [page, index]);

  const swipe = Gesture.Pan()
    .enabled(enabled)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .onUpdate(({ translationX }) => {
      'worklet';
      const moved = -translationX / width;
      const pastEnd = index + moved < 0 || index + moved > count - 1;
      page.set(index + (pastEnd ? moved / EDGE_RESISTANCE : moved));
    })
    .onEnd(({ translationX: distance, velocityX: velocity }, finished) => {
      'worklet';
      const next = finished ? pageAfterSwipe({ index, count, width, distance, velocity }) : index;
      page.set(withTiming(next, SETTLE));
      scheduleOnRN(onIndexChange, next);
    });

  const pull = Gesture.Pan()
    .enabled(enabled)
    .maxPointers(1)
    .activeOffsetY(CLOSE_SLOP)
    .onUpdate(({ translationY }) => {
      'worklet';
      drop.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY: distance, velocityY: velocity }, finished) => {
      'worklet';
      if (finished && dragCloses({ height, distance, velocity })) scheduleOnRN(onClose);
      else drop.set(withTiming(0, SETTLE));
    });

  return { gesture: Gesture.Race(swipe, pull), page };
}
