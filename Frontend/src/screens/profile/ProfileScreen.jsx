import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { Header } from '../../components/common/Header.jsx';
import { QueryState } from '../../components/common/QueryState.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { PersonMenuButton } from '../../components/profile/PersonMenuButton.jsx';
import { PersonProfile } from '../../components/profile/PersonProfile.jsx';
import { useRelation } from '../../hooks/useRelation.js';
import { useFreshProfileQuery, usePersonQuery } from '../../store/slices/people.js';
import { selectMe, selectOnline } from '../../store/slices/session.js';
import { OwnProfileScreen } from './OwnProfileScreen.jsx';

export function ProfileScreen({ navigation, route }) {
  const { userId } = route.params;
  const me = useSelector(selectMe);
  if (userId === me.id) return <OwnProfileScreen back navigation={navigation} />;
  return <OtherProfileScreen key={userId} userId={userId} />;
}

/** Draws from the phone at once, and gives way if the server says that there is no such person. */
function OtherProfileScreen({ userId }) {
  const { data: remembered } = usePersonQuery(userId);
  const fresh = useFreshProfileQuery(userId);
  const relation = useRelation(userId);
  const online = useSelector(selectOnline);

  const { refetch } = fresh;
  const tied = Boolean(relation.friend ?? relation.incoming ?? relation.outgoing);
  useEffect(() => {
    if (online) refetch();
  }, [refetch, online, tied]);

  // Someone the member has blocked stays in sight, so that the block can be lifted.
  const gone = fresh.data === null && !relation.block;
  const user = gone ? null : (remembered ?? fresh.data);

  return (
    <Screen
      header={<Header back title="Profile" right={user && <PersonMenuButton user={user} />} />}
    >
      <QueryState query={{ ...fresh, data: relation.known ? user : undefined }}>
        {user ? (
          <PersonProfile user={user} relation={relation} />
        ) : (
          <EmptyState icon={UserRoundX} title="Not found" body="This profile is not available." />
        )}
      </QueryState>
    </Screen>
  );
}
