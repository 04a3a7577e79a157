import { screenData } from '../areaSlice.js';

/** A post as one of the open lists holds it, if any does. */
export function selectListedPost(state, postId) {
  return screenData.util
    .selectCachedArgsForQuery(state, 'postList')
    .flatMap((name) => screenData.endpoints.postList.select(name)(state).data?.posts ?? [])
    .find(({ id }) => id === postId);
}
