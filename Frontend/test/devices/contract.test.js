import { contract, startContractServer } from '../../../test/contract/index.js';
import { createPhoneDevices } from '../../src/devices/index.js';

const devices = createPhoneDevices();
let server;

beforeAll(async () => {
  server = await startContractServer();
});
afterAll(() => server.close());

for (const { name, run, expected } of contract) {
  test(name, async () => expect(await run(devices, server.url)).toEqual(expected));
}
