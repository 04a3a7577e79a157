import { cryptoCases } from './crypto.js';
import { fileCases } from './files.js';
import { storageCases } from './storage.js';
import { transportCases } from './transport.js';

export { startContractServer } from './server.js';

/**
 * What the phone's, the browser's and Node's devices must all do. `run(devices, serverUrl)` resolves
 * to `expected`. It is sent to the browser as text, so it is an arrow function that uses nothing
 * from outside itself.
 */
export const contract = [...fileCases, ...storageCases, ...cryptoCases, ...transportCases];
