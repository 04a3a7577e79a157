import { topicOf } from '../../services/lists/index.js';
import { areaSlice, triggerOnly } from '../areaSlice.js';

export const {
  usePostListQuery,
  useRefreshPostsMutation,
  usePostQuery,
  useOpenPostMutation,
  useSavePostMutation,
  useReportScreenshotMutation,
  useAudienceQuery,
  useUploadProgressQuery,
  useLazyLinkedPostCountQuery,
  useSharePostMutation,
  useUnsharePostMutation,
  useCloseLinksMutation,
  useRetryShareMutation,
  useMakePrivateMutation,
  useDeletePostMutation,
} = areaSlice(({ live, remote, action }) => ({
  postList: live(
    (name) => [topicOf(name), 'posts', 'people', 'users', 'online'],
    ({ lists }, name) => lists.read(name),
  ),
  loadMorePosts: action(({ lists }, name) => lists.loadMore(name)),
  refreshPosts: action(({ lists }, name) => lists.refresh(name)),
  reachPost: action(({ lists }, place) => lists.reach(place)),

  post: live(['posts', 'users'], ({ posts }, id) => posts.get(id)),
  openPost: action(({ posts }, id) => posts.open(id)),
  savePost: action(({ posts }, change) => posts.setSaved(change)),
  reportScreenshot: action(({ screenshots }, ids) => screenshots.report(ids)),

  audience: live(['audiences', 'posts', 'people', 'users'], ({ sharing }, id) =>
    sharing.audience(id),
  ),
  uploadProgress: live(['progress'], ({ sharing }, id) => sharing.progress(id)),
  linkedPostCount: remote(({ sharing }) => sharing.linkedPostCount()),
  sharePost: action(({ sharing }, change) => sharing.share(change)),
  unsharePost: action(({ sharing }, change) => sharing.unshare(change)),
  closeLinks: action(({ sharing }, scope) => sharing.closeLinks(scope)),
  retryShare: action(({ sharing }, id) => sharing.retry(id)),
  makePrivate: action(({ sharing }, id) => sharing.makePrivate(id)),
  deletePost: action(({ sharing }, id) => sharing.remove(id)),
}));

export const useLoadMorePostsMutation = triggerOnly('loadMorePosts');
export const useReachPostMutation = triggerOnly('reachPost');
