import { readFile } from 'node:fs/promises';
import { readAdts } from '../../Frontend/src/devices/formats/adts.js';
import { writeM4a } from '../../Frontend/src/devices/formats/m4a.js';
import { contract, startContractServer } from '../contract/index.js';
import { silentAac } from '../support/aac.js';
import { GPS_MARK, withExif } from '../support/jpegs.js';
import { expect, samplePath, test } from './support/index.js';

async function signedOut(open) {
  const phone = await open();
  await phone.page.getByRole('textbox', { name: 'Email' }).waitFor();
  return phone;
}

test("The browser's devices keep the contract", async ({ open }) => {
  const { page, allowError } = await signedOut(open);
  const server = await startContractServer();
  allowError(new RegExp(server.url));
  for (const { name, run, expected } of contract) {
    const seen = await page.evaluate(`(${run})(alcoveDevices, ${JSON.stringify(server.url)})`);
    expect.soft(seen, name).toEqual(expected);
  }
  server.close();
});

test('A picture comes out upright, without metadata, and on white', async ({ open }) => {
  const { page } = await signedOut(open);
  const convert = (bytes) =>
    page.evaluate(async (input) => {
      const source = URL.createObjectURL(new Blob([input]));
      const { uri } = await window.alcoveDevices.images.toJpeg(source, {
        maxEdge: 800,
        quality: 1,
      });
      const jpeg = await (await fetch(uri)).blob();
      const picture = await createImageBitmap(jpeg);
      const canvas = new OffscreenCanvas(1, 1).getContext('2d');
      canvas.drawImage(picture, 0, 0);
      const corner = [...canvas.getImageData(0, 0, 1, 1).data];
      return { size: [picture.width, picture.height], corner, text: await jpeg.text() };
    }, new Uint8Array(bytes));

  const sideways = withExif(await readFile(samplePath('lake.jpg')), { orientation: 6 });
  const upright = await convert(sideways);
  expect(upright.size).toEqual([600, 800]);
  expect(upright.text).not.toContain(GPS_MARK);

  const clearPng = await page.evaluate(() => document.createElement('canvas').toDataURL());
  expect(await convert(Buffer.from(clearPng.split(',')[1], 'base64'))).toMatchObject({
    size: [300, 150],
    corner: [255, 255, 255, 255],
  });
  await expect(convert(sideways.subarray(0, 150))).rejects.toThrow('cannot be read');
});

test("A phone's repackaged recording and the browser's own both decode", async ({ open }) => {
  const { page } = await signedOut(open);
  const { bytes } = writeM4a(readAdts(silentAac(5)));
  const heard = await page.evaluate(async (packaged) => {
    // The meter hears a beep before the encoder does, so record on well past the first.
    const loud = Promise.withResolvers();
    let firstBeepAt;
    const recording = await window.alcoveDevices.recorder.start({
      onProgress({ seconds, level }) {
        if (level <= 0.1) return;
        firstBeepAt ??= seconds;
        if (seconds > firstBeepAt + 1.5) loud.resolve();
      },
    });
    await loud.promise;
    const own = await (await fetch((await recording.stop()).uri)).arrayBuffer();
    const decode = (buffer) => new OfflineAudioContext(1, 1, 44100).decodeAudioData(buffer);
    return {
      packagedSeconds: (await decode(packaged.buffer)).duration,
      ownHasSound: (await decode(own)).getChannelData(0).some((sample) => sample > 0.001),
    };
  }, bytes);
  expect(heard).toEqual({ packagedSeconds: expect.closeTo(5, 1), ownHasSound: true });
});

test('A second tab says why it waits, and carries on when the first closes', async ({ open }) => {
  const { page, context } = await signedOut(open);
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByRole('alert')).toContainText('Alcove is open in another tab');
  await page.close();
  await expect(second.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('A shared file downloads whole, though the app deletes it at once', async ({ open }) => {
  const { page } = await signedOut(open);
  const downloading = page.waitForEvent('download');
  await page.evaluate(async () => {
    const { files, system } = window.alcoveDevices;
    await files.write('out/posts.zip', new Uint8Array(3_000_000).fill(5));
    await system.shareFile('out/posts.zip', 'application/zip');
    await files.remove('out');
  });
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('posts.zip');
  expect((await readFile(await download.path())).equals(Buffer.alloc(3_000_000, 5))).toBe(true);
});
