import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../../src/components/common/Button.jsx';
import { screenLayout } from '../../src/navigation/ScreenBoundary.jsx';
import { SignedOutNavigator } from '../../src/navigation/SignedOutNavigator.jsx';
import { AppError } from '../../src/services/errors.js';
import { pass, tap } from './gestures.js';
import { renderInApp } from './renderInApp.jsx';

jest.useFakeTimers();

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

async function openSignIn(options) {
  const session = {
    signInOptions: async () => options,
    localAccounts: { list: async () => [] },
    requestCode: jest.fn(),
    verify: jest.fn().mockRejectedValue(new AppError('wrong_code', 'That code is not right.')),
  };
  renderInApp(<SignedOutNavigator />, { session, devices: {} });
  await pass();
  return session;
}

test('a server that cannot send texts is asked only by email', async () => {
  const { requestCode } = await openSignIn({ phone: false });
  expect(screen.queryByText(/phone number/)).toBeNull();
  await type('Email', 'sam@');
  await tap('Send me a code');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
  await type('Email', ' Sam@Example.com ');
  await tap('Send me a code');
  expect(requestCode.mock.calls).toEqual([[{ email: 'sam@example.com' }]]);
});

test('a pasted code is tried by itself, and only once', async () => {
  const { verify } = await openSignIn({ phone: true });
  await tap('Use a phone number instead');
  await type('Phone number', '+44 7700 900123');
  await tap('Send me a code');
  await type('Code', '123 456');
  expect(screen.getByRole('alert')).toHaveTextContent('That code is not right.');
  await type('Code', '123 456 ');
  expect(verify.mock.calls).toEqual([[{ phone: '+447700900123', code: '123456' }]]);
});

test('a screen that crashes offers a way back to the one before', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Stack = createNativeStackNavigator();
  const First = ({ navigation }) => (
    <Button label="Open" onPress={() => navigation.navigate('Faulty')} />
  );
  function Faulty() {
    throw new Error('A fault in one screen');
  }
  renderInApp(
    <NavigationContainer>
      <Stack.Navigator screenLayout={screenLayout}>
        <Stack.Screen name="First" component={First} />
        <Stack.Screen name="Faulty" component={Faulty} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await tap('Open');
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  await tap('Go back');
  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  logged.mockRestore();
});
