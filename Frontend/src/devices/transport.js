import { fetch } from 'expo/fetch';
import { File, Paths } from 'expo-file-system';
import { crypto } from './crypto.js';
import { files, writeInto } from './files.js';
import { UPLOAD_FOLDER } from './leftovers.js';

export const transport = {
  // Sent from a file: fetch reports no progress, and XMLHttpRequest would turn the bytes into
  // base64 on the JavaScript thread.
  async put({ url, headers, bytes, signal, onProgress }) {
    const part = new File(Paths.cache, UPLOAD_FOLDER, crypto.uuid());
    try {
      await writeInto(part, bytes);
      const { status, body } = await part.upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        // An iOS background session waits for the network instead of failing.
        sessionType: 'foreground',
        onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
      });
      return { status, body };
    } finally {
      await files.discard(part.uri);
    }
  },

  fetch: (url, options) => fetch(url, options),
};
