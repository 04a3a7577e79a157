import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useReducer, useState } from 'react';
import { useDispatch } from 'react-redux';
import { openMedia } from '../store/slices/media.js';
import { fileOf } from '../utils/itemFiles.js';

const NOTHING = { uri: null, progress: 0, error: null };

/**
 * The address of an item's 'preview' or 'full' file; `postId` is null for a draft's item.
 * The file is fetched only while the screen is in front, and looked up again on coming back,
 * because the cache may have let it go. While the connection is down, `error` is set and the
 * download still resumes by itself.
 */
export function useMediaSource(postId, item, variant, { enabled = true } = {}) {
  const dispatch = useDispatch();
  const [attempt, retry] = useReducer((count) => count + 1, 0);
  const [answer, setAnswer] = useState(NOTHING);

  const file = fileOf(item, variant);
  const wanted = enabled && Boolean(file.name ?? file.mediaKey);
  // An answer counts only for the request that it was given to, so a reused row never shows another.
  const request = JSON.stringify({ postId, file, attempt });

  useFocusEffect(
    useCallback(() => {
      if (!wanted) return undefined;
      const asked = JSON.parse(request);
      const stop = new AbortController();
      const show = (news) => stop.signal.aborted || setAnswer({ ...NOTHING, request, ...news });
      let shownPercent = null;

      function onProgress(progress) {
        const percent = Math.floor(progress * 100);
        if (percent !== shownPercent) show({ progress });
        shownPercent = percent;
      }

      function showError({ code, message, kind }) {
        shownPercent = null;
        show({ error: { code, message, kind } });
      }

      const transfer = { signal: stop.signal, onProgress, onWaiting: showError };
      dispatch(openMedia(asked.postId, asked.file, transfer)).then(
        (uri) => show({ uri, progress: 1 }),
        showError,
      );
      return () => stop.abort();
    }, [dispatch, request, wanted]),
  );

  const { uri, progress, error } = answer.request === request ? answer : NOTHING;
  return { uri, progress, error: wanted ? error : null, loading: wanted && !uri && !error, retry };
}
