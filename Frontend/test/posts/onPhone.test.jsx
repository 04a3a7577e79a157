import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import EventEmitter from 'eventemitter3';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { lifecycle } from '../../src/devices/lifecycle.js';
import { screenshots } from '../../src/devices/screenshots.js';
import { ViewerScreen } from '../../src/screens/posts/ViewerScreen.jsx';
import { renderInApp } from '../common/renderInApp.jsx';
import { Player } from '../support/native/audio.js';
import { isIos, phone } from '../support/phone.js';

const Stack = createNativeStackNavigator();

const items = [
  { id: 'photo', kind: 'photo', width: 400, height: 300, mediaKey: 'photo' },
  { id: 'voice', kind: 'voice', durationSec: 40, waveform: [], mediaKey: 'voice' },
];

async function openViewer({ mine = false } = {}) {
  const owner = { id: 'jonas', displayName: 'Jonas' };
  const post = { id: 'post', mine, owner, items, createdAt: new Date().toISOString() };
  const account = {
    changes: new EventEmitter(),
    posts: { get: async () => post },
    media: { open: async (_, file) => `file:///${file.mediaKey}` },
    screenshots: { report: jest.fn() },
  };
  renderInApp(
    <GestureHandlerRootView>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Viewer" component={ViewerScreen} initialParams={{ postId: 'post' }} />
        </Stack.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>,
    { session: { account }, devices: { lifecycle, screenshots } },
  );
  const viewer = await screen.findByLabelText('Viewer');
  const stage = viewer.find(({ props }) => props.onLayout);
  await act(async () =>
    fireEvent(stage, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } }),
  );
  return account;
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('screenshots', () => {
  test('one of a friend’s post is reported', async () => {
    const account = await openViewer();
    await act(async () => phone.takeScreenshot());
    expect(account.screenshots.report.mock.calls).toEqual([[['post']]]);
    expect(phone.captureBlocked).toBe(false);
  });

  test('one of the member’s own post is not', async () => {
    const account = await openViewer({ mine: true });
    await act(async () => phone.takeScreenshot());
    expect(account.screenshots.report).not.toHaveBeenCalled();
  });

  if (!isIos) {
    test('Android 13 blocks them for as long as a friend’s post shows', async () => {
      phone.systemVersion = 33;
      await openViewer();
      expect(phone.captureBlocked).toBe(true);
      screen.unmount();
      await waitFor(() => expect(phone.captureBlocked).toBe(false));
    });
  }
});

test('a screen reader can reach and scrub a clip, and a call leaves it paused', async () => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  const play = jest.spyOn(Player.prototype, 'play');
  await openViewer();
  await press('Next item');
  await press('Play voice clip');
  const [player] = play.mock.contexts;

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(player).toMatchObject({ playing: true, currentTime: 4 });

  player.isLoaded = true;
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.getByRole('button', { name: 'Pause voice clip' })).toBeOnTheScreen();

  player.pause();
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.getByRole('button', { name: 'Play voice clip' })).toBeOnTheScreen();
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});
