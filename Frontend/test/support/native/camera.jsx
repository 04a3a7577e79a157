import fs from 'node:fs';
import { useEffect, useImperativeHandle } from 'react';
import { isIos, phone } from '../phone.js';
import { plainJpeg } from './images.js';

const MOVIE = require.resolve('../../../../dev/samples/sea.mp4');

let endRecording;

const controls = {
  takePicture: async () => ({ uri: phone.putInCache('Camera', '.jpg', await plainJpeg(120, 160)) }),
  async record(recording) {
    phone.camera.recording = recording;
    await new Promise((resolve) => (endRecording = resolve));
    return { uri: phone.putInCache('Camera', isIos ? '.mov' : '.mp4', fs.readFileSync(MOVIE)) };
  },
  stopRecording: () => endRecording?.(),
};

export function CameraView({ ref, facing, mode, onCameraReady, videoBitrate }) {
  useImperativeHandle(ref, () => controls, []);
  useEffect(() => {
    phone.camera = { videoBitrate };
    return controls.stopRecording;
  }, [videoBitrate]);
  // Android starts its camera anew for each lens and mode, and iOS only once for a view.
  const start = isIos || `${facing} ${mode}`;
  useEffect(() => void onCameraReady(), [onCameraReady, start]);
  return null;
}

async function get(name) {
  const status = phone.permissions[name];
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

function request(name) {
  if (phone.permissions[name] === 'undetermined') phone.permissions[name] = 'granted';
  return get(name);
}

export const ExpoCamera = {
  getCameraPermissionsAsync: () => get('camera'),
  requestCameraPermissionsAsync: () => request('camera'),
  getMicrophonePermissionsAsync: () => get('microphone'),
  requestMicrophonePermissionsAsync: () => request('microphone'),
};
