import { StartupError } from '../core/errors.js';
import { openFolderStore } from './folder.js';

/**
 * Opens the place where sealed bytes are kept. A store holds parts, each named by `{postId, id}`,
 * written once and never changed, so an object store can do the job as well as a folder.
 * - `write(part, chunks)` takes an async iterable, and resolves once all of it is durable.
 * - `read(part, start, end)` yields the bytes before `end`. A chunk is valid until the next.
 * - `remove(part)` and `removePost(postId)` also succeed when there is nothing to remove.
 */
export const openStore = (settings) =>
  openFolderStore(settings.mediaDir).catch((cause) => {
    throw new StartupError(`MEDIA_DIR cannot be written to: ${cause.code}.`, { cause });
  });
