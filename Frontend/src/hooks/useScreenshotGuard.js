import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId } from 'react';
import { useDevices } from '../context/DevicesContext.js';
import { useReportScreenshotMutation } from '../store/slices/posts.js';

const belongsToAnother = (post) => !post.mine;

/**
 * Tells their owners about a screenshot of the focused screen's `posts`, or of the ones that
 * `inView()` picks at that instant. A phone that cannot detect screenshots blocks them instead.
 */
export function useScreenshotGuard(posts, inView = () => posts) {
  const { screenshots } = useDevices();
  const [report] = useReportScreenshotMutation();
  const key = useId();
  const guarding = useIsFocused() && posts.some(belongsToAnother);

  const onScreenshot = useEffectEvent(() => {
    const caught = inView().filter(belongsToAnother);
    if (caught.length > 0) report(caught.map((post) => post.id));
  });

  useEffect(() => {
    if (!guarding) return undefined;
    if (screenshots.canDetect) return screenshots.subscribe(() => onScreenshot());
    screenshots.block(key);
    return () => void screenshots.unblock(key);
  }, [guarding, screenshots, key]);
}
