import { createPhoneDevices } from '../../src/devices/index.js';
import { isIos, phone } from '../support/phone.js';

const { files, lifecycle, links, network, screenshots, secrets, system, transport } =
  createPhoneDevices();

test('a secret stays on this phone', async () => {
  await secrets.set('session', 'token');
  expect(phone.keychain.get('session').keychainAccessible).toMatch(/ThisDeviceOnly$/);
});

test('a full disk says disk_full', async () => {
  phone.diskFull = true;
  await expect(files.write('file', Uint8Array.of(1))).rejects.toMatchObject({ code: 'disk_full' });
});

test('an upload that fails leaves no part behind', async () => {
  phone.online = false;
  const part = { url: 'https://alcove.test', headers: {}, bytes: Uint8Array.of(1) };
  await expect(transport.put(part)).rejects.toThrow('did not go out');
  expect(phone.cached('Upload')).toEqual([]);
});

test.each([
  ['network', network, () => [true, false, false, true].forEach(phone.setOnline)],
  ['lifecycle', lifecycle, () => ['inactive', 'background', 'active'].forEach(phone.setAppState)],
])('%s reports each change once', async (_, device, change) => {
  const heard = [];
  const unsubscribe = device.subscribe((value) => heard.push(value));
  await new Promise(setImmediate);
  change();
  unsubscribe();
  change();
  expect(heard).toEqual([true, false, true]);
});

test.each([
  [33, isIos],
  [34, true],
])('at system version %d, detecting screenshots is %s', (version, canDetect) => {
  phone.systemVersion = version;
  expect(screenshots.canDetect).toBe(canDetect);
});

test('capture stays blocked until every screen that blocked it lets go', async () => {
  await screenshots.block('feed');
  await screenshots.block('viewer');
  await screenshots.unblock('viewer');
  expect(phone.captureBlocked).toBe(true);
  await screenshots.unblock('feed');
  expect(phone.captureBlocked).toBe(false);
});

test('links arrive at launch and while running', async () => {
  expect(await links.initial()).toBeNull();
  phone.link = 'alcove://invite/first';
  const heard = [await links.initial()];
  const unsubscribe = links.subscribe((url) => heard.push(url));
  phone.openLink('alcove://invite/second');
  unsubscribe();
  phone.openLink('alcove://invite/third');
  expect(heard).toEqual(['alcove://invite/first', 'alcove://invite/second']);
});

test('a link that opens a new window arrives once, though Android raises no event for it', () => {
  const heard = [];
  const unsubscribe = links.subscribe((url) => heard.push(url));
  phone.setAppState('background');
  phone.link = 'alcove://invite/later';
  ['active', 'background', 'active'].forEach(phone.setAppState);
  unsubscribe();
  expect(heard).toEqual(['alcove://invite/later']);
});

test.each([
  ['right', true],
  ['wrong', false],
  ['none', true],
])('with the passcode %s, the owner is confirmed: %s', async (passcode, confirmed) => {
  phone.passcode = passcode;
  expect(await system.confirmOwner('Export your posts')).toBe(confirmed);
});

test('the clipboard, the share sheet and the screen lock get what they are given', async () => {
  await system.copy('link');
  await system.shareFile('scratch/posts.zip', 'application/zip');
  const release = await system.keepAwake('upload');
  expect(phone).toMatchObject({
    clipboard: 'link',
    shared: [{ uri: await files.uri('scratch/posts.zip'), mimeType: 'application/zip' }],
    awake: new Set(['upload']),
  });
  await release();
  expect(phone.awake.size).toBe(0);
});
