import { areaSlice } from '../areaSlice.js';

export const {
  useChatListQuery,
  useUnreadCountQuery,
  useRefreshChatsMutation,
  useConversationQuery,
  useReachBackMutation,
  useMarkReadMutation,
  useChatDraftQuery,
  useKeepChatDraftMutation,
  useSendMessageMutation,
  useRetryMessageMutation,
  useDiscardMessageMutation,
} = areaSlice(({ live, action }) => ({
  chatList: live(['chats', 'chatDrafts', 'people', 'users'], ({ chats }) => chats.list()),
  unreadCount: live(['chats'], ({ chats }) => chats.unreadCount()),
  refreshChats: action(async ({ sync }) => void (await sync.run('chats'))),

  conversation: live(['chats', 'people'], ({ chats }, { userId, from }) =>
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
