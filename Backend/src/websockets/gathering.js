import { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';

/**
 * Stands between a WebSocket and its connection, so that the frames of one turn of the event loop
 * leave in one write. Corking alone would not do: Socket.IO holds each frame back until the last
 * has been written, so a write counts as done as soon as the connection has room for it.
 */
class GatheringStream extends Duplex {
  #socket;

  constructor(socket) {
    super();
    this.#socket = socket;
    socket.setTimeout(0);
    socket.on('data', (chunk) => this.push(chunk) || socket.pause());
    socket.on('end', () => this.push(null));
    socket.on('error', (error) => this.destroy(error));
    socket.on('close', () => this.destroy());
  }

  _read() {
    this.#socket.resume();
  }

  _writev(chunks, done) {
    const socket = this.#socket;
    if (!socket.writableCorked) {
      socket.cork();
      setImmediate(() => socket.uncork());
    }
    for (const { chunk } of chunks) socket.write(chunk);
    if (socket.writableNeedDrain) socket.once('drain', done);
    else done();
  }

  _final(done) {
    this.#socket.end(done);
  }

  _destroy(error, done) {
    this.#socket.destroy();
    done(error);
  }
}

/** For Socket.IO's `wsEngine`. A message makes two frames for each member, and writes are dear. */
export class GatheringWebSocketServer extends WebSocketServer {
  handleUpgrade(request, socket, head, onUpgrade) {
    super.handleUpgrade(request, new GatheringStream(socket), head, onUpgrade);
  }
}
