import { Avatar } from '../common/Avatar.jsx';
import { Card } from '../common/Card.jsx';
import { Pending } from '../common/Pending.jsx';
import { PersonRow } from '../common/PersonRow.jsx';
import { useOwnProfile } from './useOwnProfile.js';

export function AccountCard(row) {
  const { user, uri, pending } = useOwnProfile();
  return (
    <Card accent>
      <Pending pending={pending}>
        <PersonRow
          user={user}
          label={`Account: ${user.displayName}`}
          detail="Name, photo and sign-in"
          left={<Avatar user={user} uri={uri} size={56} />}
          growth={1.5}
          {...row}
        />
      </Pending>
    </Card>
  );
}
