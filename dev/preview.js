import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { StartupError } from '../Backend/src/core/errors.js';
import { DEV_APP, spawnExpo } from './expo.js';

const STOP_GRACE_MS = 3000;
/** What Expo prints at every page load, which would bury the sign-in codes. */
const ROUTINE =
  /Web Bundled|React DevTools|Running application|"rootTag"|Development-level|Performance optimi/;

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
  // A crash of the server must not leave Expo holding its port.
  process.once('exit', () => expo.kill());
  const isRunning = () => expo.exitCode === null && expo.signalCode === null;

  let held = [];
  for (const stream of [expo.stdout, expo.stderr]) {
    createInterface(stream).on('line', (line) => {
      if (held) held.push(line);
      else if (!ROUTINE.test(line)) console.log(line);
    });
  }
  const printHeld = () => held?.splice(0).forEach((line) => console.error(line));

  async function fetchPage(url) {
    while (isRunning()) {
      const response = await fetch(url).catch(() => sleep(250));
      if (response) return response.text();
    }
    return ended();
  }

  async function ended() {
    await exited;
    if (expo.exitCode) printHeld();
    throw new StartupError('Expo has stopped: mend any fault that it printed, and start again.');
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
