import { space } from '../../utils/theme.js';
import { PostList } from './PostList.jsx';
import { PostTile } from './PostTile.jsx';

/** A profile's posts, two across, under its `header`. Both are inset by 16 at the sides. */
export function PostGrid({ list, ownerId, header, empty }) {
  return (
    <PostList
      {...{ list, ownerId, header, empty }}
      columns={2}
      gap={space.sm}
      renderPost={(post) => <PostTile post={post} withOwner={!ownerId} />}
    />
  );
}
