import { ApiError, StartupError } from './core/errors.js';
import { readSettings } from './core/settings.js';
import { COMMANDS, USAGE } from './operator/commands.js';
import { createServer } from './server.js';

async function perform({ takes, run }, typed) {
  const settings = { ...readSettings(process.env), logLevel: 'warn' };
  const server = createServer({ settings, logStream: process.stderr });
  const { services } = await server.open();
  try {
    const argument = await takes?.read(services, typed);
    for await (const line of await run(services, argument)) console.log(line);
  } finally {
    await server.close();
  }
}

const [name = 'help', ...typed] = process.argv.slice(2);
const command = Object.hasOwn(COMMANDS, name) && COMMANDS[name];

if (['help', '--help', '-h'].includes(name)) {
  console.log(USAGE);
} else if (!command || typed.length !== (command.takes ? 1 : 0)) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  await perform(command, typed[0]).catch((error) => {
    if (!(error instanceof ApiError || error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  });
}
