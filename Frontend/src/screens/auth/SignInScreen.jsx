import { readEmail, readPhone } from '@alcove/common/text.js';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { LocalPostsLink } from '../../components/archive/LocalPostsLink.jsx';
import { AppText } from '../../components/common/AppText.jsx';
import { Button } from '../../components/common/Button.jsx';
import { Input } from '../../components/common/Input.jsx';
import { Mark } from '../../components/common/Mark.jsx';
import { useField } from '../../hooks/useField.js';
import { useRequestCodeMutation, useSignInOptionsQuery } from '../../store/slices/session.js';
import { AuthFrame } from './AuthFrame.jsx';
import { Introduction } from './Introduction.jsx';

const WAYS = {
  email: {
    read: readEmail,
    offer: 'Use email instead',
    input: {
      label: 'Email',
      icon: Mail,
      placeholder: 'you@example.com',
      inputMode: 'email',
      autoComplete: 'email',
    },
  },
  phone: {
    read: readPhone,
    offer: 'Use a phone number instead',
    input: {
      label: 'Phone number',
      icon: Phone,
      placeholder: '+44 7700 900123',
      inputMode: 'tel',
      autoComplete: 'tel',
    },
  },
};

export function SignInScreen({ navigation }) {
  const { data: options } = useSignInOptionsQuery();
  const [way, setWay] = useState('email');
  const other = way === 'email' ? 'phone' : 'email';

  return (
    <AuthFrame>
      <Mark />
      <Introduction large lead={'Keep it first.\n'} turn={'Share it later,\nor never.'}>
        Alcove has no public feed, no followers and no ads. Only the people you pick.
      </Introduction>
      <AddressForm
        key={way}
        way={way}
        onSent={(address) => navigation.navigate('Code', { address })}
      />
      <AppText variant="small" tone="quiet" align="center">
        No password. The code works for 10 minutes.
      </AppText>
      {options?.phone ? (
        <Button small variant="ghost" label={WAYS[other].offer} onPress={() => setWay(other)} />
      ) : null}
      <LocalPostsLink />
    </AuthFrame>
  );
}

function AddressForm({ way, onSent }) {
  const field = useField(WAYS[way].read);
  const [requestCode, { isLoading }] = useRequestCodeMutation();

  async function send() {
    const value = field.check();
    if (!value || isLoading) return;
    const address = { [way]: value };
    const { error } = await requestCode(address);
    if (error) field.setError(error.message);
    else onSent(address);
  }

  return (
    <>
      <Input
        {...WAYS[way].input}
        {...field.input}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      <Button label="Send me a code" loading={isLoading} onPress={send} />
    </>
  );
}
