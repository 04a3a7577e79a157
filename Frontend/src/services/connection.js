import EventEmitter from 'eventemitter3';
import { io } from 'socket.io-client';
import { TIMEOUT_MS } from './api.js';
import { cancelledError, offlineError } from './errors.js';

const FIRST_PAUSE_MS = 250;
const LONGEST_PAUSE_MS = 20_000;

const backoff = (attempt) =>
  Math.min(FIRST_PAUSE_MS * 2 ** attempt, LONGEST_PAUSE_MS) * (0.5 + Math.random());

/** The account's one socket, tied to the foreground and the network. It decides what "online" is. */
export function createConnection(account, token) {
  const moments = new EventEmitter();
  // Socket.IO would take a path in the address for a namespace.
  const { origin, pathname } = new URL(`${account.apiUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    timeout: TIMEOUT_MS,
    reconnectionDelay: FIRST_PAUSE_MS,
    reconnectionDelayMax: LONGEST_PAUSE_MS,
  });
  let online = true;
  let inForeground = true;
  let hasNetwork = true;
  let refusals = 0;

  function setOnline(value) {
    if (online === value) return;
    online = value;
    account.changes.emit('online');
  }

  function open() {
    if (inForeground && !account.signal.aborted && !socket.active) socket.connect();
  }

  function reopen() {
    socket.disconnect();
    open();
  }

  /** Resolves at the next connection or after a backoff; rejects if `signal` or the account ends. */
  function retryPause(attempt, signal) {
    const signals = signal ? [account.signal, signal] : [account.signal];
    return new Promise((resolve, reject) => {
      const finish = () => {
        clearTimeout(timer);
        moments.off('connect', finish);
        for (const each of signals) each.removeEventListener('abort', finish);
        if (signals.some((each) => each.aborted)) reject(cancelledError());
        else resolve();
      };
      const timer = setTimeout(finish, backoff(attempt));
      moments.on('connect', finish);
      for (const each of signals) each.addEventListener('abort', finish);
      if (signals.some((each) => each.aborted)) finish();
    });
  }

  // Socket.IO does not retry once the server has said no. HTTP tells whether the token has ended.
  function recoverFromRefusal() {
    account.background(account.api.get('/users/me'));
    account.background(retryPause(refusals++).then(open));
  }

  socket.on('connect', () => {
    refusals = 0;
    setOnline(true);
    moments.emit('connect');
  });
  socket.on('connect_error', () => {
    setOnline(false);
    if (!socket.active) recoverFromRefusal();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') recoverFromRefusal();
  });

  function followLifecycle(active) {
    inForeground = active;
    if (active) open();
    else socket.disconnect();
  }

  // The phone can be wrong about having no network, so the socket keeps trying either way.
  function followNetwork(present) {
    if (present === hasNetwork) return;
    hasNetwork = present;
    if (!present) setOnline(false);
    reopen();
  }

  return {
    get online() {
      return online;
    },

    start() {
      const stops = [
        account.devices.lifecycle.subscribe(followLifecycle),
        account.devices.network.subscribe(followNetwork),
        () => socket.disconnect(),
      ];
      account.signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
      open();
    },

    /** Listens to a socket event, and returns the function that stops listening. */
    on(event, listener) {
      socket.on(event, listener);
      return () => socket.off(event, listener);
    },

    /** Sends an event and resolves to its acknowledgement. */
    async request(event, payload) {
      if (!socket.connected) throw offlineError();
      const askedOn = socket.id;
      try {
        return await socket.timeout(TIMEOUT_MS).emitWithAck(event, payload);
      } catch {
        if (socket.id === askedOn) reopen();
        throw offlineError();
      }
    },

    /** Waits longer for each `attempt`, with jitter, and ends early when the socket connects. */
    retryPause,
  };
}
