import fs from 'node:fs';
import Jimp from 'jimp-compact';
import { pathOf, phone } from '../phone.js';

class Image {
  constructor(pixels) {
    Object.assign(this, { pixels, width: pixels.getWidth(), height: pixels.getHeight() });
  }
  /** Like Android, Jimp saves transparency in a JPEG as black. */
  async saveAsync({ format, compress = 1, base64 }) {
    const bytes = await this.pixels.quality(compress * 100).getBufferAsync(`image/${format}`);
    return {
      uri: phone.putInCache('ImageManipulator', `.${format}`, bytes),
      width: this.width,
      height: this.height,
      base64: base64 ? bytes.toString('base64') : null,
    };
  }
  release() {
    this.pixels = null;
  }
}

class Context {
  constructor(task) {
    this.task = task;
  }
  resize({ width, height }) {
    this.task = this.task.then((pixels) => pixels.resize(width, height));
    return this;
  }
  crop({ originX, originY, width, height }) {
    this.task = this.task.then((pixels) => pixels.crop(originX, originY, width, height));
    return this;
  }
  async renderAsync() {
    return new Image(await this.task);
  }
}

const load = async (source) =>
  source instanceof Image ? source.pixels.clone() : Jimp.read(fs.readFileSync(pathOf(source)));

export const plainJpeg = (width, height) =>
  new Jimp(width, height, 0x336699ff).getBufferAsync('image/jpeg');

export const ExpoImageManipulator = {
  Context,
  Image,
  manipulate: (source) => new Context(load(source)),
};
