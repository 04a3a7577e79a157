import fs from 'node:fs';
import { pathOf, phone } from '../phone.js';
import { Player } from './audio.js';
import { plainJpeg } from './images.js';

function secondsOf(uri) {
  const bytes = fs.readFileSync(pathOf(uri));
  const header = bytes.indexOf('mvhd');
  return header < 0 ? 0 : bytes.readUInt32BE(header + 20) / bytes.readUInt32BE(header + 16);
}

class VideoPlayer extends Player {
  status = 'idle';
  duration = 0;

  constructor(source) {
    super();
    if (source) this.replaceAsync(source);
  }
  async replaceAsync({ uri }) {
    this.duration = secondsOf(uri);
    this.status = this.duration > 0 ? 'readyToPlay' : 'error';
    this.emit('statusChange', { status: this.status });
  }
}

export const ExpoVideo = { VideoPlayer };

export const ExpoVideoThumbnails = {
  async getThumbnail() {
    const [width, height] = [90, 160];
    const uri = phone.putInCache('VideoThumbnails', '.jpg', await plainJpeg(width, height));
    return { uri, width, height };
  },
};
