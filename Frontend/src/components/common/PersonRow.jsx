import { nameOf } from '../../utils/names.js';
import { Avatar } from './Avatar.jsx';
import { ListRow } from './ListRow.jsx';

/** A ListRow for a user: avatar, name, and "@username" unless `detail` says something else. */
export function PersonRow({ user, ...row }) {
  const { detail = user.displayName && user.username ? `@${user.username}` : null } = row;
  return (
    <ListRow
      title={nameOf(user)}
      left={<Avatar user={user} />}
      lines={2}
      {...row}
      detail={detail}
    />
  );
}
