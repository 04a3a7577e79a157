import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';
import { selectOnline } from '../../store/slices/session.js';
import { Notice } from './Notice.jsx';

/** Shows only while the server is out of reach. It has no margins; give them in `style`. */
export function OfflineBanner({ text = 'You’re offline. Showing what’s on this phone.', style }) {
  const online = useSelector(selectOnline);
  if (online) return null;
  return (
    <Notice
      aria-live="polite"
      tone="caution"
      icon={WifiOff}
      growth={1.4}
      text={text}
      style={style}
    />
  );
}
