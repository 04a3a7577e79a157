import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDevices } from '../context/DevicesContext.js';
import { useMediaSource } from './useMediaSource.js';

const AT_REST = { wanted: false, playing: false, fault: null, position: 0, cue: null };
const UNPLAYABLE = { message: 'This phone can’t play this recording.' };
const SOUND_TAKEN = { message: 'A call or another app is using the sound. Try again after it.' };

/** Pauses whatever is playing now, so that two clips never sound at once. */
let pauseCurrent = null;

/**
 * What the listener has asked of one video or voice clip. Its file is fetched at the first Play,
 * and it pauses when it stops being `active`, or when the screen or the app is left.
 * `usePlayerSync` makes a real player follow it.
 */
export function usePlayback(postId, item, active) {
  const { lifecycle } = useDevices();
  const focused = useIsFocused();
  const [state, setState] = useState(AT_REST);
  const source = useMediaSource(postId, item, 'full', { enabled: state.wanted });

  const controls = useMemo(() => {
    const change = (changes) => setState((before) => ({ ...before, ...changes }));
    return {
      play: () => change({ wanted: true, playing: true, fault: null }),
      pause: () => change({ playing: false }),
      seek: (seconds) => change({ position: seconds, cue: { seconds } }),
      moved: (position) => change({ position }),
      ended: () => change({ playing: false, position: 0, cue: { seconds: 0 } }),
      failed: () => change({ playing: false, fault: UNPLAYABLE }),
      refused: () => change({ playing: false, fault: SOUND_TAKEN }),
    };
  }, []);

  const error = state.fault ?? source.error;
  const { playing } = state;
  if (playing && (error || !active || !focused)) controls.pause();

  useEffect(() => {
    if (!playing) return undefined;
    pauseCurrent?.();
    pauseCurrent = controls.pause;
    const unsubscribe = lifecycle.subscribe((inFront) => inFront || controls.pause());
    return () => {
      unsubscribe();
      if (pauseCurrent === controls.pause) pauseCurrent = null;
    };
  }, [playing, controls, lifecycle]);

  function toggle() {
    if (playing) return controls.pause();
    if (source.error) source.retry();
    return controls.play();
  }

  const duration = item.durationSec ?? 0;
  const position = Math.min(state.position, duration);
  return {
    uri: error ? null : source.uri,
    loading: playing && !source.uri,
    progress: source.progress,
    error,
    playing,
    position,
    duration,
    played: duration > 0 ? position / duration : 0,
    cue: state.cue,
    controls,
    toggle,
  };
}
