/** An account with no server, on real files and SQLite, with stand-ins for the lens and microphone. */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createNodeDevices } from '../../dev/node/devices.js';
import { openAccount } from '../../Frontend/src/services/account.js';
import { makeMovie } from './movies.js';

export const diskFull = () => Object.assign(new Error('No space left'), { code: 'disk_full' });

/** Makes `owner[name]` hang for good, as it would in a killed app. Resolves when it is reached. */
export const freezeAt = (owner, name) =>
  new Promise((reached) => {
    owner[name] = () => new Promise(() => reached());
  });

/** What the phone's capture modules do to files. `cache` is the system's temporary folder. */
export function createCaptureDevices(cache) {
  fs.mkdirSync(cache, { recursive: true });
  function temporary(bytes, name = randomUUID()) {
    fs.writeFileSync(join(cache, name), bytes);
    return pathToFileURL(join(cache, name)).href;
  }

  const recorder = {
    async start(listeners) {
      const uri = temporary('sound');
      let seconds = 0;
      recorder.interrupt = listeners.onInterrupted;
      recorder.hear = (moreSeconds) => {
        for (let n = 0; n < moreSeconds; n++)
          listeners.onProgress({ seconds: ++seconds, level: 0.5 });
      };
      return { uri, stop: async () => ({ uri, mime: 'audio/mp4', durationSec: seconds }) };
    },
    recover: async (uri) =>
      fs.existsSync(new URL(uri)) ? { uri, mime: 'audio/mp4', durationSec: 20 } : null,
  };

  const viewfinder = {
    takePhoto: async () => ({ uri: temporary('picture') }),
    record: (limits) =>
      new Promise((resolve, reject) => {
        const stop = () => resolve({ uri: temporary(makeMovie(), 'film.mp4'), mime: 'video/mp4' });
        Object.assign(viewfinder, { limits, stop, fail: reject });
      }),
  };

  const images = {
    async toJpeg(uri, { maxEdge, base64 }) {
      if (!fs.readFileSync(new URL(uri)).includes('picture')) throw new Error('Not a picture');
      const jpeg = { uri: temporary(`picture of ${maxEdge}`), width: maxEdge, height: maxEdge / 2 };
      return base64 ? { ...jpeg, base64: '/9j/AAAA' } : jpeg;
    },
  };

  const devices = {
    recorder,
    images,
    videos: { inspect: async () => ({ width: 64, height: 64, frameUri: temporary('picture') }) },
    picker: { recover: async () => [] },
    camera: { recover: async () => null },
  };
  return { devices, viewfinder, temporary };
}

export async function capturingPhone(t) {
  const root = fs.mkdtempSync(join(tmpdir(), 'alcove-drafts-'));
  const cache = join(root, 'cache');
  const user = { id: randomUUID(), username: 'maya', displayName: 'Maya', isFounder: false };
  let home = join(root, 'app');

  const phone = {
    notices: [],
    items: async () => (await phone.drafts.read()).items,
    kinds: async () => (await phone.items()).map((item) => item.kind),
    cached: () => fs.readdirSync(cache),
    stored: () => phone.devices.files.list(phone.account.folders.media),
    bytesOf: (name) => fs.readFileSync(join(home, 'files', phone.account.folders.media, name)),
    databaseBytes: () =>
      Buffer.concat(
        fs
          .readdirSync(join(home, 'databases'))
          .map((name) => fs.readFileSync(join(home, 'databases', name))),
      ),

    async write(text, id = randomUUID()) {
      await phone.drafts.setText({ id, text, bgColor: 'plum' });
      return id;
    },

    pickPhotos(...uris) {
      phone.devices.picker.photos = async () => uris.map((uri) => ({ uri, mime: 'image/heic' }));
      return phone.drafts.pick('library');
    },

    pickVideo(uri, mime = 'video/mp4') {
      phone.devices.picker.cameraVideo = async () => [{ uri, mime }];
      return phone.drafts.pick('cameraVideo');
    },

    /** A kill: the old run touches no file again. `prepare` may change the new run's devices. */
    async restart({ moved = false, prepare } = {}) {
      for (const name of Object.keys(phone.devices?.files ?? {}))
        freezeAt(phone.devices.files, name);
      if (!phone.account?.signal.aborted) await phone.account?.close();
      if (moved) fs.renameSync(home, (home = join(root, randomUUID())));
      const { devices: capture, ...controls } = createCaptureDevices(cache);
      const devices = { ...createNodeDevices(home), ...capture };
      prepare?.(devices);
      const onNotice = ({ text }) => phone.notices.push(text);
      const apiUrl = 'http://127.0.0.1';
      const account = await openAccount({
        id: user.id,
        token: '',
        user,
        apiUrl,
        devices,
        onNotice,
      });
      Object.assign(phone, controls, { account, devices, drafts: account.drafts });
      account.drafts.start();
    },
  };

  await phone.restart();
  t.after(async () => {
    await phone.account.close();
    fs.rmSync(root, { recursive: true, force: true });
  });
  return phone;
}
