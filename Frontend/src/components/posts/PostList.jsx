import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenshotGuard } from '../../hooks/useScreenshotGuard.js';
import {
  useLoadMorePostsMutation,
  usePostListQuery,
  useReachPostMutation,
  useRefreshPostsMutation,
} from '../../store/slices/posts.js';
import { space } from '../../utils/theme.js';
import { List } from '../common/List.jsx';
import { PullToRefresh } from '../common/PullToRefresh.jsx';
import { QueryState } from '../common/QueryState.jsx';
import { Spinner } from '../common/Spinner.jsx';
import { useRevealCapture } from './useRevealCapture.js';

const NOT_READ_YET = { posts: [], hasMore: false, settled: false };
const LOAD_AHEAD = 8;

/**
 * The list holds its first visible row still when posts arrive above it. At the top that row is
 * this gap, so a new post comes into view. Further down it is a post, so the reader is not moved.
 */
const TOP_GAP = { id: 'top' };
const ANCHORED = { disabled: false };

const rowType = (row) => (row === TOP_GAP ? 'gap' : row.items[0]?.kind);

function spanGap(layout, row, _, columns) {
  layout.span = row === TOP_GAP ? columns : 1;
}

/** Reports places, not posts: the list says nothing when another post takes over a visible place. */
const watchPlaces = (percent, onChange) => ({
  viewabilityConfig: { itemVisiblePercentThreshold: percent, minimumViewTime: 0 },
  onViewableItemsChanged: ({ viewableItems }) =>
    onChange(viewableItems.map((row) => row.index - 1)),
});

/**
 * A paged list of posts that keeps itself fresh and watches for screenshots.
 * `renderPost(post, onScreen)` draws each one.
 */
export function PostList({ list, ownerId, columns = 1, gap, header, empty, renderPost }) {
  const name = useMemo(() => ({ list, ownerId }), [list, ownerId]);
  const query = usePostListQuery(name);
  const [loadMore] = useLoadMorePostsMutation();
  const [reach] = useReachPostMutation();
  const [refresh, { isLoading: refreshing }] = useRefreshPostsMutation();
  const { posts, hasMore, settled, failure } = query.currentData ?? NOT_READ_YET;
  const rows = useMemo(() => (posts.length > 0 ? [TOP_GAP, ...posts] : []), [posts]);

  const scroller = useRef(null);
  useScrollToTop(scroller);
  useRevealCapture(scroller, posts[0]);

  const [onScreen, setOnScreen] = useState([]);
  const [halfOnScreen, setHalfOnScreen] = useState([]);
  const [watchers] = useState(() => [
    watchPlaces(1, setOnScreen),
    watchPlaces(50, setHalfOnScreen),
  ]);
  useScreenshotGuard(posts, () => posts.filter((_, place) => halfOnScreen.includes(place)));

  const lastPlace = Math.max(0, ...onScreen);
  const postId = posts[lastPlace]?.id;
  useEffect(() => {
    if (postId) reach({ ...name, postId });
  }, [reach, name, postId]);

  const wantsMore = hasMore && posts.length - lastPlace <= LOAD_AHEAD;
  useEffect(() => {
    if (wantsMore) loadMore(name);
  }, [loadMore, name, wantsMore, posts.length]);

  const whileEmpty = {
    data: settled ? posts : undefined,
    error: query.error ?? failure,
    isFetching: refreshing,
    refetch: () => (query.error ? query.refetch() : refresh(name)),
  };

  return (
    <List
      ref={scroller}
      data={rows}
      anchor={ANCHORED}
      numColumns={columns}
      keyExtractor={(row) => row.id}
      getItemType={rowType}
      overrideItemLayout={spanGap}
      viewabilityConfigCallbackPairs={watchers}
      renderItem={({ item: row, index }) =>
        row === TOP_GAP ? (
          <View style={{ height: gap }} />
        ) : (
          <View style={{ paddingHorizontal: gap / 2, paddingBottom: gap }}>
            {renderPost(row, onScreen.includes(index - 1))}
          </View>
        )
      }
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingHorizontal: gap / 2 }}
      ListEmptyComponent={<QueryState query={whileEmpty}>{empty}</QueryState>}
      ListFooterComponent={
        hasMore && posts.length > 0 ? <Spinner label="Loading older posts" /> : null
      }
      refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={() => refresh(name)} />}
      contentContainerStyle={[styles.content, { paddingHorizontal: space.md - gap / 2 }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.lg },
});
