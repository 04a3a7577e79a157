import { StartupError } from './core/errors.js';
import { createMailer } from './core/mailer.js';
import { readSettings } from './core/settings.js';
import { createServer } from './server.js';
import { readStores } from './stores/index.js';

try {
  const settings = readSettings(process.env);
  const stores = readStores(process.env);
  const server = createServer({ settings, mailer: createMailer(settings), stores });
  await server.listen();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, server.close);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(`Alcove cannot start.\n${error.message}`);
  process.exitCode = 1;
}
