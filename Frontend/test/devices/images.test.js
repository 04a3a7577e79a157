import fs from 'node:fs';
import Jimp from 'jimp-compact';
import { files } from '../../src/devices/files.js';
import { createImages } from '../../src/devices/images.js';
import { plainJpeg } from '../support/native/images.js';
import { pathOf, phone } from '../support/phone.js';

const images = createImages(files);
const convert = (bytes, options) =>
  images.toJpeg(phone.putInCache('ImagePicker', '', bytes), {
    maxEdge: 200,
    quality: 0.9,
    ...options,
  });

test('transparency lands on white, the right way up, and leaves no working copy', async () => {
  const png = new Jimp(99, 60, 0x00000000)
    .blit(new Jimp(30, 30, 0xff0000ff), 0, 0)
    .blit(new Jimp(30, 30, 0x00000080), 69, 30);
  const { uri } = await convert(await png.getBufferAsync('image/png'));

  const jpeg = await Jimp.read(fs.readFileSync(pathOf(uri)));
  const colourAt = (x, y) => {
    const { r, g, b } = Jimp.intToRGBA(jpeg.getPixelColor(x, y));
    return [r, g, b].map((value) => Math.round(value / 25.5) / 10);
  };
  expect(colourAt(10, 10)).toEqual([1, 0, 0]);
  expect(colourAt(10, 50)).toEqual([1, 1, 1]);
  expect(colourAt(90, 50)).toEqual([0.5, 0.5, 0.5]);
  expect(phone.cached('ImageManipulator')).toEqual([uri]);
  expect(await files.list('')).toEqual([]);
});

test.each([
  [[400, 300], {}, [200, 150]],
  [[120, 90], {}, [120, 90]],
  [[1000, 2], {}, [200, 1]],
  [[300, 401], { square: true }, [200, 200]],
  [[150, 90], { square: true }, [90, 90]],
])('%j with %j becomes %j', async (size, options, [width, height]) => {
  expect(await convert(await plainJpeg(...size), options)).toMatchObject({ width, height });
});

test('base64 holds the same bytes as the file', async () => {
  const { uri, base64 } = await convert(await plainJpeg(20, 20), { base64: true });
  expect(base64).toBe(fs.readFileSync(pathOf(uri), 'base64'));
});

test('a damaged picture and a full disk are told apart', async () => {
  const jpeg = await plainJpeg(20, 20);
  await expect(convert(jpeg.subarray(0, 100))).rejects.toThrow('cannot be read');

  const converting = convert(jpeg);
  phone.diskFull = true;
  await expect(converting).rejects.toMatchObject({ code: 'disk_full' });
});
