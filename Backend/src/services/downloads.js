import { notFound } from '../core/errors.js';
import * as media from '../repositories/media.js';

export default function createDownloads({ db, services }) {
  return {
    /** A whole file that the viewer may see: its `size`, and `read(start, end)` for its bytes. */
    async open(viewerId, mediaKey) {
      const file = await media.findVisible(db, viewerId, mediaKey);
      if (!file) throw notFound('file');

      async function* read(start, end) {
        for (const part of await media.partsBetween(db, mediaKey, start, end)) {
          yield* services.storage.read(
            { postId: file.postId, id: part.id },
            Math.max(start - part.start, 0),
            Math.min(end - part.start, part.length),
          );
        }
      }
      return { size: file.size, read };
    },
  };
}
