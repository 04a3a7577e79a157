/** Reading and blanking the boxes of an MP4 or QuickTime file, a piece at a time. */

const PIECE_BYTES = 256 * 1024;
const FREE = Uint8Array.from('free', (letter) => letter.charCodeAt(0));

export const fourLetters = (view, at) =>
  String.fromCharCode(...[0, 1, 2, 3].map((index) => view.getUint8(at + index)));

export const uint64 = (view, at) => view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

/** A box is `{type, start, body, end}`, as offsets in the file. `root` spans the whole file. */
export async function openBoxes(files, path) {
  const root = { body: 0, end: await files.size(path) };

  async function view(offset, length) {
    const bytes = await files.read(path, offset, length);
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  async function boxAt(start, limit) {
    if (limit - start < 8) return null;
    const head = await view(start, Math.min(16, limit - start));
    const type = fourLetters(head, 4);
    const isLong = head.getUint32(0) === 1 && head.byteLength === 16;
    const body = start + (isLong ? 16 : 8);
    const end = start + ((isLong ? uint64(head, 8) : head.getUint32(0)) || limit - start);
    // The last box of a file that was cut off claims more room than there is.
    return end < body ? null : { type, start, body, end: Math.min(end, limit), isCut: end > limit };
  }

  async function children(parent, type) {
    const found = [];
    let box = await boxAt(parent.body, parent.end);
    for (; box; box = await boxAt(box.end, parent.end)) {
      if (!type || box.type === type) found.push(box);
    }
    return found;
  }

  /** Follows a path of types down from `parent`. */
  async function find(parent, ...types) {
    let box = parent;
    for (const type of types) box &&= (await children(box, type))[0];
    return box;
  }

  /** The contents of a box, or the first `length` bytes of them. */
  const contents = (box, length = Infinity) => view(box.body, Math.min(length, box.end - box.body));

  async function zero(from, to) {
    for (let at = from; at < to; at += PIECE_BYTES) {
      await files.write(path, new Uint8Array(Math.min(PIECE_BYTES, to - at)), at);
    }
  }

  /** Turns a box into padding of the same size. It is renamed first, so the file always plays. */
  async function blank(box) {
    await files.write(path, FREE, box.start + 4);
    await zero(box.body, box.end);
  }

  return { root, children, find, contents, zero, blank };
}

/** The length that a movie's header states, or null if the file has no such header. */
export async function statedSeconds(boxes) {
  const header = await boxes.find(boxes.root, 'moov', 'mvhd');
  if (!header) return null;
  const view = await boxes.contents(header, 32);
  const seconds = view.getUint8(0)
    ? uint64(view, 24) / view.getUint32(20)
    : view.getUint32(16) / view.getUint32(12);
  return Number.isFinite(seconds) && seconds > 0 ? seconds : null;
}
