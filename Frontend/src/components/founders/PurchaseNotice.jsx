import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { Notice } from '../common/Notice.jsx';
import { useAnnouncement } from '../common/useAnnouncement.js';

const info = (text) => ({ tone: 'info', icon: Info, text });
const waiting = (text) => ({ tone: 'caution', icon: Clock, text });

const UNSENT = waiting('Your receipt is safe on this phone, and will be sent until Alcove has it.');

const OUTCOMES = {
  cancelled: info('Cancelled. Nothing was charged.'),
  none: info('This store account has no founder subscription to restore.'),
  pending: waiting('The store is waiting for the payment to be approved. Your number comes then.'),
  restored: { tone: 'good', icon: CircleCheck, text: 'Your purchase is restored.' },
};

function describe({ unsent, outcome, problem }) {
  if (unsent) return UNSENT;
  return problem ? { tone: 'danger', icon: CircleAlert, text: problem } : OUTCOMES[outcome];
}

/** Says how the latest purchase or restore ended. */
export function PurchaseNotice({ progress }) {
  const notice = describe(progress);
  useAnnouncement(notice?.text);
  return notice ? <Notice aria-live="polite" {...notice} /> : null;
}
