import Inbox from 'lucide-react-native/icons/inbox';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../utils/theme.js';
import { EmptyState } from '../common/EmptyState.jsx';
import { SectionLabel } from '../common/SectionLabel.jsx';
import { PeopleList } from './PeopleList.jsx';
import { IncomingCard, SentCard } from './RequestCards.jsx';

const STEADY_AFTER_MS = 400;
const CARDS = { Incoming: IncomingCard, Sent: SentCard };

function section(title, requests) {
  const rows = requests.map((request) => ({ id: request.id, type: title, request }));
  return rows.length ? [{ id: title, type: 'label' }, ...rows] : [];
}

const typeOf = (row) => row.type;

function renderItem({ item, extraData: justMoved }) {
  const RequestCard = CARDS[item.type];
  if (RequestCard) return <RequestCard request={item.request} paused={justMoved} />;
  return <SectionLabel style={styles.label}>{item.id}</SectionLabel>;
}

/** Cards move when one comes or goes. A tap meant for one person must not accept the next. */
function useJustMoved(count) {
  const [steadyCount, setSteadyCount] = useState(count);
  useEffect(() => {
    const timer = setTimeout(() => setSteadyCount(count), STEADY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [count]);
  return count !== steadyCount;
}

export function RequestsTab({ people: { incoming, outgoing }, header }) {
  const rows = useMemo(
    () => [...section('Incoming', incoming), ...section('Sent', outgoing)],
    [incoming, outgoing],
  );
  const justMoved = useJustMoved(incoming.length);
  return (
    <PeopleList
      data={rows}
      extraData={justMoved}
      getItemType={typeOf}
      renderItem={renderItem}
      header={header}
      empty={
        <EmptyState
          icon={Inbox}
          title="No requests"
          body="Requests to you and from you wait here until they are answered."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: space.sm, paddingBottom: 12 },
});
