import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { sizes } from '../../utils/theme.js';
import { clock } from '../../utils/time.js';

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];
/** Less than any pager needs, so that a drag which starts here scrubs and turns no page. */
const DRAG_SLOP = 3;

/** Lets a tap, a drag or a screen reader move through a clip. The child draws the track. */
export function Scrubber({ label, playback, children }) {
  const { position, duration, controls } = playback;
  const [width, setWidth] = useState(0);

  const gesture = useMemo(() => {
    const seekUnder = ({ x }) => width > 0 && controls.seek(clamp(x / width, 0, 1) * duration);
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
        .failOffsetY([-2 * DRAG_SLOP, 2 * DRAG_SLOP])
        .onUpdate(seekUnder),
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(2 * DRAG_SLOP)
        .onStart(seekUnder),
    );
  }, [controls, duration, width]);

  function step({ nativeEvent }) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    controls.seek(clamp(position + (direction * duration) / 10, 0, duration));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(duration)}
        aria-valuenow={Math.round(position)}
        aria-valuetext={`${clock(position)} of ${clock(duration)}`}
        accessibilityActions={STEPS}
        onAccessibilityAction={step}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.track}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
});
