import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { useMediaSource } from '../../src/hooks/useMediaSource.js';
import { offlineError } from '../../src/services/errors.js';
import { renderInApp } from '../common/renderInApp.jsx';

const Stack = createNativeStackNavigator();

function Row({ name, onRender }) {
  onRender(name, useMediaSource(`post-${name}`, { previewKey: name }, 'preview'));
  return null;
}

/** A list row whose requests the test answers by hand. */
async function showRow(firstName) {
  const requests = [];
  const renders = [];
  const navigation = createNavigationContainerRef();
  const open = (_postId, _file, transfer) =>
    new Promise((resolve, reject) => requests.push({ ...transfer, resolve, reject }));
  const onRender = (name, source) => renders.push({ name, ...source });
  const app = (name) => (
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="List">{() => <Row name={name} onRender={onRender} />}</Stack.Screen>
        <Stack.Screen name="Cover">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
  const { rerender } = renderInApp(app(firstName), { session: { account: { media: { open } } } });
  const reuse = (name) => act(async () => rerender(app(name)));
  await reuse(firstName);
  return { requests, renders, navigation, reuse, shown: () => renders.at(-1) };
}

test('a reused row never shows the picture that it held or awaited before', async () => {
  const { requests, renders, reuse, shown } = await showRow('a');
  await act(async () => requests[0].resolve('a.jpg'));
  await reuse('b');
  await reuse('c');
  await act(async () => requests[2].resolve('c.jpg'));
  await act(async () => requests[1].resolve('b.jpg'));

  expect(shown()).toMatchObject({ uri: 'c.jpg', loading: false });
  expect(renders.filter(({ name, uri }) => uri && uri !== `${name}.jpg`)).toEqual([]);
  expect(requests.map(({ signal }) => signal.aborted)).toEqual([true, true, false]);
});

test('it shows a wait, the progress after it, a failure, and a retry', async () => {
  const { requests, shown } = await showRow('a');
  await act(async () => requests[0].onWaiting(offlineError()));
  expect(shown()).toMatchObject({ loading: false, error: { kind: 'offline' } });
  await act(async () => requests[0].onProgress(0.5));
  expect(shown()).toMatchObject({ loading: true, progress: 0.5, error: null });
  await act(async () => requests[0].reject({ code: 'damaged' }));
  expect(shown().error.code).toBe('damaged');

  await act(async () => shown().retry());
  await act(async () => requests[1].resolve('a.jpg'));
  expect(shown()).toMatchObject({ uri: 'a.jpg', error: null });
});

test('a covered screen keeps its picture, and looks it up again on coming back', async () => {
  const { requests, navigation, shown } = await showRow('a');
  await act(async () => requests[0].resolve('a.jpg'));
  await act(async () => navigation.navigate('Cover'));
  expect(requests[0].signal.aborted).toBe(true);
  await act(async () => navigation.goBack());
  expect(shown().uri).toBe('a.jpg');
  await act(async () => requests[1].resolve('fetched-again.jpg'));
  expect(shown().uri).toBe('fetched-again.jpg');
});
