import Inbox from 'lucide-react-native/icons/inbox';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../common/EmptyState.jsx';
import { SectionLabel } from '../common/SectionLabel.jsx';
import { PeopleList } from './PeopleList.jsx';
import { IncomingCard, SentCard } from './RequestCards.jsx';

const CARDS = { Incoming: IncomingCard, Sent: SentCard };

function section(title, requests) {
  const rows = requests.map((request) => ({ id: request.id, type: title, request }));
  return rows.length ? [{ id: title, type: 'label' }, ...rows] : [];
}

const typeOf = (row) => row.type;

function renderItem({ item }) {
  const RequestCard = CARDS[item.type];
  if (RequestCard) return <RequestCard request={item.request} />;
  return <SectionLabel style={styles.label}>{item.id}</SectionLabel>;
}

export function RequestsTab({ people: { incoming, outgoing }, header }) {
  const rows = useMemo(
    () => [...section('Incoming', incoming), ...section('Sent', outgoing)],
    [incoming, outgoing],
  );
  return (
    <PeopleList
      data={rows}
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
  label: { paddingTop: 2, paddingBottom: 12 },
});
