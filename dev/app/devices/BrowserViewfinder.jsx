import { useEffect, useImperativeHandle, useRef } from 'react';
import { Viewfinder } from '../../../Frontend/src/devices/Viewfinder.jsx';
import { closeStream, recordStream } from './recordStream.js';

const BITS_PER_SECOND = 2_500_000;

async function film(preview, { maxSeconds, maxBytes }, stopped) {
  const timer = setTimeout(stopped.resolve, maxSeconds * 1000);
  const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
  try {
    const recording = recordStream(
      new MediaStream([...preview.getVideoTracks(), ...microphone.getAudioTracks()]),
      {
        mimeType: 'video/webm;codecs=vp8,opus',
        bitsPerSecond: Math.min(BITS_PER_SECOND, (maxBytes * 8) / maxSeconds),
      },
    );
    stopped.promise.then(recording.stop);
    return await recording.ended;
  } finally {
    clearTimeout(timer);
    closeStream(microphone);
  }
}

/** The phone's viewfinder, plus the video recording that expo-camera lacks in a browser. */
export function BrowserViewfinder({ ref, onReady, ...props }) {
  const viewfinder = useRef(null);
  const preview = useRef(null);
  const stopped = useRef(null);

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: () => viewfinder.current.takePhoto(),
      record(limits) {
        stopped.current = Promise.withResolvers();
        return film(preview.current, limits, stopped.current);
      },
      stop: () => stopped.current?.resolve(),
    }),
    [],
  );
  useEffect(() => () => stopped.current?.resolve(), []);

  // In a browser expo-camera says that it is ready before it has a frame to photograph.
  function handleFrames({ target }) {
    preview.current = target.srcObject;
    onReady?.();
  }

  return (
    <div style={{ display: 'contents' }} onCanPlayThroughCapture={handleFrames}>
      {/* A computer with one camera would keep its stream on a flip, and give no first frame. */}
      <Viewfinder key={props.facing} ref={viewfinder} {...props} />
    </div>
  );
}
