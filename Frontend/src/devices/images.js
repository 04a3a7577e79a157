import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { flaggingFullDisk } from './diskFull.js';
import { bitmapOnWhite, hasTransparency } from './formats/transparency.js';
import { releasing } from './releasing.js';

const SAMPLE_EDGE = 64;
const FLATTENED = 'flattened.bmp';

const unchanged = (context) => context;

/** Decodes `source` upright, applies `edit`, and lends the picture to `work`. */
async function withPicture(source, edit, work) {
  const picture = await releasing(ImageManipulator.manipulate(source), (context) =>
    edit(context).renderAsync(),
  ).catch((cause) => {
    throw new Error('The picture cannot be read.', { cause });
  });
  return releasing(picture, work);
}

function shrink(context, { width, height }, maxEdge) {
  const scale = maxEdge / Math.max(width, height);
  if (scale >= 1) return context;
  const scaled = (edge) => Math.max(1, Math.round(edge * scale));
  return context.resize({ width: scaled(width), height: scaled(height) });
}

function fit(context, { width, height }, { maxEdge, square }) {
  if (!square) return shrink(context, { width, height }, maxEdge);
  const edge = Math.min(width, height);
  const centre = {
    originX: Math.floor((width - edge) / 2),
    originY: Math.floor((height - edge) / 2),
    width: edge,
    height: edge,
  };
  return shrink(context.crop(centre), centre, maxEdge);
}

export function createImages(files) {
  // A decoded photo can take 200 MB, so only one is open at a time.
  const inTurn = pLimit(1);

  async function toPng(picture) {
    const { uri, base64 } = await picture.saveAsync({ format: SaveFormat.PNG, base64: true });
    await files.discard(uri);
    return toByteArray(base64);
  }

  // The manipulator cannot paint a background, and Android saves transparency as black. A small
  // sample spares ordinary photos the slow way round.
  async function withOpaque(picture, work) {
    const sample = await withPicture(picture, (it) => shrink(it, picture, SAMPLE_EDGE), toPng);
    if (!hasTransparency(sample)) return work(picture);
    try {
      await files.write(FLATTENED, bitmapOnWhite(await toPng(picture)));
      return await withPicture(await files.uri(FLATTENED, 'image/bmp'), unchanged, work);
    } finally {
      await files.remove(FLATTENED);
    }
  }

  async function saveJpeg(picture, { quality, base64 = false }) {
    const saved = await picture.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64 });
    const { uri, width, height } = saved;
    return { uri, width, height, ...(base64 && { base64: saved.base64 }) };
  }

  const convert = (uri, options) =>
    withPicture(uri, unchanged, (original) =>
      withPicture(
        original,
        (context) => fit(context, original, options),
        (fitted) => withOpaque(fitted, (opaque) => saveJpeg(opaque, options)),
      ),
    );

  return {
    toJpeg: (uri, options) => inTurn(() => flaggingFullDisk(() => convert(uri, options))),
  };
}
