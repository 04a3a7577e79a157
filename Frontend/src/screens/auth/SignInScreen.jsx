import { LocalPostsLink } from '../../components/archive/LocalPostsLink.jsx';
import { AddressForm } from '../../components/auth/AddressForm.jsx';
import { Mark } from '../../components/common/Mark.jsx';
import { useRequestCodeMutation } from '../../store/slices/session.js';
import { AuthFrame } from './AuthFrame.jsx';
import { Introduction } from './Introduction.jsx';

export function SignInScreen({ navigation }) {
  const sending = useRequestCodeMutation();

  return (
    <AuthFrame>
      <Mark />
      <Introduction large lead={'Keep it first.\n'} turn={'Share it later,\nor never.'}>
        Alcove has no public feed, no followers and no ads. Only the people you pick.
      </Introduction>
      <AddressForm
        note="No password. The code works for 10 minutes."
        sending={sending}
        onSent={(address) => navigation.navigate('Code', { address })}
      />
      <LocalPostsLink />
    </AuthFrame>
  );
}
