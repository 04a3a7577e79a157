import { closeStream } from './recordStream.js';

const CONSTRAINTS = { camera: { video: true }, microphone: { audio: true } };

// expo-camera's browser version says that it can ask again after a refusal, and browsers never do.
export const permissions = {
  async get(name) {
    const { state } = await navigator.permissions.query({ name });
    return { granted: state === 'granted', canAskAgain: state !== 'denied' };
  },

  async request(name) {
    // A computer that merely lacks the hardware has refused nothing: using it reports that.
    const granted = await navigator.mediaDevices
      .getUserMedia(CONSTRAINTS[name])
      .then(closeStream)
      .then(
        () => true,
        (error) => error.name !== 'NotAllowedError',
      );
    return { granted, canAskAgain: granted };
  },
};
