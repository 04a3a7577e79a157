import { join } from 'node:path';
import { createMailer } from '../Backend/src/core/mailer.js';
import { readSettings } from '../Backend/src/core/settings.js';
import { createServer } from '../Backend/src/server.js';
import { sandboxStores } from './sandboxStore/stores.js';

/** The real server, handed stand-ins for what a developer's computer lacks. */
export function createDevServer({ options, database, mailbox, onText }) {
  const settings = {
    ...readSettings({
      LOG_LEVEL: 'warn',
      // Every member here shares one address, and signs in far more often than a person would.
      RATE_LIMIT_FACTOR: '20',
      CONTACT_EMAIL: 'hello@alcove.example',
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      MASTER_KEY: database.masterKey,
      MEDIA_DIR: join(database.folder, 'media'),
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Alcove <hello@alcove.example>',
      HOST: options.host,
      PORT: options.apiPort,
      PUBLIC_URL: options.localApiUrl,
    }),
    // A production server would refuse this: plain HTTP beyond loopback.
    publicUrl: options.publicApiUrl,
  };

  return createServer({
    settings,
    mailer: createMailer(settings),
    sms: { send: async (message) => onText(message) },
    stores: sandboxStores,
  });
}
