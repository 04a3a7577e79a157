import { areaSlice, triggerOnly } from '../areaSlice.js';

const THREADS = ['chats', 'threads'];

export const {
  useChatListQuery,
  useUnreadCountQuery,
  useRefreshChatsMutation,
  useConversationQuery,
  useReachBackMutation,
  useChatDraftQuery,
  useSendMessageMutation,
  useRetryMessageMutation,
  useDiscardMessageMutation,
} = areaSlice(({ live, action }) => ({
  // It lies under every open chat, and reading all of it at each key would slow the typing.
  chatList: live([...THREADS, 'chatDrafts', 'people', 'users'], ({ chats }) => chats.list(), {
    unhurried: true,
  }),
  unreadCount: live(THREADS, ({ chats }) => chats.unreadCount()),
  refreshChats: action(async ({ chats }) => void (await chats.refresh())),

  conversation: live([...THREADS, 'people'], ({ chats }, { userId, from }) =>
    chats.conversation(userId, from),
  ),
  reachBack: action(({ chats }, { userId, from }) => chats.reachBack(userId, from), {
    quiet: true,
  }),
  markRead: action(({ chats }, { userId, upTo }) => chats.markRead(userId, upTo)),

  chatDraft: live(['chatDrafts'], ({ chats }, userId) => chats.draft(userId)),
  keepChatDraft: action(({ chats }, { userId, text }) => chats.keepDraft(userId, text)),
  sendMessage: action(({ chats }, { userId, text }) => chats.send(userId, text)),
  retryMessage: action(({ chats }, id) => chats.retry(id)),
  discardMessage: action(({ chats }, id) => chats.discard(id)),
}));

export const useMarkReadMutation = triggerOnly('markRead');
export const useKeepChatDraftMutation = triggerOnly('keepChatDraft');
