import { after, before } from 'node:test';
import { startServer } from './server.js';

/** A server that closes when the test `t` ends. */
export async function serverFor(t, options) {
  const server = await startServer(options);
  t.after(server.close);
  return server;
}

/** One server for the surrounding `describe`. The object is filled in before its first test. */
export function serverForSuite(options) {
  const server = {};
  before(async () => Object.assign(server, await startServer(options)));
  after(() => server.close());
  return server;
}

/** fast-check's settings. TEST_SEED and TEST_RUNS_FACTOR search further than the usual run. */
export const seeded = (runs) => ({
  seed: Number(process.env.TEST_SEED ?? 20270107),
  numRuns: runs * Number(process.env.TEST_RUNS_FACTOR ?? 1),
  endOnFailure: true,
});
