import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { API_PREFIX } from '@alcove/common/names.js';
import { io } from 'socket.io-client';

/** Resolves to the first truthy result of `check`. */
export async function eventually(check, what = String(check)) {
  const start = Date.now();
  // A long wait is checked less often, so as not to slow the work that it waits for.
  const pause = () => sleep(Math.min(10 + (Date.now() - start) / 10, 100));
  for (; Date.now() - start < 20_000; await pause()) {
    const result = await check();
    if (result) return result;
  }
  return assert.fail(`Never happened: ${what}`);
}

async function openSocket(url, token) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  const heard = [];
  socket.onAny((event, payload) => heard.push({ event, payload }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  /** Waits for an event, takes it out of `heard` and returns its payload. */
  async function next(event, matches = () => true) {
    const isWanted = (entry) => entry.event === event && matches(entry.payload);
    const entry = await eventually(() => heard.find(isWanted), event);
    heard.splice(heard.indexOf(entry), 1);
    return entry.payload;
  }
  return Object.assign(socket, { heard, next });
}

/**
 * Calls the API over HTTP. `get(path, headers)` and `post`, `put`, `patch`, `delete`
 * `(path, body, headers)` resolve to `{status, headers, body}`. The same under `ok` insist on
 * success and resolve to the body. Bytes are sent and returned as they are.
 */
export function createClient(url, token) {
  async function call(method, path, body, headers) {
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(url + (path.startsWith(API_PREFIX) ? '' : API_PREFIX) + path, {
      method,
      body: isBytes ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          'content-type': `application/${isBytes ? 'octet-stream' : 'json'}`,
        }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  async function succeed(method, path, ...rest) {
    const { status, body } = await call(method, path, ...rest);
    assert.ok(status < 300, `${method} ${path} gave ${status} ${JSON.stringify(body.error)}`);
    return body;
  }

  const verbs = (send) => ({
    get: (path, headers) => send('GET', path, undefined, headers),
    post: (...args) => send('POST', ...args),
    put: (...args) => send('PUT', ...args),
    patch: (...args) => send('PATCH', ...args),
    delete: (...args) => send('DELETE', ...args),
  });

  return { token, call, ...verbs(call), ok: verbs(succeed), connect: () => openSocket(url, token) };
}
