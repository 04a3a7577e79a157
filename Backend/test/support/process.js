import { fork } from 'node:child_process';
import { once } from 'node:events';
import { eventually } from './client.js';

const MAIN = new URL('../../src/main.js', import.meta.url);

/** The production server in a process of its own. `kill` gives it no chance to tidy up. */
export function spawnServer(env, { execArgv = [] } = {}) {
  const child = fork(MAIN, { env, execArgv, silent: true });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return {
    child,
    ended,
    listening: () => eventually(() => /listening at (http[^"]+)/.exec(output)?.[1]),
    kill() {
      child.kill('SIGKILL');
      return ended;
    },
  };
}
