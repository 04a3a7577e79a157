import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from '../../src/components/common/Tappable.jsx';

let now = 0;

/** Plays `[label, ms after the tap before, x]` taps, and gives the labels of those that acted. */
function acted(...taps) {
  const labels = [];
  const control = (label, props) => (
    <Tappable label={label} onPress={() => labels.push(label)} {...props} />
  );
  render(
    <>
      {control('Share')}
      {control('Confirm')}
      {control('Jonas', { role: 'checkbox' })}
      {control('Next', { repeatable: true })}
    </>,
  );
  now += 10_000;
  for (const [label, after = 0, pageX = 100] of taps) {
    now += after;
    const touch = { timeStamp: now, nativeEvent: { pageX, pageY: 700 } };
    fireEvent.press(screen.getByLabelText(label), touch);
  }
  return labels;
}

test.each(['Share', 'Confirm', 'Jonas', 'Next'])(
  'the second half of a double tap on Share does not press %s',
  (label) => expect(acted(['Share'], [label, 180, 108])).toEqual(['Share']),
);

test('a tap elsewhere, or a moment later, is a new one', () => {
  expect(acted(['Share'], ['Jonas', 100, 150], ['Confirm', 450, 150])).toHaveLength(3);
});

test('an ignored tap does not put off the next', () => {
  expect(acted(['Share'], ['Confirm', 300], ['Confirm', 300])).toEqual(['Share', 'Confirm']);
});

test.each(['Jonas', 'Next'])('%s takes its own taps at any speed', (label) => {
  expect(acted([label], [label, 120], [label, 120])).toHaveLength(3);
});
