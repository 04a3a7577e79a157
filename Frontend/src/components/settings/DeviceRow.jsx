import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useDialogs } from '../../context/DialogsContext.js';
import { useNarrow } from '../../hooks/useCramped.js';
import { useSignOutDeviceMutation } from '../../store/slices/settings.js';
import { longDate } from '../../utils/time.js';
import { Chip } from '../common/Chip.jsx';
import { Disc } from '../common/Disc.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { Pending } from '../common/Pending.jsx';
import { WithAction } from '../friends/WithAction.jsx';

/** The server notes a token's use once an hour at most, so anything finer than days would mislead. */
function lastUse(time) {
  const days = differenceInCalendarDays(new Date(), time);
  if (days < 1) return 'Used today';
  return days === 1 ? 'Used yesterday' : `Used ${days} days ago`;
}

export function DeviceRow({ device }) {
  const { name, isCurrent, pending, signedInAt, lastUsedAt } = device;
  const narrow = useNarrow();
  const { confirm } = useDialogs();
  const [signOut] = useSignOutDeviceMutation();

  async function askToSignOut() {
    const agreed = await confirm({
      title: `Sign out ${name}?`,
      body: `It signed in on ${longDate(signedInAt)}. It loses access at once, and drops what friends shared when it next connects. Its private posts stay on it.`,
      action: 'Sign it out',
      danger: true,
    });
    if (agreed) await signOut(device);
  }

  const chip = <Chip label="Sign out" aria-label={`Sign out ${name}`} onPress={askToSignOut} />;
  return (
    <Pending pending={pending} label="Signing out…">
      <WithAction action={isCurrent || pending ? null : chip}>
        <ListRow
          left={narrow ? null : <Disc icon={Smartphone} />}
          title={name}
          detail={isCurrent ? `Since ${longDate(signedInAt)}` : lastUse(lastUsedAt)}
        />
      </WithAction>
    </Pending>
  );
}
