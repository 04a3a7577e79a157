import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';

const SLICE_BYTES = 64 * 1024;

/** Writes a slice at a time, so that progress follows what the socket has taken. */
function sendBody(request, bytes, onProgress, offset = 0) {
  if (offset >= bytes.length) {
    request.end();
    return;
  }
  const end = Math.min(offset + SLICE_BYTES, bytes.length);
  request.write(bytes.subarray(offset, end), (error) => {
    if (error) return;
    onProgress?.(end);
    sendBody(request, bytes, onProgress, end);
  });
}

export const transport = {
  async put({ url, headers, bytes, signal, onProgress }) {
    const response = await new Promise((resolve, reject) => {
      const request = (url.startsWith('https:') ? https : http).request(url, {
        method: 'PUT',
        headers: { ...headers, 'Content-Length': bytes.length },
        signal,
      });
      request.on('response', resolve).on('error', reject);
      sendBody(request, bytes, onProgress);
    });
    return { status: response.statusCode, body: await text(response) };
  },

  fetch: (url, options) => fetch(url, options),
};
