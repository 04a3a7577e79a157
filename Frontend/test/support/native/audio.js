import fs from 'node:fs';
import { isIos, pathOf, phone } from '../phone.js';

const { SharedObject } = globalThis.expo;

// One ADTS frame: 1,024 samples of mono AAC silence at 44.1 kHz.
const FRAME = Buffer.from('fff15040017ffc01182007', 'hex');
const FRAMES_PER_SECOND = 44100 / 1024;

class AudioRecorder extends SharedObject {
  isRecording = false;
  durationMillis = 0;

  constructor(options) {
    super();
    this.options = options;
  }
  async prepareToRecordAsync() {
    if (phone.permissions.microphone !== 'granted') throw new Error('Permission was not granted');
    this.uri = phone.putInCache('Audio', this.options.extension, '');
  }
  record() {
    if (isIos && !phone.audioMode.allowsRecording) throw new Error('Recording is not allowed');
    this.isRecording = true;
    phone.recorder = this;
  }
  getStatus() {
    const metering = this.options.isMeteringEnabled ? -22 : undefined;
    return { durationMillis: this.durationMillis, metering };
  }
  async stop() {
    Object.assign(this, { isRecording: false, durationMillis: 0 });
  }
  release() {
    phone.recorder = null;
  }

  hear(seconds) {
    const frames = Math.round(seconds * FRAMES_PER_SECOND);
    fs.appendFileSync(pathOf(this.uri), Buffer.alloc(frames * FRAME.length, FRAME));
    this.durationMillis += seconds * 1000;
  }
  takeCall() {
    this.isRecording = false;
  }
}

export class Player extends SharedObject {
  playing = false;
  currentTime = 0;

  play() {
    this.playing = true;
  }
  pause() {
    this.playing = false;
  }
}

class AudioPlayer extends Player {
  async seekTo(seconds) {
    this.currentTime = seconds;
  }
}

export const ExpoAudio = {
  AudioPlayer,
  AudioRecorder,
  async setAudioModeAsync(mode) {
    phone.audioMode = mode;
  },
};
