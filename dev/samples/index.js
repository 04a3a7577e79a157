/** Ready-made post items, for phones that have no camera: the seeded members' and the tests'. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const TUNE_LEVELS = [
  100, 64, 40, 67, 43, 27, 97, 62, 40, 26, 12, 0, 78, 50, 31, 91, 59, 37, 87, 56, 36, 23, 11, 0, 83,
  54, 34, 94, 72, 58, 98, 63, 40, 62, 40, 25, 100, 65, 41, 27, 17, 11, 7, 3, 0, 60, 39, 24,
];
const ENDINGS = { photo: 'jpg', video: 'mp4', voice: 'm4a' };

export const samplePath = (name) => join(import.meta.dirname, name);
const bytesOf = (name) => new Uint8Array(readFileSync(samplePath(name)));

const previewsOf = (scene) => ({
  previewBytes: bytesOf(`${scene}.preview.jpg`),
  placeholder: readFileSync(samplePath(`${scene}.placeholder.jpg`), 'base64'),
});

export const samples = {
  text: (text, bgColor = 'lagoon') => ({ kind: 'text', text, bgColor }),

  /** `scene` is ridge, lake, camp or dunes. */
  photo: (scene = 'ridge') => ({
    kind: 'photo',
    mime: 'image/jpeg',
    width: 1600,
    height: 1200,
    bytes: bytesOf(`${scene}.jpg`),
    ...previewsOf(scene),
  }),

  video: () => ({
    kind: 'video',
    mime: 'video/mp4',
    width: 640,
    height: 480,
    durationSec: 6,
    bytes: bytesOf('sea.mp4'),
    ...previewsOf('sea'),
  }),

  voice: () => ({
    kind: 'voice',
    mime: 'audio/mp4',
    durationSec: 8,
    waveform: TUNE_LEVELS,
    bytes: bytesOf('tune.m4a'),
  }),
};

async function storeItem({ devices, folders }, { bytes, previewBytes, ...fields }, order) {
  const item = { id: devices.crypto.uuid(), order, ...fields };
  if (bytes) {
    Object.assign(item, { file: `${item.id}.${ENDINGS[item.kind]}`, size: bytes.length });
    await devices.files.write(`${folders.media}/${item.file}`, bytes);
  }
  if (previewBytes) {
    Object.assign(item, {
      previewFile: `${item.id}-preview.jpg`,
      previewSize: previewBytes.length,
    });
    await devices.files.write(`${folders.media}/${item.previewFile}`, previewBytes);
  }
  return item;
}

/** Stores samples as a private post, as Save does with a draft. Resolves to the post's id. */
export async function addSamplePost(account, chosen, { id, createdAt = new Date() } = {}) {
  const post = {
    id: id ?? account.devices.crypto.uuid(),
    createdAt: new Date(createdAt).toISOString(),
    items: await Promise.all(chosen.map((sample, order) => storeItem(account, sample, order))),
  };
  await account.db.write(['posts', 'storage'], (tx) => account.posts.addPrivate(tx, post));
  return post.id;
}
