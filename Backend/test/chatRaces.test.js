import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createChat, textsOf } from './support/chat.js';
import { createClient, eventually } from './support/index.js';
import { serverFor, serverForSuite } from './support/suite.js';

const numbered = (prefix, length) => Array.from({ length }, (_, index) => `${prefix}${index}`);

describe('chat under concurrency', () => {
  const server = serverForSuite();

  const sendIsWaiting = () =>
    eventually(() =>
      server.context.db.run(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      ),
    );

  test('across two servers, times rise in commit order and each message is stored once', async (t) => {
    const second = await serverFor(t, { beside: server });
    const { ann, ben, threadId, say, history, seenBy } = await createChat(server);
    const elsewhere = ({ token }) => createClient(second.url, token).connect();
    const inTurn = async (socket, texts) => {
      for (const text of texts) assert.equal((await say(socket, text, text)).message.text, text);
    };
    const followed = [];
    async function follow() {
      const since = followed.at(-1)?.sentAt ?? '2000-01-01T00:00:00.000Z';
      followed.push(...(await ben.ok.get(`/threads/${threadId}/messages?since=${since}`)).messages);
      return followed.length >= 120;
    }

    await Promise.all([
      inTurn(await ann.connect(), numbered('a', 60)),
      inTurn(await elsewhere(ann), numbered('a', 60)),
      inTurn(await elsewhere(ben), numbered('b', 60)),
      eventually(follow),
    ]);
    assert.deepEqual(followed, await history());
    for (const [prefix, reader] of Object.entries({ a: ben, b: ann })) {
      const texts = textsOf(followed).filter((text) => text.startsWith(prefix));
      assert.deepEqual(texts, numbered(prefix, 60));
      assert.equal((await seenBy(reader)).unread, 60);
    }
  });

  test('messages sent together share a commit and keep their order, and a refusal spoils none', async () => {
    const chats = [await createChat(server), await createChat(server)];
    const send = (sender, { threadId }, text) =>
      server.context.services.messages.send(sender.id, { id: text, threadId, text });
    const texts = numbered('m', 21);

    await Promise.all([
      assert.rejects(send(chats[0].ann, chats[1], 'm0'), { code: 'not_found' }),
      ...texts.flatMap((text, index) =>
        chats.map((chat) => send(index % 3 ? chat.ann : chat.ben, chat, text)),
      ),
    ]);
    for (const { ann, ben, history, seenBy } of chats) {
      assert.deepEqual(textsOf(await history()), texts);
      assert.deepEqual([(await seenBy(ann)).unread, (await seenBy(ben)).unread], [7, 14]);
    }
    const commits = await server.context.db.column(
      'SELECT DISTINCT xmin::text FROM messages WHERE thread_id = ANY($1)',
      [chats.map(({ threadId }) => threadId)],
    );
    assert.equal(commits.length, 1);
  });

  test('a send that meets a block in progress is refused, and holds up no other thread', async () => {
    const { db, services } = server.context;
    const [{ ann, ben, say, history }, other] = [
      await createChat(server),
      await createChat(server),
    ];
    const [socket, othersSocket] = [await ann.connect(), await other.ann.connect()];
    let answer;
    await db.transaction(async (tx) => {
      await services.blocks.add(tx, ben.id, ann.id);
      answer = say(socket, 'Too late');
      await sendIsWaiting();
      assert.equal((await other.say(othersSocket, 'Meanwhile')).message.text, 'Meanwhile');
    });
    assert.equal((await answer).error.code, 'read_only');
    assert.deepEqual(await history(), []);
  });
});
