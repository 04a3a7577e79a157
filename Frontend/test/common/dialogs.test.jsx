import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Button } from '../../src/components/common/Button.jsx';
import { Sheet } from '../../src/components/common/Sheet.jsx';
import { useDialogs } from '../../src/context/DialogsContext.js';
import { toastShown } from '../../src/store/slices/toasts.js';
import { pass, tap } from './gestures.js';
import { renderInApp } from './renderInApp.jsx';

jest.useFakeTimers();

const QUESTION = { title: 'Block Jonas?', body: 'He will not be told.', action: 'Block' };
const question = () => screen.queryByText(QUESTION.title);

function Opener({ onOpen }) {
  const dialogs = useDialogs();
  return <Button label="Open" onPress={() => onOpen(dialogs)} />;
}

function renderConfirm() {
  const answers = [];
  const ask = async ({ confirm }) => answers.push(await confirm(QUESTION));
  return { answers, ...renderInApp(<Opener onOpen={ask} />) };
}

test.each([
  ['Block', true],
  ['Cancel', false],
  ['Close', false],
])('%s answers %s, and the sheet goes', async (button, answer) => {
  const { answers } = renderConfirm();
  await tap('Open');
  await tap(button);
  expect(answers).toEqual([answer]);
  expect(question()).toBeNull();
});

test("Android's back button and VoiceOver's escape cancel", async () => {
  const { answers } = renderConfirm();
  await tap('Open');
  fireEvent(question(), Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose');
  await pass();
  expect(answers).toEqual([false]);
});

test('only Android presents a Modal, which iOS would refuse over a modal screen', async () => {
  renderConfirm();
  await tap('Open');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});

test('a tap on a sheet that is already leaving does not change the answer', async () => {
  const { answers } = renderConfirm();
  await tap('Open');
  const block = screen.getByRole('button', { name: 'Block' });
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  fireEvent.press(block);
  await pass();
  expect(answers).toEqual([false]);
});

test('a double tap asks once and acts once', async () => {
  const { answers } = renderConfirm();
  const open = screen.getByRole('button', { name: 'Open' });
  fireEvent.press(open);
  fireEvent.press(open);
  await tap('Block');
  expect(answers).toEqual([false, true]);
  expect(question()).toBeNull();
});

test('a menu action can ask for confirmation at once', async () => {
  const block = jest.fn();
  const offer = ({ menu, confirm }) =>
    menu({
      title: 'Jonas',
      actions: [{ label: 'Block…', onPress: async () => block(await confirm(QUESTION)) }],
    });
  renderInApp(<Opener onOpen={offer} />);
  await tap('Open');
  await tap('Block…');
  expect(screen.queryByText('Jonas')).toBeNull();
  await tap('Block');
  expect(block.mock.calls).toEqual([[true]]);
});

test('the toast shows once, inside an open sheet, outlasts it and then leaves', async () => {
  const { store } = renderConfirm();
  await tap('Open');
  act(() => void store.dispatch(toastShown({ text: 'Link copied.' })));
  expect(screen.getAllByText('Link copied.')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Sheet)).getByText('Link copied.')).toBeOnTheScreen();

  await tap('Cancel');
  expect(screen.getByText('Link copied.')).toBeOnTheScreen();
  await pass(10_000);
  expect(screen.queryByText('Link copied.')).toBeNull();
});

if (Platform.OS === 'ios') {
  test('each toast is laid on the window anew, above any screen opened since the last', () => {
    const { store } = renderConfirm();
    const [first, second] = ['Your draft is kept.', 'Nothing was recorded.'].map((text) => {
      act(() => void store.dispatch(toastShown({ text })));
      return screen.UNSAFE_getByType(FullWindowOverlay);
    });
    expect(second === first).toBe(false);
  });
}
