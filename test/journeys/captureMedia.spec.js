import { GPS_MARK } from '../support/jpegs.js';
import { makeMovie, PLACE } from '../support/movies.js';
import {
  addPhoto,
  addText,
  addVideo,
  chooseTool,
  draftItems,
  openCapture,
  pickFile,
  savePost,
} from './support/capture.js';
import { befriend, expect, test } from './support/index.js';
import { cameraPhoto, measurePhoto } from './support/photos.js';
import {
  button,
  expectPlaying,
  onlyPost,
  openPost,
  shareWith,
  watchPlayers,
} from './support/posts.js';

const movie = (seconds) => ({
  name: 'VID_20260331_home.mp4',
  mimeType: 'video/mp4',
  buffer: makeMovie({ seconds }),
});

const original = (phone, { file }) => phone.readFile(`accounts/${phone.id}/media/${file}`);

test('Photos and video reach a friend upright, with no place or file name', async ({ open }) => {
  const [maya, jonas] = await Promise.all([
    open('Maya Lindqvist'),
    open('Jonas Weber', { prepare: watchPlayers }),
  ]);
  await befriend(maya, jonas);
  const name = 'IMG_20260331_home.jpg';
  const turned = await cameraPhoto(maya, { name, width: 4032, height: 3024, orientation: 6 });
  const small = await cameraPhoto(maya, { name, width: 640, height: 480 });
  const toast = maya.page.getByRole('status');

  await openCapture(maya);
  await addVideo(maya, { file: movie(120.2) });
  await pickFile(maya, 'Camera app', movie(125));
  await expect(toast).toHaveText('That video is 125 seconds long. The limit is 120.');
  await expect(draftItems(maya)).toHaveCount(1);
  await addPhoto(maya, turned);
  await addPhoto(maya, small);
  await pickFile(maya, 'Library', { ...small, buffer: small.buffer.subarray(0, 200) });
  await expect(toast).toHaveText(/photo can’t be read/);
  await expect(draftItems(maya)).toHaveCount(3);
  await savePost(maya);

  const [, ...photos] = (await onlyPost(maya)).items;
  const stored = await Promise.all(photos.map((photo) => original(maya, photo)));
  expect(await Promise.all(stored.map((bytes) => measurePhoto(maya, bytes)))).toEqual([
    { width: 1536, height: 2048, red: 'top right' },
    { width: 640, height: 480, red: 'top left' },
  ]);
  for (const photo of photos) expect(photo.placeholder).toBeTruthy();
  const paths = await maya.files();
  expect(paths).toHaveLength(6);
  for (const path of paths) {
    const bytes = await maya.readFile(path);
    expect(['Exif', GPS_MARK, PLACE].filter((mark) => bytes.includes(mark))).toEqual([]);
  }

  await openPost(maya, 'Private');
  await shareWith(maya, [jonas]);
  await openPost(jonas, 'Maya Lindqvist');
  await button(jonas.page, 'Play video').click();
  await expectPlaying(jonas, 'video');
  const received = await jonas.readFile(
    (await jonas.files()).find((path) => path.endsWith('.mp4')),
  );
  expect(received).toHaveLength(movie(120.2).buffer.length);
  expect(received.includes(PLACE)).toBe(false);

  const traces = [
    paths,
    await onlyPost(maya),
    await onlyPost(jonas),
    maya.line.requests,
    maya.line.frames,
  ];
  expect(JSON.stringify(traces)).not.toContain('20260331_home');
});

test('A photo that meets a full disk waits, and is stored once there is room', async ({ open }) => {
  const maya = await open('Maya Lindqvist');
  const { page } = maya;
  await openCapture(maya);
  await addText(maya, 'Kept all along');
  await page.evaluate(() => {
    const { files } = globalThis.alcoveDevices;
    const { adopt } = files;
    files.adopt = () => Promise.reject(Object.assign(new Error('Full'), { code: 'disk_full' }));
    globalThis.makeRoom = () => (files.adopt = adopt);
  });

  await chooseTool(maya, 'Photo');
  await button(page, 'Take photo').click();
  await expect(draftItems(maya).last()).toHaveAccessibleName('Item 2, Photo, not stored');
  await maya.look('capture-disk-full');
  await button(page, 'Save').click();
  await expect(page.getByRole('status')).toHaveText(/Item 2 is not stored yet.*out of space/);

  await draftItems(maya).last().click();
  await maya.look('capture-not-stored');
  await page.evaluate(() => void globalThis.makeRoom());
  await button(page, 'Try again').click();
  await expect(draftItems(maya).last()).toHaveAccessibleName('Item 2, Photo');
  await maya.look('capture-photo-item');
  await savePost(maya);
  expect((await onlyPost(maya)).items).toMatchObject([{ kind: 'text' }, { kind: 'photo' }]);
});
