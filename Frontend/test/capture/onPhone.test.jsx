import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createPhoneDevices } from '../../src/devices/index.js';
import { CaptureScreen } from '../../src/screens/capture/CaptureScreen.jsx';
import { openAccount } from '../../src/services/account.js';
import { renderInApp } from '../common/renderInApp.jsx';
import { phone } from '../support/phone.js';

configure({ asyncUtilTimeout: 20_000 });

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

const press = async (role, name) => {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
};

let account;

async function openCapture({ keyboard = false } = {}) {
  useKeyboardState.mockImplementation((select) => select({ isVisible: keyboard }));
  const devices = createPhoneDevices();
  const id = devices.crypto.uuid();
  account = await openAccount({ id, apiUrl: 'https://alcove.test', devices, onNotice: jest.fn() });
  renderInApp(
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: 'Tabs' }, { name: 'Capture' }] }}
    >
      <Stack.Navigator>
        <Stack.Screen name="Tabs">{() => <View />}</Stack.Screen>
        <Stack.Screen name="Capture" component={CaptureScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { session: { account }, devices },
  );
  await screen.findByLabelText('Your text');
}

const storedItem = () =>
  waitFor(async () => {
    const { items } = await account.drafts.read();
    expect(items).toMatchObject([{ state: 'ready' }]);
    return items[0];
  });

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => act(() => account.close()));

test('with the keyboard up, the text has the screen, with its count and a way out', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openCapture({ keyboard: true });
  fireEvent.changeText(screen.getByLabelText('Your text'), ' 🌙 ok ');
  expect(screen.getByText('4 / 2,000')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Photo' })).toBeNull();

  await press('button', 'Done');
  expect(dismiss).toHaveBeenCalled();
  expect((await storedItem()).text).toBe(' 🌙 ok ');
});

test('a call 20 s into a recording keeps the 20 s, and playback is back on the loudspeaker', async () => {
  await openCapture();
  await press('tab', 'Voice');
  await press('button', 'Record voice');
  await waitFor(() => phone.recorder.hear(20));
  expect(phone.awake.size).toBe(1);

  phone.recorder.takeCall();
  expect((await storedItem()).durationSec).toBeCloseTo(20, 0);
  expect(phone.audioMode.shouldRouteThroughEarpiece).toBe(false);
  expect(phone.audioMode.allowsRecording).toBeFalsy();
  expect(phone.awake.size).toBe(0);
});

test('the system’s Back waits for the camera to hand over its video', async () => {
  await openCapture();
  await press('tab', 'Video');
  await press('button', 'Record video');
  await waitFor(() => expect(phone.camera.recording).toMatchObject({ maxDuration: 120 }));

  await screen.findByRole('button', { name: 'Stop recording' });
  act(() => navigation.goBack());
  expect(navigation.getCurrentRoute().name).toBe('Capture');
  expect((await storedItem()).kind).toBe('video');
  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});
