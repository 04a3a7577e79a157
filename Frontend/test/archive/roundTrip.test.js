import { randomBytes, randomUUID } from 'node:crypto';
import { createPhoneDevices } from '../../src/devices/index.js';
import { createLocalAccounts } from '../../src/services/localAccounts.js';
import { phone } from '../support/phone.js';

const devices = createPhoneDevices();
const { files, picker } = devices;
const { visit } = createLocalAccounts({ apiUrl: 'https://alcove.invalid', devices });
const readAll = async (path) => Buffer.from(await files.read(path, 0, await files.size(path)));

test('an export comes back whole through the phone’s own files and picker', async () => {
  const voice = randomBytes(700_000);
  const item = { id: randomUUID(), order: 0, kind: 'voice', mime: 'audio/mp4', file: 'clip.m4a' };
  const post = { id: randomUUID(), createdAt: '2024-04-02T18:00:00.000Z', items: [item] };

  const { path } = await visit(randomUUID(), async ({ db, posts, folders, archive }) => {
    await files.write(`${folders.media}/${item.file}`, new Uint8Array(voice));
    await db.write([], (tx) => posts.addPrivate(tx, post));
    return archive.export({ localOnly: true });
  });
  phone.toPick = [{ bytes: await readAll(path), extension: '.zip', mimeType: 'application/zip' }];

  await visit(randomUUID(), async ({ posts, folders, archive, connection }) => {
    jest.spyOn(connection, 'online', 'get').mockReturnValue(false);
    await archive.import((await picker.archive()).uri);
    const { createdAt, items } = await posts.record(post.id);
    expect(createdAt).toBe(post.createdAt);
    expect(voice.equals(await readAll(`${folders.media}/${items[0].file}`))).toBe(true);
  });
  expect(phone.cached('DocumentPicker')).toEqual([]);
  expect([...phone.awake]).toEqual([]);
});
