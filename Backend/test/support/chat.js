import { randomUUID } from 'node:crypto';
import { readAllPages } from './checks.js';
import { befriend } from './members.js';

/** Two friends and their thread. */
export async function createChat(server) {
  const [ann, ben] = await server.members('Ann', 'Ben');
  const friendship = await befriend(ann, ben);
  const { id: threadId } = await ann.ok.post('/threads', { userId: ben.id });
  return {
    ann,
    ben,
    friendship,
    threadId,
    /** Resolves to the acknowledgement. */
    say: (socket, text, id = randomUUID()) =>
      socket.emitWithAck('message.send', { id, threadId, text }),
    history: async (member = ann) =>
      (await readAllPages(member, `/threads/${threadId}/messages?limit=100`, 'messages')).reverse(),
    seenBy: async (member) =>
      (await member.ok.get('/threads')).threads.find(({ id }) => id === threadId),
  };
}

export const textsOf = (messages) => messages.map(({ text }) => text);
