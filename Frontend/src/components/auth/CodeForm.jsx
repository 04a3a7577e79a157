import { readCode } from '@alcove/common/text.js';
import { StyleSheet, View } from 'react-native';
import { useField } from '../../hooks/useField.js';
import { useToast } from '../../hooks/useToast.js';
import { fonts, fontSizes } from '../../utils/theme.js';
import { Button } from '../common/Button.jsx';
import { Input } from '../common/Input.jsx';

/**
 * Takes the code that was sent to `address`. action: the button's label.
 * proving, sending: the mutations that try a code and send another. onBack: to change the address.
 */
export function CodeForm({ address, action, proving, sending, onProven, onBack }) {
  const field = useField(readCode);
  const [verifyCode, { isLoading: verifying }] = proving;
  const [requestCode, { isLoading: resending }] = sending;
  const toast = useToast();

  async function verify(code) {
    if (!code || verifying) return;
    const { error } = await verifyCode({ ...address, code });
    if (error) field.setError(error.message);
    else onProven?.();
  }

  /** The sixth digit signs in by itself, whether typed, pasted or filled in by the phone. */
  function onChangeText(typed) {
    field.input.onChangeText(typed);
    const code = readCode(typed).value;
    // A space after a wrong code must not use up another of the five tries.
    if (code !== readCode(field.value).value) verify(code);
  }

  async function resend() {
    const { error } = await requestCode(address);
    if (error) return field.setError(error.message);
    field.input.onChangeText('');
    toast('A new code is on its way.', 'good');
  }

  return (
    <>
      <Input
        {...field.input}
        label="Code"
        placeholder="······"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={onChangeText}
        onSubmitEditing={() => verify(field.check())}
        maxFontSizeMultiplier={1.5}
        inputStyle={styles.code}
      />
      <Button label={action} loading={verifying} onPress={() => verify(field.check())} />
      <View style={styles.otherWays}>
        <Button
          small
          variant="ghost"
          label="Send a new code"
          disabled={resending}
          onPress={resend}
        />
        <Button
          small
          variant="ghost"
          label={address.email ? 'Change address' : 'Change number'}
          onPress={onBack}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: fonts.bold,
    fontSize: fontSizes.xxl,
    letterSpacing: 10,
    textAlign: 'center',
  },
  otherWays: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
