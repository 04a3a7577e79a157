import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import EventEmitter from 'eventemitter3';
import { ChatScreen } from '../../src/screens/chat/ChatScreen.jsx';
import { renderInApp } from '../common/renderInApp.jsx';

const Stack = createNativeStackNavigator();

const message = (localTime, state = 'sent') => ({
  id: localTime,
  text: 'Hello',
  mine: state !== 'sent',
  at: new Date(localTime).toISOString(),
  state,
});

async function openChat(messages) {
  const chats = {
    conversation: async () => ({ messages, hasEarlier: false, readOnly: false, unread: 0 }),
    draft: async () => 'Half a thought',
    send: () => Promise.reject(Object.assign(new Error('Full'), { code: 'disk_full' })),
  };
  const account = {
    changes: new EventEmitter(),
    signal: new AbortController().signal,
    chats,
    users: { get: async () => ({ id: 'jonas', displayName: 'Jonas' }) },
    people: { list: async () => ({}), blocked: async () => [], muted: async () => [] },
  };
  renderInApp(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Chat" component={ChatScreen} initialParams={{ userId: 'jonas' }} />
      </Stack.Navigator>
    </NavigationContainer>,
    { session: { account }, devices: {} },
  );
  await screen.findByDisplayValue('Half a thought');
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T00:10') }));

test('the message box and Send are inside the view that makes room for the keyboard', async () => {
  await openChat([]);
  const avoiding = within(screen.root.find(({ props }) => props.behavior === 'padding'));
  expect(avoiding.getByLabelText('Message')).toBeOnTheScreen();
  expect(avoiding.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('a message that cannot be stored goes back into the box, with the reason', async () => {
  await openChat([]);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
  await screen.findByText(/out of space/);
  await waitFor(() =>
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought'),
  );
});

test('days divide at local midnight, and never run backward for a slow clock', async () => {
  const times = ['2026-12-31T23:59', '2027-01-05T12:00', '2027-01-06T00:00', '2027-01-06T23:59'];
  await openChat([
    ...[...times, '2027-01-07T00:00'].map((time) => message(time)),
    message('2027-01-06T23:59:40', 'sending'),
  ]);
  await waitFor(() =>
    expect(
      screen
        .getAllByRole('heading')
        .map(({ props }) => props.children)
        .sort(),
    ).toEqual(['31 December 2026', 'Today', 'Tuesday 5 January', 'Yesterday']),
  );
});
