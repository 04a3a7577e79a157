import { after, before } from 'node:test';
import { startWorld } from './world.js';

export { eventually } from '../../Backend/test/support/index.js';
export { samplePath, samples } from '../../dev/samples/index.js';
export { filesHolding } from './phone.js';
export { befriend, startWorld } from './world.js';

/** One world for the surrounding `describe`. The object is filled in before its first test. */
export function worldForSuite(options) {
  const world = {};
  before(async () => Object.assign(world, await startWorld(options)));
  after(() => world.close());
  return world;
}
