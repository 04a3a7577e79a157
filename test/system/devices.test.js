import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { createNodeDevices } from '../../dev/node/devices.js';
import { contract, startContractServer } from '../contract/index.js';

const folder = await mkdtemp(join(tmpdir(), 'alcove-devices-'));
const server = await startContractServer();

describe("Node's devices", () => {
  const devices = createNodeDevices(folder);

  after(async () => {
    server.close();
    await rm(folder, { recursive: true });
  });

  for (const { name, run, expected } of contract) {
    test(name, async () => assert.deepEqual(await run(devices, server.url), expected));
  }
});
