import { StartupError } from '../core/errors.js';
import { openFolderStore } from './folder.js';
import { openS3Store } from './s3.js';

/**
 * Opens the place where sealed bytes are kept. A store holds parts, each named by `{postId, id}`,
 * written once and never changed, so an object store can do the job as well as a folder.
 * - `write(part, chunks)` takes an async iterable, and resolves once all of it is durable.
 * - `read(part, start, end)` yields the bytes before `end`. A chunk is valid until the next.
 * - `remove(part)` and `removePost(postId)` also succeed when there is nothing to remove.
 */
export const openStore = ({ s3, mediaDir }) =>
  (s3 ? openS3Store(s3) : openFolderStore(mediaDir)).catch((cause) => {
    const fault = s3 ? 'S3_BUCKET cannot be read at S3_ENDPOINT' : 'MEDIA_DIR cannot be written to';
    const code = [cause.code, cause.cause?.code].find((value) => typeof value === 'string');
    throw new StartupError(`${fault}: ${code ?? cause.message}.`, { cause });
  });
