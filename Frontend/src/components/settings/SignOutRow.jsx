import LogOut from 'lucide-react-native/icons/log-out';
import { useDialogs } from '../../context/DialogsContext.js';
import { useSignOutMutation } from '../../store/slices/session.js';
import { ListRow } from '../common/ListRow.jsx';

const QUESTION = {
  title: 'Sign out?',
  body: 'Your private posts stay on this phone for when you sign in again. What friends shared is removed from it.',
  action: 'Sign out',
};

const unsentQuestion = (unsent) => ({
  title: 'Some changes were not sent',
  body: [
    'They will not take effect until you sign in on this phone again:\n',
    ...unsent.map((change) => `•  ${change}`),
  ].join('\n'),
  action: 'Sign out anyway',
  cancel: 'Stay signed in',
  danger: true,
});

export function SignOutRow() {
  const { confirm } = useDialogs();
  const [signOut, { isLoading }] = useSignOutMutation();

  async function leave() {
    if (!(await confirm(QUESTION))) return;
    const { data } = await signOut({ force: false });
    if (data?.unsent.length && (await confirm(unsentQuestion(data.unsent)))) {
      await signOut({ force: true });
    }
  }

  return (
    <ListRow
      icon={LogOut}
      title="Sign out"
      value={isLoading ? 'One moment…' : null}
      disabled={isLoading}
      onPress={leave}
    />
  );
}
