import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { eventually } from './client.js';

const MAIN = new URL('../../src/main.js', import.meta.url);

function follow(child, signalAll) {
  let output = '';
  let hasEnded = false;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => {
    hasEnded = true;
    return { code, output };
  });
  return {
    child,
    ended,
    signalAll,
    listening: () => eventually(() => /listening at (http[^"]+)/.exec(output)?.[1]),
    kill() {
      if (!hasEnded) signalAll('SIGKILL');
      return ended;
    },
  };
}

/** The production server in a process of its own. `kill` gives it no chance to tidy up. */
export function spawnServer(env, { execArgv = [] } = {}) {
  const child = fork(MAIN, { env, execArgv, silent: true });
  return follow(child, (signal) => child.kill(signal));
}

/** The same through `npm start`, in a process group of its own. `child` is npm. */
export function spawnNpmStart(env) {
  const child = spawn('npm', ['start', '--no-update-notifier'], {
    cwd: new URL('../../..', import.meta.url),
    env: { PATH: process.env.PATH, HOME: process.env.HOME, ...env },
    detached: true,
  });
  return follow(child, (signal) => process.kill(-child.pid, signal));
}
