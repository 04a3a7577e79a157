/** The viewer's arithmetic. What a gesture calls is a worklet, since it runs on the UI thread. */

export const MAX_ZOOM = 5;
export const TAP_ZOOM = 2.5;

/** How far ahead a flick is taken to carry a drag. */
const FLICK_SECONDS = 0.15;

/** The size at which a photo shows whole inside `frame`. */
export function fittedSize(item, frame) {
  if (!item.width || !item.height) return frame;
  const ratio = Math.min(frame.width / item.width, frame.height / item.height);
  return { width: item.width * ratio, height: item.height * ratio };
}

/** How far a zoomed photo may move from the centre before an edge comes into the frame. */
export function slack(photo, frame, zoom) {
  'worklet';
  return {
    x: Math.max(0, (photo.width * zoom - frame.width) / 2),
    y: Math.max(0, (photo.height * zoom - frame.height) / 2),
  };
}

/** The offset that keeps the point under `focus` still while the zoom grows by `factor`. */
export function offsetAround(focus, offset, factor) {
  'worklet';
  return focus - (focus - offset) * factor;
}

export function pageAfterSwipe({ index, count, width, distance, velocity }) {
  'worklet';
  const reach = distance + velocity * FLICK_SECONDS;
  if (Math.abs(reach) < width / 3) return index;
  return Math.min(count - 1, Math.max(0, index - Math.sign(reach)));
}

export function dragCloses({ height, distance, velocity }) {
  'worklet';
  return distance > 0 && distance + velocity * FLICK_SECONDS > height / 4;
}
