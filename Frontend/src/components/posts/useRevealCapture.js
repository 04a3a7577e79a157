import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { motion } from '../../utils/theme.js';

/** Returns a list to its top, once, when its `newest` post is one the member has just captured. */
export function useRevealCapture(scroller, newest) {
  const revealedUntil = useRef(new Date().toISOString());
  const capturedAt = newest?.state === 'private' ? newest.createdAt : '';

  useFocusEffect(
    useCallback(() => {
      if (capturedAt <= revealedUntil.current) return undefined;
      // The list first holds the reader's place against the new row, and ignores scrolling meanwhile.
      const timer = setTimeout(() => {
        revealedUntil.current = capturedAt;
        scroller.current?.scrollToTop({ animated: false });
      }, motion.quick);
      return () => clearTimeout(timer);
    }, [scroller, capturedAt]),
  );
}
