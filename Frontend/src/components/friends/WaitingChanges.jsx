import Clock from 'lucide-react-native/icons/clock';
import { grouped } from '@alcove/common/numbers.js';
import { Notice } from '../common/Notice.jsx';
import { useElapsed } from './useElapsed.js';

/** A write that goes through at once should not make the screen jump. */
const GRACE_MS = 700;
const NAMED = 3;

/** Names queued writes that have no row of their own, such as a block. changes: sentences. */
export function WaitingChanges({ changes }) {
  if (!changes?.length) return null;
  const more = changes.length > NAMED ? [`and ${grouped(changes.length - NAMED)} more`] : [];
  return (
    <Lingering text={`Waiting to send: ${[...changes.slice(0, NAMED), ...more].join(' · ')}`} />
  );
}

function Lingering({ text }) {
  const shown = useElapsed(GRACE_MS);
  return shown ? <Notice aria-live="polite" tone="quiet" icon={Clock} text={text} /> : null;
}
