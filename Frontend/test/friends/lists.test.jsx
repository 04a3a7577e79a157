import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import EventEmitter from 'eventemitter3';
import { FriendsScreen } from '../../src/screens/friends/FriendsScreen.jsx';
import { GroupEditScreen } from '../../src/screens/friends/GroupEditScreen.jsx';
import { GroupsScreen } from '../../src/screens/friends/GroupsScreen.jsx';
import { renderInApp } from '../common/renderInApp.jsx';

const Stack = createNativeStackNavigator();

const friend = (name) => ({ id: name, user: { id: name, username: name, displayName: name } });
const labelsOf = (controls) => controls.map(({ props }) => props.accessibilityLabel);

function open(Screen, { friends = [], groups = [], waiting = [], settled = true, params }) {
  const changes = new EventEmitter();
  const people = { friends: friends.map(friend), incoming: [], outgoing: [], settled };
  const account = {
    changes,
    signal: new AbortController().signal,
    background() {},
    people: { list: async () => ({ ...people }), describeWaiting: async () => waiting },
    groups: { list: async () => groups, describeWaiting: async () => [] },
    sync: {
      async run() {
        people.settled = true;
        changes.emit('people');
      },
    },
  };
  renderInApp(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Screen" component={Screen} initialParams={params} />
      </Stack.Navigator>
    </NavigationContainer>,
    { session: { account }, devices: {} },
  );
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['No friends here yet', FriendsScreen],
  ['No groups yet', GroupsScreen],
])('"%s" waits for the server’s word, and the wait ends in Try again', async (none, Screen) => {
  open(Screen, { settled: false });
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(screen.queryByText(none)).toBeNull();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
  expect(await screen.findByText(none)).toBeOnTheScreen();
});

test('a group lists its own people first, and a tick moves no row', async () => {
  const groups = [{ id: 'family', name: 'Family', memberIds: ['zoe'] }];
  open(GroupEditScreen, { friends: ['ana', 'bo', 'zoe'], groups, params: { groupId: 'family' } });
  fireEvent.press(await screen.findByRole('checkbox', { name: 'bo' }));
  expect(screen.getByRole('checkbox', { name: 'bo' })).toBeChecked();
  expect(labelsOf(screen.getAllByRole('checkbox'))).toEqual(['zoe', 'ana', 'bo']);
});

test('groups are listed by name', async () => {
  const groups = ['Year 10', 'climbing', 'Year 9', 'Family'].map((name) => ({
    id: name,
    name,
    memberIds: [],
  }));
  open(GroupsScreen, { groups });
  const rows = await screen.findAllByHintText('0 friends');
  expect(labelsOf(rows)).toEqual(['climbing', 'Family', 'Year 9', 'Year 10']);
});

test('a long queue of changes names three and counts the rest', async () => {
  open(FriendsScreen, { waiting: [...'ABCDE'].map((name) => `Mute ${name}`) });
  const text = 'Waiting to send: Mute A · Mute B · Mute C · and 2 more';
  expect(await screen.findByText(text, {}, { timeout: 2000 })).toBeOnTheScreen();
});
