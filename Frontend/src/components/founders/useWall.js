import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useWallPageMutation } from '../../store/slices/founders.js';
import { selectOnline } from '../../store/slices/session.js';

/** The Wall past number `after`, a page at a time. `total` is undefined until the first arrives. */
export function useWall(after) {
  const [fetchPage, { error, isLoading }] = useWallPageMutation();
  const [wall, setWall] = useState({ founders: [], next: String(after) });
  const [wanted, setWanted] = useState(wall.next);
  const online = useSelector(selectOnline);
  const { next } = wall;

  const fetchNext = useCallback(() => {
    // A page that was asked for twice is added once.
    const adding = (page) => (held) =>
      held.next === next ? { ...page, founders: held.founders.concat(page.founders) } : held;
    fetchPage(next).then(({ data }) => data && setWall(adding(data)));
  }, [fetchPage, next]);

  // A page that failed is still wanted, so it is asked for again when the connection changes.
  useEffect(() => {
    if (next !== null && next === wanted) fetchNext();
  }, [fetchNext, next, wanted, online]);

  return { ...wall, error, isLoading, wantMore: () => setWanted(next), retry: fetchNext };
}
