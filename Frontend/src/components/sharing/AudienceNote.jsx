import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';
import { selectOnline } from '../../store/slices/session.js';
import { Notice } from '../common/Notice.jsx';
import { Spinner } from '../common/Spinner.jsx';

const WITH_NO_ONE = {
  private: 'Only you. It is kept on this phone alone.',
  shared: 'Only you. The server keeps its copy until you make it private again.',
};

/** Stands in for an audience that this phone has not heard yet. */
export function UnknownAudience() {
  if (useSelector(selectOnline)) return <Spinner />;
  return (
    <Notice
      tone="caution"
      icon={WifiOff}
      text="Who can see this will show when you’re back online."
    />
  );
}

/** What Post Detail says in place of a list of people. */
export function AudienceNote({ post, audience }) {
  if (audience.known === false) return <UnknownAudience />;
  const text = audience.recipients.length === 0 && WITH_NO_ONE[post.state];
  return text ? <Notice tone="quiet" icon={Lock} text={text} /> : null;
}
