import { once } from 'node:events';
import http from 'node:http';
import { API_PREFIX } from '@alcove/common/names.js';
import { WebSocket, WebSocketServer } from 'ws';

/** Takes the first fault that matches out of `faults`, so that each strikes once. */
function strike(faults, text) {
  const index = faults.findIndex(({ pattern }) => pattern.test(text));
  return index < 0 ? null : faults.splice(index, 1)[0];
}

/** Socket.IO's events are `42`, an optional acknowledgement number, and `[name, payload]`. */
function readFrame(from, text) {
  const [event, payload] = JSON.parse(/^42\d*(\[.*)$/s.exec(text)?.[1] ?? '[]');
  return { from, text, event, payload };
}

function refuse(response, status) {
  if (!status) return response.destroy();
  const error = { code: 'injected', message: 'The test refused this call.' };
  return response
    .writeHead(status, { 'content-type': 'application/json', 'access-control-allow-origin': '*' })
    .end(JSON.stringify({ error }));
}

/**
 * One phone's way to the server: a loopback proxy that logs what passes, and can be cut or made to
 * fail. A `pattern` is a RegExp, tried on calls such as `PUT /media/…` or on a frame's text.
 */
export async function openLine(serverUrl) {
  const requests = [];
  const frames = [];
  const faults = { requests: [], frames: [] };
  const connections = new Set();
  let isConnected = true;
  let carriesSockets = true;

  function log(request) {
    const { method, headers } = request;
    const path = request.url.replace(API_PREFIX, '');
    const entry = { call: `${method} ${path}`, method, path, headers, body: '', size: 0 };
    const decoder = new TextDecoder();
    request.on('data', (chunk) => {
      entry.size += chunk.length;
      if (headers['content-type'] === 'application/octet-stream') return;
      entry.body += decoder.decode(chunk, { stream: true });
    });
    requests.push(entry);
    return entry;
  }

  function relayCall(request, response) {
    const { method, headers } = request;
    // A browser's preflight is not the app's doing, and a phone sends none.
    const entry = method === 'OPTIONS' ? {} : log(request);
    const fault = entry.call && strike(faults.requests, entry.call);
    if (fault?.status !== undefined) {
      request.on('end', () => refuse(response, (entry.status = fault.status)));
      return;
    }

    const onward = http.request(serverUrl + request.url, { method, headers, agent: false });
    onward.on('error', () => response.headersSent || response.destroy());
    onward.on('response', async (reply) => {
      entry.status = reply.statusCode;
      reply.on('error', () => response.destroy());
      await fault?.beforeReply(response);
      reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    });
    response.on('close', () => onward.destroy());
    request.pipe(onward).on('unpipe', () => request.resume());
  }

  function relayFrames(from, source, target) {
    source.on('message', (data) => {
      const frame = readFrame(from, String(data));
      frames.push(frame);
      const copies = strike(faults.frames, frame.text)?.copies ?? 1;
      for (let n = 0; n < copies; n++) target.send(frame.text);
    });
    source.on('close', () => target.close()).on('error', () => target.terminate());
  }

  const sockets = new WebSocketServer({ noServer: true });
  function relaySocket(request, connection, head) {
    if (!carriesSockets) return void connection.destroy();
    const server = new WebSocket(serverUrl + request.url);
    connection.on('close', () => server.close()).on('error', () => server.terminate());
    server.on('error', () => connection.destroy());
    server.on('open', () =>
      sockets.handleUpgrade(request, connection, head, (phone) => {
        relayFrames('phone', phone, server);
        relayFrames('server', server, phone);
      }),
    );
  }

  const proxy = http.createServer({ keepAliveTimeout: 0 }, relayCall).on('upgrade', relaySocket);
  proxy.on('connection', (connection) => {
    connections.add(connection.on('close', () => connections.delete(connection)));
    if (!isConnected) connection.destroy();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function setConnected(value) {
    isConnected = value;
    if (!value) connections.forEach((connection) => connection.destroy());
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    requests,
    frames,
    setConnected,
    calls: (pattern) => requests.filter(({ call }) => pattern.test(call)),

    clearLog() {
      requests.length = frames.length = 0;
    },

    /** The server never sees the call. Without a `status`, the connection breaks. */
    failNext: (pattern, status = 0) => void faults.requests.push({ pattern, status }),

    /** The server acts on the call, and the phone never hears of it. */
    loseNextReply: (pattern) =>
      void faults.requests.push({ pattern, beforeReply: (response) => response.destroy() }),

    /** `reached` resolves when the server has answered. The phone hears after `release()`. */
    holdNextReply(pattern) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      const reached = new Promise((resolve) => {
        function beforeReply() {
          resolve();
          return released;
        }
        faults.requests.push({ pattern, beforeReply });
      });
      return { reached, release };
    },

    loseNextFrame: (pattern) => void faults.frames.push({ pattern, copies: 0 }),
    repeatNextFrame: (pattern) => void faults.frames.push({ pattern, copies: 2 }),

    /** From now on new sockets fail, while HTTP still passes. */
    blockSockets() {
      carriesSockets = false;
    },

    clearFaults() {
      faults.requests.length = faults.frames.length = 0;
    },

    close() {
      setConnected(false);
      return new Promise((resolve) => proxy.close(resolve));
    },
  };
}
