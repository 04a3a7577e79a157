import { EVENTS, HINT_TOPICS } from '@alcove/common/names.js';
import { Server } from 'socket.io';
import { reportError } from '../core/errors.js';
import { createEvents } from './events.js';
import { GatheringWebSocketServer } from './gathering.js';
import { createRelay } from './relay.js';
import { createCounter, createDispatcher } from './requests.js';

export const MAX_EVENT_BYTES = 128 * 1024;
const CONNECTIONS_PER_MINUTE = 240;

/** A socket signs in at the handshake, and joins one room named by its member and one by its token. */
export async function createSockets(context) {
  const { settings, services, log } = context;
  const count = createCounter(settings);
  const dispatch = await createDispatcher(context, count);
  const io = new Server({
    transports: ['websocket'],
    wsEngine: GatheringWebSocketServer,
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    connectTimeout: 15_000,
  });

  function deliverHere({ rooms, event, payload, disconnect }) {
    const occupied = rooms.filter((room) => io.sockets.adapter.rooms.has(room));
    if (!occupied.length) return;
    if (disconnect) io.local.in(occupied).disconnectSockets(true);
    else io.local.to(occupied).emit(event, payload);
  }

  async function dropSignedOut(sockets) {
    const live = new Set(
      await services.auth.liveTokensAmong(sockets.map(({ data }) => data.tokenId)),
    );
    sockets
      .filter(({ data }) => !live.has(data.tokenId))
      .forEach((socket) => socket.disconnect(true));
  }

  const relay = createRelay(io, context, {
    onDelivery: deliverHere,
    async onGap() {
      await dropSignedOut([...io.sockets.sockets.values()]);
      io.local.emit(EVENTS.syncHint, { topics: HINT_TOPICS });
    },
  });

  io.use(async (socket, next) => {
    try {
      socket.data = await services.auth.identify(socket.handshake.auth.token);
      count(`connect ${socket.data.memberId}`, CONNECTIONS_PER_MINUTE);
      next();
    } catch (error) {
      const { status, code, message } = reportError(log, error);
      next(Object.assign(new Error(code), { data: { status, code, message } }));
    }
  });

  io.on('connection', (socket) => {
    socket.join([socket.data.memberId, socket.data.tokenId]);
    socket.onAny((event, ...args) => dispatch(socket, event, args));
    // A sign-out between the handshake and joining the rooms would have found nothing to close.
    dropSignedOut([socket]).catch(() => socket.conn.close());
  });

  await relay.ready();

  return {
    events: createEvents((delivery) => {
      deliverHere(delivery);
      relay.send(delivery);
    }),

    attach(app) {
      io.attach(app.server);
      // Dropping the transport, unlike a disconnect, makes phones reconnect to another process.
      app.addHook('preClose', async () => void io.engine.close());
    },

    async close() {
      await relay.drain();
      // Socket.IO cannot close a server that was never attached, as in a command.
      await (io.engine ? io : io.sockets.adapter).close();
      await relay.close();
    },
  };
}
