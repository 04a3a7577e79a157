import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { before, describe, it } from 'node:test';
import { deflateRawSync } from 'node:zlib';
import CRC32 from 'crc-32';
import fc from 'fast-check';
import { readDirectory } from '../../Frontend/src/services/archive/zip/directory.js';
import { readEntry } from '../../Frontend/src/services/archive/zip/reading.js';
import { createZip } from '../../Frontend/src/services/archive/zip/writing.js';
import { contentsOf, exportFrom, footprintOf, importInto } from '../support/archive.js';
import { eventually, samples, worldForSuite } from '../support/index.js';
import { unzip, zipUp } from '../support/zip.js';

const renamed = (files, rename) => files.map(([name, bytes]) => [rename(name), bytes]);
const without = (files, pattern) => files.filter(([name]) => !pattern.test(name));
const edited = (files, pattern, edit) =>
  files.map(([name, bytes]) => [name, pattern.test(name) ? edit(bytes) : bytes]);
const rewritten = (files, from, to) =>
  edited(files, /\.json$/, (bytes) => String(bytes).replace(from, to));

function flipped(bytes, at = bytes.length >> 1) {
  const copy = Buffer.from(bytes);
  copy[at] ^= 0x41;
  return copy;
}

const ACCEPTED = {
  deflated: (files) => zipUp(files),
  'stored, with a comment': (files) => zipUp(files, { method: 0, comment: 'My posts' }),
  'as ZIP64': (files) => zipUp(files, { zip64: true }),
  'in another order': (files) => zipUp([...files].reverse()),
  'with names in capitals': (files) => zipUp(renamed(files, (name) => name.toUpperCase())),
  'as Finder does': (files) =>
    zipUp(
      [
        ['Mina inlägg 2/', ''],
        ['Mina inlägg 2/posts/.DS_Store', 'Bud1'],
        ...renamed(files, (name) => `Mina inlägg 2/${name}`),
        ...files.map(([name]) => [`__MACOSX/Mina inlägg 2/${name.replace(/[^/]+$/, '._$&')}`, '?']),
      ],
      { descriptors: true },
    ),
  'with backslashes, two folders deep': (files) =>
    zipUp(renamed(files, (name) => `Backup/alcove/${name}`.replaceAll('/', '\\'))),
  'with very long names': (files) =>
    zipUp(
      renamed(files, (name) => `${'deep/'.repeat(200)}${name}`),
      { method: 0 },
    ),
  'with a BOM and CRLF in its JSON': (files) =>
    zipUp(rewritten(rewritten(files, /\n/g, '\r\n'), /^/, '\uFEFF')),
  'with copies of its folders': (files) =>
    zipUp([...files, ...renamed(files.slice(0, -1), (name) => name.replace('/', '/Copy of '))]),
  'with a name that climbs out of its folder': (files) => {
    const climbing = ['1-photo.jpg', '../../../../outside.jpg'];
    return zipUp(renamed(rewritten(files, ...climbing), (name) => name.replace(...climbing)));
  },
};

const swollen = (bytes) => deflateRawSync(bytes.length > 9999 ? Buffer.alloc(30e6) : bytes);

const REFUSED = {
  'an empty file': [/not a ZIP/, () => ''],
  'a photo': [/not a ZIP/, () => samples.photo().bytes],
  'an empty ZIP': [/not an Alcove export/, () => zipUp([])],
  'another app’s ZIP': [/not an Alcove export/, () => zipUp([['alcove.json', '[]']])],
  'half a download': [/cut short/, (_files, zip) => zip.subarray(0, zip.length >> 1)],
  'a download one byte short': [/cut short/, (_files, zip) => zip.subarray(0, -1)],
  'a ZIP that lost its start': [/list of files/, (_files, zip) => zip.subarray(5000)],
  'a changed byte': [/is not as it was exported/, (_files, zip) => flipped(zip)],
  'a video changed before zipping again': [
    /2-video\.mp4 is not as it was exported/,
    (files) => zipUp(edited(files, /video/, flipped)),
  ],
  'a missing file': [/3-voice\.m4a is missing/, (files) => zipUp(without(files, /voice/))],
  'a missing post': [/1 of the 2 posts/, (files) => zipUp(without(files, /\/2020-/))],
  'a newer version': [/newer Alcove/, (files) => zipUp(rewritten(files, 'sion": 1', 'sion": 2'))],
  'cut JSON': [/post\.json is not JSON/, (files) => zipUp(rewritten(files, /"items"[^]+/, ''))],
  'JSON saved in another encoding': [
    /not JSON in UTF-8/,
    (files) => zipUp(edited(files, /\.json$/, (bytes) => Buffer.from(String(bytes), 'latin1'))),
  ],
  'an impossible date': [
    /no valid createdAt/,
    (files) => zipUp(rewritten(files, '"2020-02', '"2020-13')),
  ],
  'an unknown type of file': [
    /no valid items\.0\.mime/,
    (files) => zipUp(rewritten(files, 'image/jpeg', 'text/html')),
  ],
  'a file that unpacks past its stated size': [
    /is not as it was exported/,
    (files) => zipUp(files, { packer: swollen }),
  ],
  'a password': [/has a password/, (files) => zipUp(files, { locked: true })],
  'another compression': [/kind of compression/, (files) => zipUp(files, { method: 14 })],
  'two exports in one': [
    /more than one export/,
    (files) => zipUp([...files, ...renamed(files, (name) => `older/${name}`)]),
  ],
};

