import { setMaxListeners } from 'node:events';
import fs from 'node:fs';
import { join } from 'node:path';
import { createLinks } from '../app/devices/links.js';
import { crypto } from './crypto.js';
import { createDatabase } from './database.js';
import { createFiles } from './files.js';
import { transport } from './transport.js';

// Every call in flight listens to its account's signal, and Node takes more than ten for a leak.
setMaxListeners(100);

function createKeyValueFile(file) {
  const load = () => (fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : {});
  const store = (key, value) => fs.writeFileSync(file, JSON.stringify({ ...load(), [key]: value }));

  return {
    get: async (key) => load()[key] ?? null,
    set: async (key, value) => store(key, value),
    remove: async (key) => store(key, undefined),
  };
}

/** A condition that starts true and that a test flips with `set`. */
function createSwitch() {
  const listeners = new Set();
  let current = true;

  return {
    subscribe(listener) {
      listeners.add(listener);
      queueMicrotask(() => listeners.has(listener) && listener(current));
      return () => void listeners.delete(listener);
    },
    set(value) {
      if (value === current) return;
      current = value;
      [...listeners].forEach((listener) => listener(value));
    },
  };
}

/** A phone without a screen, kept in `folder`. Making it again on the same folder is a restart. */
export function createNodeDevices(folder) {
  const subfolder = (name) => {
    fs.mkdirSync(join(folder, name), { recursive: true });
    return join(folder, name);
  };

  return {
    database: createDatabase(subfolder('databases')),
    files: createFiles(subfolder('files')),
    secrets: createKeyValueFile(join(folder, 'secrets.json')),
    settings: createKeyValueFile(join(folder, 'settings.json')),
    crypto: { ...crypto },
    transport: { ...transport },
    network: createSwitch(),
    lifecycle: createSwitch(),
    links: createLinks(null),
    system: {
      name: 'Node',
      confirmOwner: async () => true,
      keepAwake: async () => () => {},
    },
  };
}
