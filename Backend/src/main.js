import { StartupError } from './core/errors.js';
import { createMailer } from './core/mailer.js';
import { readSettings } from './core/settings.js';
import { createServer } from './server.js';

try {
  const settings = readSettings(process.env);
  const server = createServer({ settings, mailer: createMailer(settings) });
  await server.listen();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(`Alcove cannot start.\n${error.message}`);
  process.exitCode = 1;
}
