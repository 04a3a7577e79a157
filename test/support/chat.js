import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { eventually } from '../../Backend/test/support/index.js';

export const numbered = (length, from = 1) =>
  Array.from({ length }, (_, index) => `Note ${from + index}`);

/** Sends messages all at once, in order, from outside any phone. */
export async function tell(from, to, ...texts) {
  const { id: threadId } = await from.api.ok.post('/threads', { userId: to.id });
  const socket = await from.api.connect();
  const replies = await Promise.all(
    texts.map((text) => socket.emitWithAck('message.send', { id: randomUUID(), threadId, text })),
  );
  socket.close();
  return replies.map(({ message, error }) => message ?? assert.fail(error.message));
}

/** The newest texts that the server holds between two members, oldest first. */
export async function storedTexts({ api }, other) {
  const { id } = await api.ok.post('/threads', { userId: other.id });
  const { messages } = await api.ok.get(`/threads/${id}/messages?limit=100`);
  return messages.map(({ text }) => text).reverse();
}

/** What a Node phone's chat would show. An unsent message is followed by its state. */
export async function shownTexts({ account }, other, from) {
  const { messages } = await account.chats.conversation(other.id, from);
  return messages.map(({ text, state }) => (state === 'sent' ? text : `${text} (${state})`));
}

/** Waits until `read` gives what is expected, and shows the difference if it never does. */
export const settlesAs = (read, expected) =>
  eventually(async () => isDeepStrictEqual(await read(), expected)).catch(async () =>
    assert.deepEqual(await read(), expected),
  );

export const chatShows = (phone, other, texts) => settlesAs(() => shownTexts(phone, other), texts);
