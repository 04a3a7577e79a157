import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const COMMAND = fileURLToPath(new URL('../../src/operator.js', import.meta.url));

/** Runs the operator's command beside a server. Resolves to `{code, stdout, stderr}`. */
export const operate = ({ env }, ...words) =>
  new Promise((resolve) => {
    execFile(process.execPath, [COMMAND, ...words], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
