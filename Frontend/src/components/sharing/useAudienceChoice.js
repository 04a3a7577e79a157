import { useMemo, useState } from 'react';
import { useGroupsQuery } from '../../store/slices/groups.js';
import { usePeopleQuery } from '../../store/slices/people.js';
import { useAudienceQuery } from '../../store/slices/posts.js';
import { audienceOf, changesOf, NOTHING_SELECTED } from './selection.js';

/** Holds the Share Sheet's selection over the member's live friends and groups. */
export function useAudienceChoice(postId) {
  const { data: people } = usePeopleQuery();
  const { data: groups } = useGroupsQuery();
  const { data: shared } = useAudienceQuery(postId);
  const [selection, setSelection] = useState(NOTHING_SELECTED);

  const circle = useMemo(() => {
    const staying = shared?.recipients.filter((recipient) => !recipient.removing) ?? [];
    return {
      friends: people?.friends.map((friend) => friend.user) ?? [],
      groups: groups ?? [],
      current: new Map(staying.map(({ user, extendToFriends }) => [user.id, extendToFriends])),
    };
  }, [people, groups, shared]);
  const audience = useMemo(() => audienceOf(selection, circle), [selection, circle]);

  return {
    ready: Boolean(groups && shared && (circle.friends.length > 0 || people?.settled)),
    /** False while this phone has not heard who has the post, and so cannot say who will. */
    known: shared?.known !== false,
    circle,
    selection,
    audience,
    changes: changesOf(audience, circle),
    apply: (toggle, what) => setSelection((before) => toggle(before, circle, what)),
  };
}
