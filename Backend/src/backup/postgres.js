import { execFile } from 'node:child_process';
import querystring from 'node:querystring';
import { promisify } from 'node:util';
import { StartupError } from '../core/errors.js';

/** The password goes by the environment, since any user of the machine can read arguments. */
async function runTool(tool, databaseUrl, args) {
  const [, head, password, tail] = /^(\w+:\/\/[^:/?]*):([^/?]*)(@.*)$/.exec(databaseUrl) ?? [];
  const env = { ...process.env, ...(password && { PGPASSWORD: querystring.unescape(password) }) };
  const common = ['--no-password', '--no-owner', '--no-privileges'];
  const target = `--dbname=${password ? head + tail : databaseUrl}`;
  await promisify(execFile)(tool, [...common, target, ...args], { env }).catch((cause) => {
    const reason = cause.code === 'ENOENT' ? 'is not on the PATH.' : `failed:\n${cause.stderr}`;
    throw new StartupError(`${tool} ${reason}`);
  });
}

export const dumpDatabase = (databaseUrl, snapshot, file) =>
  runTool('pg_dump', databaseUrl, [
    '--format=custom',
    '--exclude-table-data=socket_io_attachments',
    `--snapshot=${snapshot}`,
    `--file=${file}`,
  ]);

export const loadDatabase = (databaseUrl, file) =>
  runTool('pg_restore', databaseUrl, ['--single-transaction', file]);
