import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePostQuery } from '../store/slices/posts.js';

/** The post of a screen that lies over Post Detail. When it goes, the screen makes way. */
export function usePostOrClose(postId) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { currentData: post } = usePostQuery(postId);
  useEffect(() => {
    if (post === null && focused) navigation.goBack();
  }, [navigation, post, focused]);
  return post;
}
