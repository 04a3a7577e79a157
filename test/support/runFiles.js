/**
 * Runs the test files named on the command line one after another, in this process. `node --test`
 * starts a process for each, and loading the server anew costs more than most files' tests.
 */
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';

for (const file of process.argv.slice(2)) describe(file, () => import(pathToFileURL(file)));
