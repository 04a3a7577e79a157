import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export const DEV_APP = join(import.meta.dirname, 'app');
export const SHIPPED_APP = join(import.meta.dirname, '../Frontend');

/** Expo needs no account and no internet, broadcasts nothing, and opens no window by itself. */
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export const spawnExpo = (project, args, env) =>
  spawn(process.execPath, [CLI, ...args], {
    cwd: project,
    env: { ...process.env, ...SELF_CONTAINED, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });

/** Makes a production build in `folder`. Expo's output is shown only if it fails. */
export async function exportApp(project, folder, args, env) {
  const expo = spawnExpo(project, ['export', '--output-dir', folder, ...args], env);
  let output = '';
  for (const stream of [expo.stdout, expo.stderr]) stream.on('data', (text) => (output += text));
  const [code] = await once(expo, 'close');
  if (code !== 0) throw new Error(`expo export failed:\n${output}`);
}
