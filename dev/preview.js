import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { StartupError } from '../Backend/src/core/errors.js';
import { DEV_APP, spawnExpo } from './expo.js';

const STOP_GRACE_MS = 3000;

/** Expo's development server. Its output is held back until `showOutput`, or until it fails. */
export function startPreview({ appPort, lanAddress, localApiUrl, publicApiUrl }) {
  const expo = spawnExpo(
    DEV_APP,
    ['start', '--port', appPort, lanAddress ? '--lan' : '--localhost'],
    {
      EXPO_PUBLIC_API_URL: publicApiUrl,
      EXPO_PUBLIC_BROWSER_API_URL: localApiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? '127.0.0.1',
    },
  );
  const exited = once(expo, 'exit');
  const isRunning = () => expo.exitCode === null && expo.signalCode === null;

  let held = [];
  for (const stream of [expo.stdout, expo.stderr]) {
    stream.on('data', (text) => (held ? held.push(text) : process.stdout.write(text)));
  }
  const printHeld = () => held?.splice(0).forEach((text) => process.stderr.write(text));

  async function fetchPage(url) {
    while (isRunning()) {
      const response = await fetch(url).catch(() => sleep(250));
      if (response) return response.text();
    }
    return ended();
  }

  async function ended() {
    await exited;
    // Ctrl-C reaches Expo too, and may end it before this process has heard of it.
    await sleep(100);
    if (!expo.killed && expo.exitCode) printHeld();
    throw new StartupError('Expo has stopped: see its output above.');
  }

  return {
    /** Rejects when Expo ends. */
    ended,

    /** Builds the app, so that the browser's first visit does not wait on a blank page. */
    async warmUp() {
      const url = `http://127.0.0.1:${appPort}`;
      const [, script] = /<script src="([^"]+)"/.exec(await fetchPage(url)) ?? [];
      const bundle = script && (await fetch(new URL(script, url)));
      await bundle?.arrayBuffer();
      if (!bundle?.ok) printHeld();
    },

    showOutput: () => void (held = null),

    async close() {
      held = [];
      expo.kill();
      const deadline = setTimeout(() => expo.kill('SIGKILL'), STOP_GRACE_MS);
      await exited;
      clearTimeout(deadline);
    },
  };
}
