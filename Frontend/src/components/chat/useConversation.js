import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  useConversationQuery,
  useMarkReadMutation,
  useReachBackMutation,
} from '../../store/slices/chats.js';
import { useAnnouncement } from '../common/useAnnouncement.js';

/** One chat while it is on screen: its messages, paging back, and marking what is shown as read. */
export function useConversation(userId) {
  const [from, setFrom] = useState();
  const query = useConversationQuery({ userId, from });
  const [reachBack, reaching] = useReachBackMutation();
  const [markRead] = useMarkReadMutation();
  const isFocused = useIsFocused();
  const { messages = [], unread, hasEarlier } = query.data ?? {};
  // From here on the list only grows. Dropping its oldest row for each new one would shift it.
  if (!from && hasEarlier) setFrom(messages[0].at);

  const arrived = isFocused && unread ? messages.findLast(({ state }) => state === 'sent') : null;
  const upTo = arrived?.at;
  useAnnouncement(arrived?.text);
  useEffect(() => {
    if (upTo) markRead({ userId, upTo });
  }, [markRead, userId, upTo]);

  async function showEarlier() {
    if (!hasEarlier || reaching.isLoading) return;
    const { data: earlier } = await reachBack({ userId, from: messages[0].at });
    if (earlier) setFrom(earlier);
  }

  return { query, showEarlier, reaching };
}
