import { StartupError } from '../Backend/src/core/errors.js';
import { codeIn, startMailbox } from '../Backend/test/support/mailbox.js';
import { prepareDatabase } from './database.js';
import { readOptions, requireFreePorts } from './options.js';
import { startPreview } from './preview.js';
import { seed } from './seed/index.js';
import { createDevServer } from './server.js';
import { welcome } from './welcome.js';

const running = [];

function keep(part) {
  running.push(part);
  return part;
}

async function run() {
  const options = readOptions(process.argv.slice(2), process.env);
  await requireFreePorts(options);
  const database = await prepareDatabase(options);

  let isSeeding = !database.isSeeded;
  function showCode(message) {
    const code = codeIn(message);
    if (code && !isSeeding) console.log(`Sign-in code for ${message.to}: ${code}`);
  }
  const mailbox = keep(await startMailbox(showCode));
  const preview = keep(startPreview(options));
  await keep(createDevServer({ options, database, mailbox, onText: showCode })).listen();

  if (isSeeding) {
    console.log('Adding the sample members and posts…');
    await seed({ apiUrl: options.localApiUrl, mailbox, database });
    isSeeding = false;
  }
  console.log('Building the app, which takes about a minute the first time…');
  await preview.warmUp();
  console.log(await welcome(options));
  preview.showOutput();
  await preview.ended();
}

// npm passes on a Ctrl-C that this process has already had, so the listeners stay until the end.
const interrupted = new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  // A signal sent to npm alone ends the shell between us, and gets no further.
  const shell = process.ppid;
  if (process.env.npm_lifecycle_event) setInterval(() => process.ppid !== shell && resolve(), 500);
});

try {
  await Promise.race([run(), interrupted]);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
while (running.length) await running.pop().close();
// Work that an interruption cut short, such as an upload of the seed, would otherwise keep trying.
process.exit();
