import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import sirv from 'sirv';
import { DEV_APP, exportApp } from '../../../dev/expo.js';

/** Builds the app for the browser once, and serves it to all workers at JOURNEY_APP_URL. */
export default async function serveApp() {
  const kept = process.env.WEB_BUILD_DIR;
  // Expo empties the folder that it exports to, so it is never given the one that was named.
  const folder = kept ? resolve(kept, 'alcove-web') : await mkdtemp(join(tmpdir(), 'alcove-web-'));
  if (!existsSync(join(folder, 'index.html'))) {
    await exportApp(DEV_APP, folder, ['--platform', 'web', '--no-minify']);
  }

  const server = createServer(sirv(folder, { single: true, etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.JOURNEY_APP_URL = `http://127.0.0.1:${server.address().port}`;

  return async () => {
    server.close();
    if (!kept) await rm(folder, { recursive: true });
  };
}
