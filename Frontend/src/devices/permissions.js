import { Camera } from 'expo-camera';

const CALLS = {
  camera: {
    get: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
};

const summary = ({ granted, canAskAgain }) => ({ granted, canAskAgain });

export const permissions = {
  get: (name) => CALLS[name].get().then(summary),
  request: (name) => CALLS[name].request().then(summary),
};