describe('importing a file', () => {
  const world = worldForSuite();
  let maya, lena, zip;

  before(async () => {
    [maya, lena] = await world.phones('Maya', 'Lena');
    await maya.capture('Två\nrader', { createdAt: '2020-02-29T23:59:59.999Z' });
    const silence = { ...samples.voice(), bytes: new Uint8Array(2 ** 20) };
    await maya.capture([samples.photo(), samples.video(), silence]);
    await lena.capture(samples.voice());
    ({ zip } = await exportFrom(maya));
  });

  it('takes an export that the first release made', async () => {
    const fixture = (ending) => readFile(new URL(`fixtures/export-1.0.${ending}`, import.meta.url));
    const phone = await world.phone('Priya');
    assert.equal((await importInto(phone, await fixture('zip'))).added, 3);
    assert.deepEqual(
      JSON.parse(JSON.stringify(await contentsOf(phone))),
      JSON.parse(await fixture('json')),
    );
  });

  for (const [how, make] of Object.entries(ACCEPTED)) {
    it(`takes an export zipped again ${how}`, async () => {
      const phone = await world.phone('Priya');
      assert.equal((await importInto(phone, make(unzip(zip)))).added, 2);
      assert.deepEqual(await contentsOf(phone), await contentsOf(maya));
      await eventually(async () => (await footprintOf(phone)).media.length === 5);
      for (const name of (await footprintOf(phone)).media) assert.match(name, /^[\w-]{36}\.\w+$/);
    });
  }

  for (const [what, [reason, make]] of Object.entries(REFUSED)) {
    it(`refuses ${what}, and changes nothing`, async () => {
      const untouched = await footprintOf(lena);
      await assert.rejects(importInto(lena, make(unzip(zip), zip)), reason);
      assert.deepEqual(await footprintOf(lena), untouched);
    });
  }

  it('gives the same posts or a reason, whichever byte is changed', async () => {
    const [source, phone] = await world.phones('Tomas', 'Amara');
    await source.capture(['Short', { ...samples.voice(), waveform: [], bytes: Uint8Array.of(7) }]);
    const small = zipUp(unzip((await exportFrom(source)).zip), { zip64: true });
    const property = fc.asyncProperty(fc.nat(small.length - 1), async (at) => {
      const { code } = await importInto(phone, flipped(small, at)).catch((error) => error);
      assert.notEqual(code, 'unexpected');
      assert.deepEqual(await contentsOf(phone), code ? [] : await contentsOf(source));
      await phone.account.db.write([], (tx) => tx.run('DELETE FROM posts'));
    });
    await fc.assert(property, { seed: 5, numRuns: 120, unbiased: true });
  });

  it('writes and reads more than 65,535 files', async () => {
    const { files } = maya.devices;
    const names = Array.from({ length: 65_600 }, (_, index) => `${index}`);
    const many = createZip(files, 'many.zip');
    for (const name of names) await many.add(name, name, new Date());
    const size = await many.end();

    const end64 = Buffer.from(await files.read('many.zip', size - 98, 56));
    assert.deepEqual([end64.readUInt32LE(0), end64.readUInt32LE(32)], [0x06064b50, names.length]);
    const found = [];
    for await (const some of readDirectory(files, 'many.zip')) found.push(...some);
    assert.deepEqual(
      found.map(({ name }) => name),
      names,
    );
  });

  it('writes and reads places beyond 4 GB', async (t) => {
    const { files } = maya.devices;
    const filler = new Uint8Array(2 ** 28);
    // The filler is neither summed nor stored, which leaves a hole in the file.
    t.mock.method(CRC32, 'buf', () => 0, { times: 17 });
    const write = (path, bytes, at) => bytes === filler || files.write(path, bytes, at);
    const large = createZip({ write }, 'large.zip');
    for (let n = 0; n < 17; n += 1) await large.add(`${n}`, [filler], new Date());
    await large.add('last', 'Far out', new Date());
    await large.end();

    const found = [];
    for await (const some of readDirectory(files, 'large.zip')) found.push(...some);
    assert.equal(found.at(-1).offset, 17 * (2 ** 28 + 30) + 10 + 7 * 2);
    const pieces = [];
    await readEntry(files, 'large.zip', found.at(-1), (bytes) => pieces.push(bytes));
    assert.equal(String(Buffer.concat(pieces)), 'Far out');
  });
});
