import { createApp } from './api/app.js';
import { openDatabase } from './core/database.js';
import { StartupError } from './core/errors.js';
import { createHooks } from './core/hooks.js';
import { createLog } from './core/log.js';
import { migrate } from './core/migrate.js';
import { importFolder } from './core/modules.js';
import { createTaskRunner } from './core/taskRunner.js';
import { createVault } from './core/vault.js';
import { claimMasterKey } from './repositories/system.js';
import { createSockets } from './websockets/sockets.js';

const SHUTDOWN_GRACE_MS = 10_000;

async function checkMasterKey({ db, vault }) {
  const expected = await claimMasterKey(db, vault.keyId);
  if (expected !== vault.keyId) {
    throw new StartupError(
      `MASTER_KEY is key ${vault.keyId}, but this database was made with key ${expected}.`,
    );
  }
}

/** Lets calls in progress finish, but not for ever. */
async function closeApp(app) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/**
 * Puts a server together from its settings and its links to the outside:
 * `mailer.send({to, subject, text})`, `sms.send({to, text})` and the app `stores`.
 */
export function createServer({ settings, mailer, sms, stores, logStream }) {
  const log = createLog(settings.logLevel, logStream);
  const vault = createVault(settings.masterKey);
  const hooks = createHooks();
  const context = { settings, mailer, sms, stores, log, vault, hooks, services: {} };
  const closers = [];
  let closing;

  async function openServices() {
    await migrate(settings.databaseUrl, log);
    context.db = openDatabase(settings.databaseUrl, settings.databasePoolSize, log);
    closers.push(context.db.close);
    await checkMasterKey(context);

    const sockets = await createSockets(context);
    context.events = sockets.events;
    // Last of all, even after the database, so that other processes hear of the last commit.
    closers.unshift(sockets.close);
    context.tasks = await createTaskRunner(context);
    closers.push(context.tasks.stop);

    for (const [name, create] of await importFolder(new URL('services/', import.meta.url))) {
      context.services[name] = create(context);
    }
    await hooks.run('start');
    return sockets;
  }

  async function listen() {
    const sockets = await openServices();
    const app = await createApp(context);
    sockets.attach(app);
    closers.push(() => closeApp(app));
    await app.ready();
    const { host, port } = settings;
    const url = await app.listen({ host, port }).catch((cause) => {
      const message = `Cannot listen on HOST ${host}, PORT ${port}: ${cause.code}.`;
      throw Object.assign(new StartupError(message, { cause }), { code: cause.code });
    });
    context.tasks.start();
    return url;
  }

  async function closeInTurn() {
    while (closers.length) await closers.pop()();
  }

  const close = () => (closing ??= closeInTurn());

  async function abandon(error) {
    await close();
    throw error;
  }

  return {
    context,
    /** Migrates, starts everything and resolves to the server's address. */
    listen: () => listen().catch(abandon),
    /** For commands: readies `context` with no port and no timed tasks. Events still reach phones. */
    open: () => openServices().then(() => context, abandon),
    close,
  };
}
