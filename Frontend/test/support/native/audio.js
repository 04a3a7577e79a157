import fs from 'node:fs';
import { silentAac } from '../../../../test/support/aac.js';
import { isIos, pathOf, phone } from '../phone.js';

const { SharedObject } = globalThis.expo;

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
    fs.appendFileSync(pathOf(this.uri), silentAac(seconds));
    this.durationMillis += seconds * 1000;
  }
  takeCall() {
    this.isRecording = false;
  }
}

export class Player extends SharedObject {
  playing = false;
  currentTime = 0;

  constructor() {
    super();
    phone.players.add(this);
  }
  play() {
    this.setPlaying(true);
  }
  pause() {
    this.setPlaying(false);
  }
  setPlaying(playing) {
    if (!phone.players.has(this)) throw new Error('The shared object was already released');
    this.playing = playing;
  }
  release() {
    phone.players.delete(this);
  }
}

class AudioPlayer extends Player {
  constructor(_source, _updateInterval, keepsSession) {
    super();
    this.keepsSession = keepsSession;
  }
  play() {
    if (isIos && phone.onCall) throw new Error('Session activation failed');
    super.play();
  }
  pause() {
    super.pause();
    if (isIos && !this.keepsSession) phone.players.forEach((player) => player.setPlaying(false));
  }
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
