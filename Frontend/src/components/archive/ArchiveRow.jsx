import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../../hooks/useToast.js';
import { colors, radius, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Button } from '../common/Button.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { Notice } from '../common/Notice.jsx';
import { Sheet } from '../common/Sheet.jsx';
import { useAnnouncement } from '../common/useAnnouncement.js';

/**
 * A row that starts a `job` from useArchiveJob, with its progress in a sheet titled `doing` and its
 * outcome beneath. `deviceTrouble` is shown if the system's picker or share sheet fails.
 */
export function ArchiveRow({ job, doing, deviceTrouble, onStart, ...row }) {
  const { working, percent, outcome, setOutcome, cancel, onGone } = job;
  const toast = useToast();
  const started = useRef(false);
  useAnnouncement(outcome?.text);

  async function start() {
    if (started.current) return;
    started.current = true;
    setOutcome(null);
    await onStart().catch(() => setOutcome({ tone: 'danger', text: deviceTrouble }));
    started.current = false;
  }

  return (
    <View>
      <ListRow {...row} chevron onPress={start} />
      {outcome ? (
        <Notice
          {...outcome}
          role="status"
          icon={outcome.tone === 'good' ? Check : CircleAlert}
          style={styles.outcome}
        />
      ) : null}
      <Sheet
        visible={working}
        title={doing}
        // A stray touch must not throw away minutes of work.
        onClose={() => toast('To stop, tap Cancel.')}
        onGone={onGone}
        footer={<Button label="Cancel" variant="secondary" onPress={cancel} />}
      >
        <AppText tone="quiet">Keep Alcove open until this is done.</AppText>
        <View
          accessible
          role="progressbar"
          aria-label={doing}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent ?? 0}
          style={styles.rail}
        >
          <View style={[styles.done, { width: `${percent ?? 0}%` }]} />
        </View>
        <AppText variant="small" tone="quiet">
          {percent === null ? 'Getting ready…' : `${percent}%`}
        </AppText>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { marginVertical: space.sm },
  rail: { height: 6, overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.line },
  done: { flex: 1, backgroundColor: colors.accent },
});
