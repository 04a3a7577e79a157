import { useCallback, useRef, useState } from 'react';

/** In heights of the list. */
const NEAR = 0.2;
const FAR = 1;

/**
 * Keeps a list at its end as rows arrive and as the keyboard takes room, until the reader scrolls up.
 * FlashList's own setting goes by distance alone, so it lets go after a burst or one tall row.
 */
export function useFollowEnd() {
  const list = useRef(null);
  const isFollowing = useRef(true);
  const lastOffset = useRef(0);
  const [isFarUp, setFarUp] = useState(false);

  const goToEnd = useCallback(() => {
    isFollowing.current = true;
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  function keepUp() {
    if (isFollowing.current) goToEnd();
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distance = (contentSize.height - contentOffset.y) / layoutMeasurement.height - 1;
    if (distance < NEAR) isFollowing.current = true;
    else if (contentOffset.y < lastOffset.current) isFollowing.current = false;
    lastOffset.current = contentOffset.y;
    setFarUp(!isFollowing.current && distance > FAR);
  }

  const listProps = { ref: list, onScroll, onLayout: keepUp, onContentSizeChange: keepUp };
  return { listProps, isFarUp, goToEnd };
}
