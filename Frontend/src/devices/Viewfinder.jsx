import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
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
      // An iOS view reports being ready only once, so each lens and mode gets a new one. Android
      // keeps its view: one that leaves turns off the camera of a new one that has started first.
      key={Platform.OS === 'ios' ? `${facing} ${mode}` : undefined}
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
