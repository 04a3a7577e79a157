import { useId } from 'react';

const DOUBLE_TAP_MS = 400;
const SAME_SPOT = 24;

/** The last tap that any control acted on. */
let last = null;

/** A screen reader's press may have no place, and is then never the second of two. */
const follows = (tap, earlier) =>
  tap.at - earlier.at < DOUBLE_TAP_MS &&
  Math.hypot(tap.x - earlier.x, tap.y - earlier.y) < SAME_SPOT;

/**
 * Wraps an `onPress` so that the second half of a double tap does nothing, whether it meets the
 * same control or whatever the first brought under the finger: a screen, a sheet, the next row.
 * A `repeatable` control still takes its own taps at any speed.
 */
export function useSingleTap(onPress, repeatable = false) {
  const control = useId();
  return (event) => {
    // The touch's own time, which holds even if the first tap kept JavaScript busy.
    const { timeStamp: at, nativeEvent } = event ?? {};
    const tap = { control, at, x: nativeEvent?.pageX, y: nativeEvent?.pageY };
    const isRepeat = repeatable && last?.control === control;
    if (last && !isRepeat && follows(tap, last)) return;
    last = tap;
    onPress?.(event);
  };
}
