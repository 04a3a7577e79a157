import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from '../Backend/src/core/errors.js';
import { readVariables } from '../Backend/src/core/settings.js';

const FLAGS = ['--localhost', '--reset'];
/** Home networks first: addresses in 172.16/12 more often belong to containers. */
const LAN_RANGES = [/^192\.168\./, /^10\./, /^(?!169\.254\.)/];

const port = z.coerce
  .number('must be from 1 to 65535')
  .refine((n) => Number.isInteger(n) && n >= 1 && n <= 65535, 'must be from 1 to 65535');

const variables = z.object({
  DATABASE_URL: z
    .string()
    .refine(
      (text) => URL.canParse(text) && /^postgres(ql)?:\/\/[^/]*\/[^/?]/.test(text),
      'must have the form postgres://user:password@host:port/database',
    )
    .default('postgres://postgres:postgres@127.0.0.1:5432/alcove'),
  PORT: port.default(8000),
  APP_PORT: port.default(8081),
  LAN_ADDRESS: z.ipv4('must be an address such as 192.168.1.20').optional(),
  DEV_DATA_DIR: z.string().default(resolve(import.meta.dirname, '.data')),
});

function findLanAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return LAN_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}

export function readOptions(flags, env) {
  const unknown = flags.find((flag) => !FLAGS.includes(flag));
  if (unknown) throw new StartupError(`${unknown} is not an option: use ${FLAGS.join(' or ')}.`);
  const values = readVariables(variables, env);
  if (values.PORT === values.APP_PORT) {
    throw new StartupError(`PORT and APP_PORT are both ${values.PORT}: change one of them.`);
  }
  const lanAddress = flags.includes('--localhost')
    ? null
    : (values.LAN_ADDRESS ?? findLanAddress());
  return {
    databaseUrl: values.DATABASE_URL,
    apiPort: values.PORT,
    appPort: values.APP_PORT,
    dataFolder: resolve(values.DEV_DATA_DIR),
    reset: flags.includes('--reset'),
    lanAddress,
    host: lanAddress ? '0.0.0.0' : '127.0.0.1',
    localApiUrl: `http://127.0.0.1:${values.PORT}`,
    publicApiUrl: `http://${lanAddress ?? '127.0.0.1'}:${values.PORT}`,
  };
}

export async function requireFreePorts({ host, apiPort, appPort }) {
  for (const [variable, port] of Object.entries({ PORT: apiPort, APP_PORT: appPort })) {
    // macOS lets a wildcard listener share its port with one on loopback, which then gets the calls.
    for (const address of new Set(['127.0.0.1', host])) {
      const probe = createServer().listen(port, address);
      await once(probe, 'listening').catch(({ code }) => {
        const fault =
          code === 'EADDRINUSE' ? 'is taken: stop what is using it, or' : 'cannot be used:';
        throw new StartupError(`Port ${port} ${fault} set ${variable} to another port.`);
      });
      await once(probe.close(), 'close');
    }
  }
}
