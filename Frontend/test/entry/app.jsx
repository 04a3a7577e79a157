import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { Provider } from 'react-redux';
import { screenData } from '../../src/store/areaSlice.js';
import { DISPLAY } from '../support/phone.js';

/** Android's views throw on a prop of another type, where a browser would make do with it. */
const NATIVE_TYPES = {
  accessibilityHint: 'string',
  accessibilityLabel: 'string',
  'aria-label': 'string',
  accessible: 'boolean',
  busy: 'boolean',
  checked: 'boolean',
  disabled: 'boolean',
  editable: 'boolean',
  selected: 'boolean',
  refreshing: 'boolean',
  numberOfLines: 'number',
};

let Root;
let store;

/** Runs index.js as a release does. A later launch mounts the app anew, as Android may. */
export function launch(apiUrl) {
  if (!Root) {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;
    const register = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual('../../index.js');
    Root = register.mock.calls.findLast(([name]) => name === 'main')[1]();
  }
  render(<Root />);
  store = screen.UNSAFE_getByType(Provider).props.store;
}

/** Ends the socket, database and timers that on a phone end with the process. */
export async function quit() {
  await store.dispatch((_dispatch, _getState, { session }) => session.stop());
  store.dispatch(screenData.util.resetApiState());
}

// fireEvent returns what the handler does, and Record's promise lasts until the recording ends.
export async function press(role, name) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function withDescendants(node) {
  if (typeof node === 'string') return [];
  return [node, ...(node.children ?? []).flatMap(withDescendants)];
}

// Walks the JSON, because the library's queries are slow on the whole app.
const nativeViews = () => [screen.toJSON()].flat().flatMap(withDescendants);
const textsIn = ({ children }) => (children ?? []).filter((child) => typeof child === 'string');

/** Tells each view that waits for its size that it has the whole display. */
export function layOut() {
  const layout = { x: 0, y: 0, width: DISPLAY.width, height: DISPLAY.height };
  const listeners = nativeViews().map(({ props }) => props.onLayout);
  return act(async () => listeners.forEach((listener) => listener?.({ nativeEvent: { layout } })));
}

/** The texts and labels now drawn that match `pattern`. */
export const wordsLike = (pattern) =>
  nativeViews()
    .flatMap((view) => [...textsIn(view), view.props['aria-label'] ?? ''])
    .filter((words) => pattern.test(words));

const mistypedProps = ({ props }) =>
  Object.entries({ ...props, ...props.accessibilityState })
    .filter(([name, value]) => name in NATIVE_TYPES && value != null)
    .filter(([name, value]) => typeof value !== NATIVE_TYPES[name]);

/** What a browser would accept and a phone would not: mistyped props, and text outside a Text. */
export const nativeFaults = () =>
  nativeViews().flatMap((view) => [
    ...mistypedProps(view),
    ...(view.type === 'Text' ? [] : textsIn(view)),
  ]);
