/**
 * Turns a device's temporary file into a post item with its files in the media folder. The files
 * are named after the entry alone, so a run that a kill cut short is finished by running again.
 */
import { LIMITS } from '@alcove/common/limits.js';
import { PREVIEW_MIME } from '../../utils/itemFiles.js';
import { MAX_PLACEHOLDER_LENGTH } from '../media/itemRules.js';
import { fileOf, previewNameOf, sourceNameOf } from './fileNames.js';
import { openBoxes, statedSeconds } from './mp4/boxes.js';
import { scrubMovie } from './mp4/scrub.js';
import { unreadable, videoTooLarge, videoTooLong } from './refusals.js';

const PHOTO = { maxEdge: LIMITS.photoEdge, quality: 0.88 };
const PREVIEW = { maxEdge: LIMITS.previewEdge, quality: 0.72 };
const PLACEHOLDER = { maxEdge: 24, quality: 0.5, base64: true };
/** Camera apps stop a moment after the limit that they were given. */
const VIDEO_SLACK_SECONDS = 1;

export function createItemMaker({ devices, folders }) {
  const { files } = devices;
  const pathOf = (name) => `${folders.media}/${name}`;

  async function moveIn(uri, name) {
    try {
      await files.adopt(uri, pathOf(name));
    } catch (error) {
      await files.remove(pathOf(name));
      throw error;
    }
    return files.size(pathOf(name));
  }

  async function withJpeg(uri, options, work) {
    const jpeg = await devices.images.toJpeg(uri, options).catch((error) => {
      throw error.code === 'disk_full' ? error : unreadable('photo', error);
    });
    try {
      return await work(jpeg);
    } finally {
      await files.discard(jpeg.uri);
    }
  }

  /** An item opens without its preview or placeholder, so neither may cost the capture. */
  async function previewsOf(entry, uri) {
    const previewFile = previewNameOf(entry);
    const made = {};
    await Promise.allSettled([
      withJpeg(uri, PREVIEW, async (preview) => {
        Object.assign(made, { previewFile, previewSize: await moveIn(preview.uri, previewFile) });
        const previewUri = await files.uri(pathOf(previewFile), PREVIEW_MIME);
        const placeholder = await withJpeg(previewUri, PLACEHOLDER, ({ base64 }) => base64);
        if (placeholder.length <= MAX_PLACEHOLDER_LENGTH) made.placeholder = placeholder;
      }),
    ]);
    return made;
  }

  /** Comes first, as it needs no room, and a phone that is short of room clears its cache. */
  const secureSource = async (entry, name) =>
    (await files.size(pathOf(name))) || moveIn(entry.source.uri, name);

  async function moveRecordingIn(entry) {
    const { file, mime } = fileOf(entry);
    return { file, mime, size: await secureSource(entry, file) };
  }

  async function photo(entry) {
    const { file, mime } = fileOf(entry);
    await secureSource(entry, sourceNameOf(entry));
    const sourceUri = await files.uri(pathOf(sourceNameOf(entry)), entry.source.mime ?? mime);
    const stored = await withJpeg(sourceUri, PHOTO, async ({ uri, width, height }) => ({
      width,
      height,
      size: await moveIn(uri, file),
    }));
    const previews = await previewsOf(entry, await files.uri(pathOf(file), mime));
    return { file, mime, ...stored, ...previews };
  }

  async function scrubAndMeasure(path, origin) {
    try {
      const boxes = await openBoxes(files, path);
      await scrubMovie(boxes);
      return await statedSeconds(boxes);
    } catch (error) {
      // These two mean a box that is missing or runs short.
      if (!(error instanceof RangeError || error instanceof TypeError)) throw error;
      // Alcove's own camera is never told where it is. Another app's file might still say.
      if (origin === 'camera') return null;
      throw unreadable('video', error);
    }
  }

  async function video(entry) {
    const stored = await moveRecordingIn(entry);
    if (stored.size > LIMITS.fileBytes) throw videoTooLarge(stored.size);
    const stated = await scrubAndMeasure(pathOf(stored.file), entry.origin);

    const uri = await files.uri(pathOf(stored.file), stored.mime);
    const [inspection] = await Promise.allSettled([devices.videos.inspect(uri)]);
    const { frameUri, ...measured } = inspection.value ?? {};
    const previews = frameUri && (await previewsOf(entry, frameUri));
    if (frameUri) await files.discard(frameUri);

    const durationSec = measured.durationSec ?? stated ?? entry.source.durationSec;
    if (!durationSec || !stored.size) throw unreadable('video', inspection.reason);
    if (entry.origin === 'picker' && durationSec > LIMITS.videoSeconds + VIDEO_SLACK_SECONDS) {
      throw videoTooLong(durationSec);
    }
    return { ...stored, ...measured, durationSec, ...previews };
  }

  async function voice(entry) {
    const stored = await moveRecordingIn(entry);
    if (!stored.size) throw unreadable('recording');
    const { durationSec = 0, waveform = [] } = entry.source;
    const stated = await statedSeconds(await openBoxes(files, pathOf(stored.file)));
    return { ...stored, durationSec: stated ?? durationSec, waveform };
  }

  return (entry) => ({ photo, video, voice })[entry.kind](entry);
}
