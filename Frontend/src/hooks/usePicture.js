import { useState } from 'react';
import { useMediaSource } from './useMediaSource.js';

const UNDRAWABLE = { message: 'This phone can’t show this photo in full.' };

/** A `useMediaSource` that also fails, through its `onError`, if the file is not a picture. */
export function usePicture(postId, item, variant, options) {
  const source = useMediaSource(postId, item, variant, options);
  const [refused, setRefused] = useState(null);

  function retry() {
    setRefused(null);
    source.retry();
  }

  const fault = refused && refused === source.uri && { uri: null, error: UNDRAWABLE };
  return { ...source, ...fault, retry, onError: () => setRefused(source.uri) };
}
