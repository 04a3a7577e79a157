import { S3mini } from 's3mini';

/**
 * A part is stored as numbered objects of this size, so changing it makes stored parts unreadable.
 * It bounds a transfer's memory, and no call to the store lasts as long as a slow phone takes.
 * Multipart uploads would do neither for less than 5 MiB, and a crash would leave them behind.
 */
export const OBJECT_BYTES = 4 * 1024 * 1024;

/** Short enough that the app, which waits 15 s on a stall, hears the 503. */
const TIMEOUT_MS = 7000;

/** Calls `endpoint` with these keys, and nothing else: no other source of keys, no redirect. */
export const createS3Client = ({ endpoint, bucket, region, accessKeyId, secretAccessKey }) =>
  new S3mini({
    endpoint: `${endpoint}/${bucket}`,
    region,
    accessKeyId,
    secretAccessKey,
    requestAbortTimeout: TIMEOUT_MS,
    fetch: (url, request) => fetch(url, { ...request, redirect: 'error' }),
  });

async function* inObjects(chunks) {
  let held = [];
  let room = OBJECT_BYTES;
  for await (let chunk of chunks) {
    while (chunk.length >= room) {
      yield Buffer.concat([...held, chunk], OBJECT_BYTES);
      [chunk, held, room] = [chunk.subarray(room), [], OBJECT_BYTES];
    }
    held.push(chunk);
    room -= chunk.length;
  }
  if (room < OBJECT_BYTES) yield Buffer.concat(held);
}

/** A store of parts in a bucket. index.js says what each method promises. */
export async function openS3Store(settings) {
  const s3 = createS3Client(settings);
  const prefixOf = ({ postId, id }) => `${postId}/${id}.`;

  async function list(prefix, limit) {
    const objects = await s3.listObjects('/', prefix, limit);
    if (!objects) throw Object.assign(new Error('No such bucket.'), { code: 'NoSuchBucket' });
    return objects;
  }

  async function removeAll(prefix) {
    for (const { Key } of await list(prefix)) await s3.deleteObject(Key);
  }

  await list('', 1);

  return {
    async write(part, chunks) {
      let index = 0;
      for await (const bytes of inObjects(chunks)) {
        await (await s3.putObject(prefixOf(part) + index, bytes)).arrayBuffer();
        index += 1;
      }
    },

    async *read(part, start, end) {
      for (let at = start; at < end;) {
        const key = prefixOf(part) + Math.floor(at / OBJECT_BYTES);
        const from = at % OBJECT_BYTES;
        const length = Math.min(OBJECT_BYTES - from, end - at);
        const response = await s3.getObjectRaw(key, false, from, from + length);
        const bytes = Buffer.from(await response.arrayBuffer());
        if (bytes.length !== length) throw new RangeError('A stored part differs from its record.');
        at += length;
        yield bytes;
      }
    },

    remove: (part) => removeAll(prefixOf(part)),

    removePost: (postId) => removeAll(`${postId}/`),
  };
}
