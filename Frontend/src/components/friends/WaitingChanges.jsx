import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState } from 'react';
import { Notice } from '../common/Notice.jsx';

/** A write that goes through at once should not make the screen jump. */
const GRACE_MS = 700;

/** Names queued writes that have no row of their own, such as a block. changes: sentences. */
export function WaitingChanges({ changes }) {
  return changes?.length ? <Lingering text={`Waiting to send: ${changes.join(' · ')}`} /> : null;
}

function Lingering({ text }) {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), GRACE_MS);
    return () => clearTimeout(timer);
  }, []);
  return shown ? <Notice aria-live="polite" tone="quiet" icon={Clock} text={text} /> : null;
}
