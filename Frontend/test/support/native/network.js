import http from 'node:http';
import { buffer, text } from 'node:stream/consumers';
import NodeWebSocket from 'ws';
import NodeRequest from 'xhr2';
import { addListener, phone } from '../phone.js';

const { SharedObject } = globalThis.expo;

/** Only this computer can be reached: directly, or by a name in `phone.hosts`. */
function route(url) {
  const [, scheme, host, rest] = /^(http|ws)s?:\/\/([^/]+)(.*)$/.exec(url);
  if (host.startsWith('127.0.0.1:')) return url;
  if (!phone.hosts.has(host)) throw new Error(`The app called ${host}, which is not its server.`);
  return `${scheme}://127.0.0.1:${phone.hosts.get(host)}${rest}`;
}

export class XMLHttpRequest extends NodeRequest {
  open(method, url) {
    super.open(method, route(url));
  }
}

export class WebSocket extends NodeWebSocket {
  constructor(url) {
    super(route(url));
  }
}

/** One HTTP request that can be cancelled. */
export class Exchange extends SharedObject {
  send(url, method, headers, body) {
    return new Promise((resolve, reject) => {
      if (this.cancelled || !phone.online) throw new Error('The request did not go out.');
      this.request = http.request(route(url), { method, headers, agent: false }, resolve);
      this.request.on('error', reject).end(body);
    });
  }
  cancel() {
    this.cancelled = true;
    this.request?.destroy(new Error('Cancelled'));
  }
}

class NativeRequest extends Exchange {
  constructor(response) {
    super();
    this.response = response;
  }
  async start(url, { method, headers }, body) {
    this.response.reply = await this.send(url, method, Object.fromEntries(headers), body);
  }
}

class NativeResponse extends SharedObject {
  get status() {
    return this.reply.statusCode;
  }
  get _rawHeaders() {
    return Object.entries(this.reply.headers);
  }
  async startStreaming() {
    this.reply
      .on('data', (chunk) => this.emit('didReceiveResponseData', new Uint8Array(chunk)))
      .on('end', () => this.emit('didComplete'))
      .on('error', (error) => this.emit('didFailWithError', error.message));
    return null;
  }
  cancelStreaming() {
    this.reply.destroy();
  }
  async arrayBuffer() {
    return new Uint8Array(await buffer(this.reply)).buffer;
  }
  text() {
    return text(this.reply);
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };

export const ExpoNetwork = {
  addListener,
  getNetworkStateAsync: async () => ({ isConnected: phone.online }),
};
