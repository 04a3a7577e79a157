import { readDisplayName } from '@alcove/common/text.js';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import X from 'lucide-react-native/icons/x';
import { AppText } from '../../src/components/common/AppText.jsx';
import { Button } from '../../src/components/common/Button.jsx';
import { IconButton } from '../../src/components/common/IconButton.jsx';
import { Input } from '../../src/components/common/Input.jsx';
import { ListRow } from '../../src/components/common/ListRow.jsx';
import { Notice } from '../../src/components/common/Notice.jsx';
import { QueryState } from '../../src/components/common/QueryState.jsx';
import { useField } from '../../src/hooks/useField.js';

function NameForm({ onSave }) {
  const name = useField(readDisplayName);
  return (
    <>
      <Input label="Name" limit={40} {...name.input} />
      <Button label="Save" onPress={() => onSave(name.check())} />
    </>
  );
}

const type = (text) => fireEvent.changeText(screen.getByLabelText('Name'), text);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a field counts code points after trimming, and only near its limit', () => {
  render(<NameForm />);
  type('🌙'.repeat(31));
  expect(screen.queryByText(/\/ 40/)).toBeNull();
  type(`  ${'🌙'.repeat(40)} `);
  expect(screen.getByText('40 / 40')).toBeOnTheScreen();
});

test('text over the limit is kept whole and refused, until it is mended', () => {
  const onSave = jest.fn();
  render(<NameForm onSave={onSave} />);
  type('a'.repeat(41));
  press('Save');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(41));
  expect(screen.getByLabelText('Name')).not.toHaveProp('maxLength');
  expect(screen.getByRole('alert')).toHaveTextContent('That is 41 characters. The limit is 40.');
  expect(onSave).toHaveBeenLastCalledWith(undefined);

  type(' Maya ');
  expect(screen.queryByRole('alert')).toBeNull();
  press('Save');
  expect(onSave).toHaveBeenLastCalledWith('Maya');
});

test('a control without a label is refused', () => {
  expect(() => render(<IconButton icon={X} />)).toThrow('needs a label');
});

test('a loading button takes no second press', () => {
  const onPress = jest.fn();
  render(<Button label="Share" loading onPress={onPress} />);
  press('Share');
  expect(screen.getByRole('button', { name: 'Share' })).toBeBusy();
  expect(onPress).not.toHaveBeenCalled();
});

test("a row's other controls stand outside its own", () => {
  const remove = <IconButton icon={X} label="Remove" />;
  render(<ListRow title="Jonas" checked onPress={jest.fn()} right={remove} />);
  const row = screen.getByRole('checkbox', { name: 'Jonas', checked: true });
  expect(within(row).queryByRole('button')).toBeNull();
  expect(screen.getByRole('button', { name: 'Remove' })).toBeOnTheScreen();
});

test.each(['مرحبا Sam', '🌙 12 שלום'])('"%s" lies to the right', (text) => {
  render(<AppText>{text}</AppText>);
  expect(screen.getByText(text)).toHaveStyle({ textAlign: 'right' });
});

test.each(['Sam مرحبا', '你好 שלום', '12:30'])('"%s" does not', (text) => {
  render(<AppText>{text}</AppText>);
  expect(screen.getByText(text)).not.toHaveStyle({ textAlign: 'right' });
});

test('a sentence that starts with a right-to-left name still runs left to right', () => {
  render(<Notice text="ليلى will see this." />);
  expect(screen.getByText('\u200Eليلى will see this.')).not.toHaveStyle({ textAlign: 'right' });
});

test('a query shows a spinner, then its error, and keeps data through a later error', () => {
  const refetch = jest.fn();
  const error = { kind: 'offline', message: 'The server is out of reach.' };
  const showing = (query) => (
    <QueryState query={query}>{(name) => <AppText>{name}</AppText>}</QueryState>
  );
  render(showing({}));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  screen.rerender(showing({ error, refetch }));
  expect(screen.getByText(error.message)).toBeOnTheScreen();
  press('Try again');
  expect(refetch).toHaveBeenCalledTimes(1);

  screen.rerender(showing({ error, data: 'Maya' }));
  expect(screen.getByText('Maya')).toBeOnTheScreen();
});
