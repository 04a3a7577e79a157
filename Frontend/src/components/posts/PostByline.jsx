import { useNow } from '../../hooks/useNow.js';
import { TIGHT_GROWTH } from '../../utils/theme.js';
import { longDate, shortAgo } from '../../utils/time.js';
import { PersonRow } from '../common/PersonRow.jsx';

/** Who a post is from, when, and through which friend it came. Other props are a ListRow's. */
export function PostByline({ post, fullDate = false, ...row }) {
  const when = (fullDate ? longDate : shortAgo)(post.createdAt, useNow());
  const separator = fullDate ? '\n' : ' · ';
  return (
    <PersonRow
      user={post.owner}
      title={post.mine ? 'You' : post.owner.displayName}
      detail={post.via ? `${when}${separator}through ${post.via.displayName}` : when}
      // At its full growth, a byline would push the post itself off a small phone.
      growth={TIGHT_GROWTH}
      {...row}
    />
  );
}
