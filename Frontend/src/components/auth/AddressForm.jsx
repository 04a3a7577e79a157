import { readEmail, readPhone } from '@alcove/common/text.js';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useField } from '../../hooks/useField.js';
import { useSignInOptionsQuery } from '../../store/slices/session.js';
import { AppText } from '../common/AppText.jsx';
import { Button } from '../common/Button.jsx';
import { Input } from '../common/Input.jsx';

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

/**
 * Asks where to send a code: an email address, or a phone number if the server can text.
 * sending: the mutation that sends it. onSent: gets `{email}` or `{phone}`. note: small print.
 */
export function AddressForm({ note, ...form }) {
  const { data: options } = useSignInOptionsQuery();
  const [way, setWay] = useState('email');
  const other = way === 'email' ? 'phone' : 'email';

  return (
    <>
      <AddressField key={way} way={way} {...form} />
      <AppText variant="small" tone="quiet" align="center">
        {note}
      </AppText>
      {options?.phone ? (
        <Button small variant="ghost" label={WAYS[other].offer} onPress={() => setWay(other)} />
      ) : null}
    </>
  );
}

function AddressField({ way, sending: [requestCode, { isLoading }], onSent }) {
  const field = useField(WAYS[way].read);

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
