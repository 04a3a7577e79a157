import { useEffect } from 'react';

const TICK_MS = 200;
const STILL_TICKS = 5;

/**
 * Makes an expo-audio or expo-video player follow a `usePlayback`, and reports its position back.
 * The two differ only in `isReady(player)` and `seekTo(player, seconds)`.
 */
export function usePlayerSync(player, { playing, cue, controls }, { isReady, seekTo }) {
  useEffect(() => {
    try {
      if (playing) player.play();
      else player.pause();
    } catch {
      // iOS throws while a call has the phone's sound.
      controls.refused();
    }
  }, [player, playing, controls]);

  useEffect(() => {
    if (cue) seekTo(player, cue.seconds);
  }, [player, cue, seekTo]);

  useEffect(() => {
    if (!playing) return undefined;
    let stillFor = 0;
    const timer = setInterval(() => {
      if (!isReady(player)) return;
      controls.moved(player.currentTime);
      // A call or unplugged headphones stop the player for good. A seek stops it for an instant.
      stillFor = player.playing ? 0 : stillFor + 1;
      if (stillFor === STILL_TICKS) controls.pause();
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [player, playing, isReady, cue, controls]);
}
