import fs from 'node:fs';
import { join } from 'node:path';
import { act, configure, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { routes } from '../../src/navigation/routes/index.js';
import { isIos, phone } from '../support/phone.js';
import { launch, layOut, nativeFaults, press, quit, type, wordsLike } from './app.jsx';
import { startServer } from './server.js';

configure({ asyncUtilTimeout: 20_000 });
jest.setTimeout(180_000);

const EMAIL = 'maya@example.com';
const TABS = ['Friends', 'Chats', 'You', 'Feed'];
const WORKING_FOLDERS = ['Audio', 'Camera', 'ImageManipulator', 'Upload', 'VideoThumbnails'];

const complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level));

let server;

const call = (name, argument) => act(() => server.call(name, argument));
const hasItems = (count) => screen.findByText(`${count} of 10 items`);
const currentRoute = () => navigationRef.getCurrentRoute();
const goBack = () => act(async () => (isIos ? navigationRef.goBack() : phone.pressBack()));
const playing = () =>
  [...phone.players].filter((player) => player.playing).map((player) => player.constructor.name);

async function signIn() {
  await type('Email', EMAIL);
  expect(nativeFaults()).toEqual([]);
  await press('button', 'Send me a code');
  await screen.findByLabelText('Code');
  expect(nativeFaults()).toEqual([]);
  await type('Code', await call('mailedCode', EMAIL));
}

async function expectFinished(name) {
  await waitFor(() => expect([name, ...wordsLike(/^Loading/)]).toEqual([name]));
  await layOut();
  expect({
    name: currentRoute().name,
    troubles: wordsLike(/ran into a problem|did not load|No connection/),
    faults: nativeFaults(),
  }).toEqual({ name, troubles: [], faults: [] });
}

beforeAll(async () => {
  // The socket and the database change the screen in their own time, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startServer();
});
beforeEach(() => launch(server.url));
afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]));
afterAll(() => quit().finally(server.close));

// One member's first day. Each test carries on from the one before.
describe('the production entry', () => {
  const ids = {};

  test('a newcomer signs in, makes a profile and accepts a friend', async () => {
    await signIn();
    await type('Username', 'maya');
    await type('Display name', 'Maya');
    expect(nativeFaults()).toEqual([]);
    await press('button', 'Continue');
    await screen.findByText(/^Nothing yet/);

    await call('jonasAsks', 'maya');
    await press('tab', 'Friends, 1 new');
    await press('tab', /^Requests/);
    await press('button', 'Accept Jonas');
    await screen.findByText('You accepted Jonas.');
  });

  test('a post of every kind stays private, then reaches the friend it is shared with', async () => {
    await press('button', 'Capture');
    await type('Your text', 'First quiet morning 🌙');
    await press('tab', 'Photo');
    await press('button', 'Use the front camera');
    await press('button', 'Take photo');
    await hasItems(2);
    await press('tab', 'Video');
    await press('button', 'Record video');
    await waitFor(() => expect(phone.camera.recording).toBeDefined());
    await press('button', 'Stop recording');
    await hasItems(3);
    await press('tab', 'Voice');
    await press('button', 'Record voice');
    await waitFor(() => phone.recorder.hear(4));
    await press('button', 'Stop recording');
    await hasItems(4);
    await press('button', 'Save');

    await press('button', 'Open your post');
    ids.own = currentRoute().params.postId;
    expect(await call('jonasFeed')).toEqual([]);
    await press('button', 'Share');
    await press('checkbox', 'Jonas');
    if (!isIos) {
      await press('button', /^Jonas will see this/);
      await goBack();
      expect(screen.getByLabelText('Filter friends and groups')).toBeOnTheScreen();
    }
    await press('button', 'Share with 1 friend');
    await screen.findAllByText('Shared');

    const [{ items }] = await call('jonasFeed');
    expect(items).toMatchObject([
      { kind: 'text', text: 'First quiet morning 🌙' },
      { kind: 'photo', width: 120, height: 160 },
      { kind: 'video', durationSec: expect.closeTo(6, 0) },
      { kind: 'voice', durationSec: expect.closeTo(4, 0) },
    ]);
    expect(WORKING_FOLDERS.flatMap(phone.cached)).toEqual([]);
  });

  test('the friend’s post arrives, and its clips play one at a time once a call is over', async () => {
    ids.received = await call('jonasReplies', 'Good morning');
    await press('button', 'Open post by Jonas');
    await expectFinished('PostDetail');
    if (isIos) {
      phone.onCall = true;
      await press('button', 'Play voice clip');
      await screen.findByText(/^A call or another app/);
      phone.onCall = false;
    }
    for (const [noun, player] of [
      ['video', 'VideoPlayer'],
      ['voice clip', 'AudioPlayer'],
      ['video', 'VideoPlayer'],
    ]) {
      await press('button', `Play ${noun}`);
      await waitFor(() => expect(playing()).toEqual([player]));
    }
    await goBack();
    expect(phone.players.size).toBe(0);
  });

  test('in a new window, Android blocks the screenshots that it can no longer detect', async () => {
    await press('button', 'Open post by Jonas');
    await expectFinished('PostDetail');
    expect(phone.captureBlocked).toBe(!isIos);
    expect(wordsLike(/^Jonas is told if you take a screenshot/)).toHaveLength(isIos ? 1 : 0);
  });

  test('every tab and route is drawn, and Back leaves it', async () => {
    for (const name of TABS) {
      await press('tab', new RegExp(`^${name}(,|$)`));
      await expectFinished(name);
    }

    const invite = await call('inviteOfJonas');
    for (const { name } of routes) {
      const postId = name === 'ShareSheet' ? ids.own : ids.received;
      act(() => navigationRef.navigate(name, { ...invite, postId }));
      await expectFinished(name);
      await goBack();
      expect(currentRoute().name).toBe('Feed');
    }
  });

  test('after signing out, the member can still export their post', async () => {
    await press('tab', 'You');
    await press('button', 'Settings');
    await press('button', 'Sign out');
    await screen.findByText('Sign out?');
    await press('button', 'Sign out');
    await press('button', /Get your posts$/);
    await press('button', /^Export/);
    await screen.findByText(/^Packed 1 post/);
    expect(phone.shared).toMatchObject([{ mimeType: 'application/zip' }]);
    expect(nativeFaults()).toEqual([]);
  });

  test('a database that will not open is left alone, and is tried again', async () => {
    const folder = join(phone.documents, 'SQLite');
    const path = join(folder, fs.readdirSync(folder)[0]);
    const whole = fs.readFileSync(path);
    fs.writeFileSync(path, whole.subarray(1));
    await signIn();
    await screen.findByText(/^Nothing has been erased/);
    expect(nativeFaults()).toEqual([]);
    expect(fs.statSync(path).size).toBe(whole.length - 1);

    fs.writeFileSync(path, whole);
    await press('button', 'Try again');
    await screen.findByLabelText('Open your post');
  });
});
