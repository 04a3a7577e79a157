import { useRef, useState } from 'react';
import { Animated } from 'react-native';

const CLOSE_AFTER = 80;

/** `drag` follows a finger down the view that takes `handlers`; a long enough pull closes. */
export function useDragToClose(onClose) {
  const [drag] = useState(() => new Animated.Value(0));
  const startY = useRef(0);
  const pulled = (event) => Math.max(0, event.nativeEvent.pageY - startY.current);
  // It also settles after a long pull, because the owner may ask first and keep the sheet open.
  const settle = (delay) =>
    Animated.timing(drag, { toValue: 0, delay, duration: 120, useNativeDriver: false }).start();

  const handlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      startY.current = event.nativeEvent.pageY;
    },
    onResponderMove: (event) => drag.setValue(pulled(event)),
    onResponderRelease: (event) => {
      const closing = pulled(event) > CLOSE_AFTER;
      settle(closing ? 400 : 0);
      if (closing) onClose();
    },
    onResponderTerminate: () => settle(0),
  };
  return { drag, handlers };
}
