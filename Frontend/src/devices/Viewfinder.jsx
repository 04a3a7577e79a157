import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { videoMime } from './videos.js';

// 120 seconds come to about 100 MB, which leaves room for an encoder that overshoots.
const VIDEO_BITS_PER_SECOND = 6_500_000;

export function Viewfinder({ ref, facing, mode, onReady, onError, style }) {
  const camera = useRef(null);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { uri } = await camera.current.takePictureAsync({ quality: 0.95 });
        return { uri };
      },
      async record({ maxSeconds, maxBytes }) {
        const { uri } = await camera.current.recordAsync({
          maxDuration: maxSeconds,
          maxFileSize: maxBytes,
          // iOS ignores the bitrate unless a codec is named, and H.264 plays on every phone.
          codec: 'avc1',
        });
        return { uri, mime: videoMime(uri) };
      },
      stop: () => camera.current?.stopRecording(),
    }),
    [],
  );

  return (
    <CameraView
      // A new view for each lens and mode, so that every platform reports being ready again.
      key={`${facing} ${mode}`}
      ref={camera}
      facing={facing}
      mode={mode}
      mute={mode !== 'video'}
      videoQuality="1080p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
      style={style}
    />
  );
}
