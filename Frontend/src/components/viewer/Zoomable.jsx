import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../utils/theme.js';
import { fittedSize, MAX_ZOOM, offsetAround, slack, TAP_ZOOM } from './geometry.js';

const SETTLE = { duration: motion.quick };
/** A pinch that ends this close to the whole photo means the whole photo. */
const LEAST_ZOOM = 1.05;

/** Pinch or double-tap to zoom a photo, and drag to look around it while it is `zoomed`. */
export function Zoomable({ item, frame, zoomed, onZoomedChange, children }) {
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const photo = fittedSize(item, frame);

  useEffect(() => {
    if (zoomed) return;
    zoom.set(withTiming(1, SETTLE));
    x.set(withTiming(0, SETTLE));
    y.set(withTiming(0, SETTLE));
  }, [zoomed, zoom, x, y]);

  /** Where the photo sits after zooming to `next` around a point of the frame. */
  const placeAt = (next, focusX, focusY) => {
    'worklet';
    const factor = next / zoom.get();
    const room = slack(photo, frame, next);
    return {
      x: clamp(offsetAround(focusX - frame.width / 2, x.get(), factor), -room.x, room.x),
      y: clamp(offsetAround(focusY - frame.height / 2, y.get(), factor), -room.y, room.y),
    };
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const next = clamp(zoom.get() * scaleChange, 1, MAX_ZOOM);
      const place = placeAt(next, focalX, focalY);
      zoom.set(next);
      x.set(place.x);
      y.set(place.y);
    })
    .onEnd(() => {
      'worklet';
      const stays = zoom.get() > LEAST_ZOOM;
      if (!stays) {
        zoom.set(1);
        x.set(0);
        y.set(0);
      }
      scheduleOnRN(onZoomedChange, stays);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart((tap) => {
      'worklet';
      if (!zoomed) {
        const place = placeAt(TAP_ZOOM, tap.x, tap.y);
        zoom.set(withTiming(TAP_ZOOM, SETTLE));
        x.set(withTiming(place.x, SETTLE));
        y.set(withTiming(place.y, SETTLE));
      }
      scheduleOnRN(onZoomedChange, !zoomed);
    });

  const lookAround = Gesture.Pan()
    .enabled(zoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const room = slack(photo, frame, zoom.get());
      x.set(clamp(x.get() + changeX, -room.x, room.x));
      y.set(clamp(y.get() + changeY, -room.y, room.y));
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      const room = slack(photo, frame, zoom.get());
      x.set(withDecay({ velocity: velocityX, clamp: [-room.x, room.x] }));
      y.set(withDecay({ velocity: velocityY, clamp: [-room.y, room.y] }));
    });

  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, lookAround, doubleTap)}>
      <View style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, placed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
