import { useBlockedQuery, useMutedQuery, usePeopleQuery } from '../store/slices/people.js';

/**
 * Where the member stands with one person: their entry in each list, or undefined.
 * `known` is false until all the lists have been read from the phone.
 */
export function useRelation(userId) {
  const { data: people } = usePeopleQuery();
  const { data: blocked } = useBlockedQuery();
  const { data: muted } = useMutedQuery();
  const entryIn = (list) => userId && list?.find((entry) => entry.user?.id === userId);

  return {
    known: Boolean(people && blocked && muted),
    friend: entryIn(people?.friends),
    incoming: entryIn(people?.incoming),
    outgoing: entryIn(people?.outgoing),
    block: entryIn(blocked),
    mute: entryIn(muted),
  };
}
