import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button.jsx';
import { Mark } from '../../components/common/Mark.jsx';
import { Notice } from '../../components/common/Notice.jsx';
import {
  selectProblem,
  useRestartMutation,
  useSignOutMutation,
} from '../../store/slices/session.js';
import { AuthFrame } from './AuthFrame.jsx';
import { Introduction } from './Introduction.jsx';

/** The phone's database or keychain would not open. Reinstalling is the one thing not to try. */
export function CannotStartScreen() {
  const problem = useSelector(selectProblem);
  const [restart, { isLoading }] = useRestartMutation();
  const [signOut] = useSignOutMutation();
  return (
    <AuthFrame>
      <Mark />
      <Introduction lead="Alcove could not open " turn="its storage.">
        Nothing has been erased. Free some space or restart the phone, then try again. Keep the app
        installed: deleting it deletes your private posts.
      </Introduction>
      {problem ? <Notice tone="caution" icon={CircleAlert} text={problem} /> : null}
      <Button label="Try again" loading={isLoading} onPress={() => restart()} />
      <Button small variant="ghost" label="Sign out" onPress={() => signOut({ force: true })} />
    </AuthFrame>
  );
}
