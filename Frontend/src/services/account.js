import EventEmitter from 'eventemitter3';
import { bearer, createApi } from './api.js';
import { AREAS } from './areas.js';
import { createConnection } from './connection.js';
import { openDatabase } from './database/index.js';
import { asAppError, replyError } from './errors.js';
import { createOutbox } from './outbox.js';
import { createSync } from './sync.js';

const databaseName = (id) => `alcove-${id}.db`;
const homeFolder = (id) => `accounts/${id}`;

/**
 * Opens everything that belongs to one account on this phone: its database, folders, client and
 * areas. None of it is shared with another account, so a late reply can only reach its own.
 * Nothing touches the network until `start`.
 */
export async function openAccount({ id, token, user, apiUrl, devices, onNotice, onUnauthorized }) {
  const changes = new EventEmitter();
  const lifetime = new AbortController();
  const home = homeFolder(id);
  const folders = { media: `${home}/media`, cache: `${home}/cache`, scratch: `${home}/scratch` };
  await devices.files.remove(folders.scratch);
  const db = await openDatabase({ device: devices.database, name: databaseName(id), changes });
  let me = null;

  function failure(status, body) {
    const error = replyError(status, body);
    if (error.kind === 'unauthorized' && !lifetime.signal.aborted) onUnauthorized();
    return error;
  }

  /** Shows a fault that no screen is waiting on. The network's ups and downs are not faults. */
  function report(thrown) {
    const error = asAppError(thrown);
    if (lifetime.signal.aborted || error.kind !== 'local') return;
    if (error.code === 'unexpected') console.error(thrown);
    account.notice(error.message, 'danger');
  }

  const authHeaders = bearer(token);
  const account = {
    id,
    apiUrl,
    devices,
    folders,
    changes,
    db,
    authHeaders,
    failure,
    report,
    signal: lifetime.signal,
    api: createApi({ apiUrl, headers: authHeaders, signal: lifetime.signal, failure }),
    notice: (text, tone = 'info') => onNotice({ text, tone }),
    background: (promise) => Promise.resolve(promise).catch(report),
    me: () => me,

    async setMe(next) {
      if (JSON.stringify(next) === JSON.stringify(me)) return;
      await db.write([], async (tx) => {
        await account.users.remember(tx, [next]);
        me = next;
      });
      changes.emit('me');
    },

    async start() {
      await Promise.all(areas.map((area) => account.background(area.start?.())));
      for (const part of [account.sync, account.connection, account.outbox]) part.start();
    },

    /** With `forget`, all that came from other people goes; own posts and the outbox stay. */
    async close({ forget = false } = {}) {
      lifetime.abort();
      if (!forget) return db.close();
      try {
        await db.close(async (tx) => {
          for (const area of areas) await area.forgetReceived?.(tx);
        });
      } finally {
        await devices.files.remove(folders.cache);
      }
    },
  };

  account.connection = createConnection(account, token);
  account.sync = createSync(account);
  account.outbox = createOutbox(account);
  const areas = Object.entries(AREAS).map(([name, create]) => (account[name] = create(account)));

  me = await account.users.get(id);
  if (user) await account.setMe(user);
  return account;
}

/** Removes all that this phone holds of a closed account. */
export async function eraseAccountData(devices, id) {
  await devices.database.remove(databaseName(id));
  await devices.files.remove(homeFolder(id));
}
