import { readCode } from '@alcove/common/text.js';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.jsx';
import { Button } from '../../components/common/Button.jsx';
import { IconButton } from '../../components/common/IconButton.jsx';
import { Input } from '../../components/common/Input.jsx';
import { useField } from '../../hooks/useField.js';
import { useToast } from '../../hooks/useToast.js';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../store/slices/session.js';
import { fonts, fontSizes } from '../../utils/theme.js';
import { AuthFrame } from './AuthFrame.jsx';
import { Introduction } from './Introduction.jsx';

export function CodeScreen({ navigation, route }) {
  const { address } = route.params;
  const field = useField(readCode);
  const [verifyCode, { isLoading: verifying }] = useVerifyCodeMutation();
  const [requestCode, { isLoading: resending }] = useRequestCodeMutation();
  const toast = useToast();
  const goBack = () => navigation.goBack();

  async function verify(code) {
    if (!code || verifying) return;
    const { error } = await verifyCode({ ...address, code });
    if (error) field.setError(error.message);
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
    <AuthFrame corner={<IconButton icon={ArrowLeft} label="Back" onPress={goBack} />}>
      <Introduction lead="Check your " turn={address.email ? 'email.' : 'messages.'}>
        {'A six-digit code is on its way to\n'}
        <AppText>{address.email ?? address.phone}</AppText>
      </Introduction>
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
      <Button label="Sign in" loading={verifying} onPress={() => verify(field.check())} />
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
          onPress={goBack}
        />
      </View>
    </AuthFrame>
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
