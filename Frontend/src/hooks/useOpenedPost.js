import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOpenPostMutation, usePostQuery } from '../store/slices/posts.js';

/**
 * The post that Post Detail shows, shaped like a query. Its `data` is null only once the post is
 * known to be gone: a notification can point at one that this phone has yet to fetch.
 */
export function useOpenedPost(postId) {
  const navigation = useNavigation();
  const { data: post, error } = usePostQuery(postId);
  const [open, opening] = useOpenPostMutation();
  const marked = Boolean(post?.screenshotUnseen);
  const localId = post?.serverId === postId ? post.id : postId;

  useEffect(() => {
    open(postId);
  }, [open, postId]);

  useEffect(() => {
    if (marked) open(postId);
  }, [open, postId, marked]);

  // The server's id for one's own post ends when the post is made private. The phone's id lasts.
  useEffect(() => {
    if (localId !== postId) navigation.setParams({ postId: localId });
  }, [navigation, localId, postId]);

  return {
    data: post || opening.isSuccess ? post : undefined,
    error: error ?? opening.error,
    isFetching: opening.isLoading,
    refetch: () => open(postId),
  };
}
