import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectListedPost } from '../store/slices/listedPost.js';
import { useOpenPostMutation, usePostQuery } from '../store/slices/posts.js';

/**
 * The post that Post Detail shows, shaped like a query. Its `data` is null only once the post is
 * known to be gone: a notification can point at one that this phone has yet to fetch.
 */
export function useOpenedPost(postId) {
  const navigation = useNavigation();
  const { data, error } = usePostQuery(postId);
  // The card that was tapped stands in until the post is read, so that no spinner flashes.
  const post = useSelector((state) =>
    data === undefined ? selectListedPost(state, postId) : data,
  );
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
