import parseRange from 'range-parser';
import { ApiError } from '../core/errors.js';

const UNSATISFIABLE = -1;

/** The one range that a header asks for. HTTP lets a server ignore a malformed or multiple one. */
function chooseRange(reply, header, size) {
  const ranges = header?.startsWith('bytes=') ? parseRange(size, header, { combine: true }) : [];
  if (ranges === UNSATISFIABLE) {
    reply.header('content-range', `bytes */${size}`);
    throw new ApiError(416, 'bad_range', 'That range is outside the file.');
  }
  return ranges.length === 1 ? ranges[0] : null;
}

/** Resolves once the chunk's memory may be used again, or the caller has gone. */
const flushed = (response, chunk) =>
  new Promise((resolve) => {
    response.once('close', resolve).write(chunk, () => {
      response.off('close', resolve);
      resolve();
    });
  });

/**
 * Answers with a `{size, read(start, end)}` file, or the range of it that was asked for. It writes
 * each chunk itself, because a piped stream would queue chunks whose memory the store reuses.
 */
export async function sendFile(request, reply, { size, read }) {
  const range = chooseRange(reply, request.headers.range, size);
  const { start, end: last } = range ?? { start: 0, end: size - 1 };
  const response = reply.raw;

  function begin() {
    reply.hijack();
    response.writeHead(range ? 206 : 200, {
      ...reply.getHeaders(),
      ...(range && { 'content-range': `bytes ${start}-${last}/${size}` }),
      'accept-ranges': 'bytes',
      'content-length': last + 1 - start,
      'content-type': 'application/octet-stream',
    });
  }

  try {
    for await (const chunk of read(start, last + 1)) {
      // Until the store has given its first bytes, a fault can still be answered properly.
      if (!response.headersSent) begin();
      if (response.destroyed || request.method === 'HEAD') break;
      await flushed(response, chunk);
    }
    response.end();
  } catch (err) {
    if (!response.headersSent) throw err;
    request.log.warn({ err }, 'download cut short');
    response.destroy();
  }
}
