/** The app's services as a process of their own, driven by `phoneProcess.js`. */
import { createNodeDevices } from '../../dev/node/devices.js';
import { addSamplePost, samples } from '../../dev/samples/index.js';
import { createSession } from '../../Frontend/src/services/session.js';

const [folder, apiUrl] = process.argv.slice(2);
const session = createSession({ apiUrl, devices: createNodeDevices(folder) });
session.events.on('notice', (notice) => process.send({ notice }));
await session.start();

const add = (text, withPhoto) =>
  addSamplePost(session.account, [samples.text(text), ...(withPhoto ? [samples.photo()] : [])]);
const areas = { ...session.account, samples: { add } };

process.on('message', async ({ name, args }) => {
  const [area, method] = name.split('.');
  try {
    process.send({ result: await areas[area][method](...args) });
  } catch (error) {
    process.send({ error: `${name}: ${error.stack}` });
  }
});
process.on('disconnect', () => process.exit());
process.send({ result: 'started' });
