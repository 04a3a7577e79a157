import { screen } from '@testing-library/react-native';
import EventEmitter from 'eventemitter3';
import { Image } from 'expo-image';
import { Avatar } from '../../src/components/common/Avatar.jsx';
import { AvatarPicker } from '../../src/components/common/AvatarPicker.jsx';
import { pass, tap } from './gestures.js';
import { renderInApp } from './renderInApp.jsx';

jest.useFakeTimers();

const pictures = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);

test.each([
  [{ displayName: '🌙 émile' }, 'É'],
  [{ displayName: '🌙', username: 'luna' }, 'L'],
  [{ username: '_kenji' }, 'K'],
])('%j has the initial %s', (user, initial) => {
  renderInApp(<Avatar user={user} />);
  expect(screen.getByText(initial, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('only a founder wears the badge', () => {
  renderInApp(<Avatar user={{ username: 'jonas', isFounder: true }} />);
  expect(screen.getByLabelText('Founder')).toBeOnTheScreen();
  screen.rerender(<Avatar user={{ username: 'priya', isFounder: false }} />);
  expect(screen.queryByLabelText('Founder')).toBeNull();
});

test("a reused row drops the last person's picture while the next one loads", async () => {
  const avatar = (url) => (url === '/jonas' ? 'file:///jonas.jpg' : new Promise(() => {}));
  const account = {
    users: { avatar },
    changes: new EventEmitter(),
    signal: new AbortController().signal,
  };
  renderInApp(<Avatar user={{ avatarUrl: '/jonas' }} />, { session: { account } });
  await pass();
  expect(pictures()).toEqual(['file:///jonas.jpg']);

  for (const avatarUrl of [null, '/priya']) {
    screen.rerender(<Avatar user={{ avatarUrl }} />);
    expect(pictures()).toEqual([]);
    await pass();
  }
});

describe('picking a picture', () => {
  async function choose(action, toJpeg) {
    const onChange = jest.fn();
    const discarded = [];
    const devices = {
      picker: { photos: async () => [{ uri: 'picked.heic' }] },
      permissions: { request: async () => ({ granted: false }) },
      images: { toJpeg },
      files: { discard: async (uri) => discarded.push(uri) },
      system: { openSettings: jest.fn() },
    };
    renderInApp(<AvatarPicker user={{}} value={null} onChange={onChange} />, { devices });
    await tap('Add a photo');
    await tap(action);
    return { onChange, discarded, devices };
  }

  test('gives the re-encoded JPEG and leaves no copy behind', async () => {
    const toJpeg = async () => ({ uri: 'clean.jpg', base64: 'Y2xlYW4=' });
    const { onChange, discarded } = await choose('Choose from library', toJpeg);
    expect(onChange.mock.calls).toEqual([['Y2xlYW4=']]);
    expect(discarded).toEqual(['picked.heic', 'clean.jpg']);
  });

  test('says so when the file is no picture', async () => {
    const toJpeg = () => Promise.reject(new Error('Cannot decode'));
    const { onChange, discarded } = await choose('Choose from library', toJpeg);
    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
    expect(discarded).toEqual(['picked.heic']);
  });

  test('leads to Settings when the camera is denied', async () => {
    const { devices } = await choose('Take a photo');
    await tap('Open settings');
    expect(devices.system.openSettings).toHaveBeenCalledTimes(1);
  });
});
