import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { CodeForm } from '../../components/auth/CodeForm.jsx';
import { AppText } from '../../components/common/AppText.jsx';
import { IconButton } from '../../components/common/IconButton.jsx';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../store/slices/session.js';
import { AuthFrame } from './AuthFrame.jsx';
import { Introduction } from './Introduction.jsx';

export function CodeScreen({ navigation, route }) {
  const { address } = route.params;
  const proving = useVerifyCodeMutation();
  const sending = useRequestCodeMutation();
  const goBack = () => navigation.goBack();

  return (
    <AuthFrame corner={<IconButton icon={ArrowLeft} label="Back" onPress={goBack} />}>
      <Introduction lead="Check your " turn={address.email ? 'email.' : 'messages.'}>
        {'A six-digit code is on its way to\n'}
        <AppText>{address.email ?? address.phone}</AppText>
      </Introduction>
      <CodeForm
        address={address}
        action="Sign in"
        proving={proving}
        sending={sending}
        onBack={goBack}
      />
    </AuthFrame>
  );
}
