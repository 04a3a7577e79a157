import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { API_PREFIX } from '@alcove/common/names.js';
import { createPost } from './members.js';

export const rangeHeader = (start, end, size) => ({
  'content-range': `bytes ${start}-${end - 1}/${size}`,
});

/** A new post with one file of random `bytes` still to send. `send(start, end)` sends a part. */
export async function beginUpload(owner, size) {
  const post = await createPost(owner, { files: 1 });
  const address = `/media/${post.items[0].mediaKey}`;
  const bytes = randomBytes(size);
  return {
    post,
    bytes,
    address,
    status: () => owner.ok.get(`${address}/status`),
    send: (start, end, headers) =>
      owner.put(address, bytes.subarray(start, end), {
        ...rangeHeader(start, end, size),
        ...headers,
      }),
  };
}

/** A PUT whose body the test writes at its own pace. `reply` has status 0 if the connection broke. */
export function openPut({ url }, member, address, headers, method = 'PUT') {
  const request = http.request(url + API_PREFIX + address, {
    method,
    agent: new http.Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${member.token}`,
      'content-type': 'application/octet-stream',
      ...headers,
    },
  });
  request.flushHeaders();
  const reply = new Promise((resolve) => {
    request.on('error', () => resolve({ status: 0 }));
    request.on('response', async (response) => {
      resolve({ status: response.statusCode, body: await json(response) });
      request.agent.destroy();
    });
  });
  return { request, reply };
}

/** The names of the parts that the media folder holds of a post. */
export function storedParts({ mediaDir }, { id }) {
  try {
    return fs.readdirSync(path.join(mediaDir, id.slice(0, 2), id));
  } catch (error) {
    if (error.code === 'ENOENT') return [];
    throw error;
  }
}
