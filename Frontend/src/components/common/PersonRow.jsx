import { nameOf } from '../../utils/names.js';
import { Avatar } from './Avatar.jsx';
import { ListRow } from './ListRow.jsx';

/** A ListRow for a user: avatar, name, and "@username" unless `detail` says something else. */
export function PersonRow({ user, lines = 2, ...row }) {
  const { detail = user.displayName && user.username ? `@${user.username}` : null } = row;
  return (
    <ListRow
      title={nameOf(user)}
      left={<Avatar user={user} />}
      lines={lines}
      // A username is one word, which wrapping would break.
      detailLines={row.detail ? lines : 1}
      {...row}
      detail={detail}
    />
  );
}
