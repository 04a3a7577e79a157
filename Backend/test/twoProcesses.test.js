import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { SEALED_PIECE_BYTES as PIECE } from '@alcove/common/sealedFormat.js';
import { createChat, textsOf } from './support/chat.js';
import {
  assertRefused,
  createClient,
  createMember,
  createPostWithFile,
  createSurroundings,
  eventually,
  isFullHint,
  share,
  signIn,
  statusesOf,
} from './support/index.js';
import { beginUpload, openPut, rangeHeader, storedParts } from './support/media.js';
import { spawnServer } from './support/process.js';
import { openProxy } from './support/proxy.js';

const ANNOUNCING = 'INSERT INTO socket_io_attachments';

const on = ({ url }, member) => createClient(url, member?.token);

describe('two server processes on one database', () => {
  let shared;
  let proxy;
  let first;
  let second;

  async function start(env) {
    const process = spawnServer({ ...shared.env, RATE_LIMIT_FACTOR: '1', ...env });
    const server = { ...process, url: await process.listening(), mailbox: shared.mailbox };
    const members = (...names) => Promise.all(names.map((name) => createMember(server, name)));
    return { ...server, members };
  }

  before(async () => {
    shared = await createSurroundings();
    proxy = await openProxy(shared.database.url);
    [first, second] = await Promise.all([start(), start({ DATABASE_URL: proxy.url })]);
  });

  after(async () => {
    await Promise.all([first.kill(), second.kill(), proxy.close()]);
    await shared.remove();
  });

  test('messages sent through both at once reach both sides once, in one order', async () => {
    const { ann, ben, say, history } = await createChat(first);
    const sockets = await Promise.all([ann.connect(), on(second, ben).connect()]);
    await Promise.all(Array.from({ length: 40 }, (_, n) => say(sockets[n % 2], `Line ${n}`)));

    const stored = await history();
    assert.equal(new Set(stored.map(({ sentAt }) => sentAt)).size, 40);
    for (const socket of sockets) {
      for (const message of stored) {
        assert.deepEqual(await socket.next('message.new', ({ id }) => id === message.id), message);
      }
      assert.ok(socket.heard.every(({ event }) => event !== 'message.new'));
    }
  });

  test('a share, a delete and a sign-out on one take effect on the other', async () => {
    const { ann, ben } = await createChat(first);
    const benThere = on(second, ben);
    const socket = await benThere.connect();
    const post = await createPostWithFile(ann);
    const address = `/media/${post.items[0].mediaKey}`;
    const postsHint = () => socket.next('sync.hint', ({ topics }) => `${topics}` === 'posts');

    await share(ann, post, [ben]);
    await socket.next('notification.new', ({ postId }) => postId === post.id);
    await postsHint();
    assert.deepEqual(await benThere.ok.get(address), post.file);

    await ann.ok.delete(`/posts/${post.id}`);
    await assertRefused(benThere.get(address), 404);
    await postsHint();
    await eventually(() => !storedParts(shared, post).length);

    await ben.ok.post('/auth/sign-out');
    await assertRefused(benThere.get('/feed'), 401);
    await eventually(() => !socket.connected);
  });

  test('codes sent and wrong codes are counted once for both', async () => {
    const email = 'counted@example.com';
    const inTurns = (count, path, body) =>
      statusesOf(
        Array.from({ length: count }, (_, n) => on([first, second][n % 2]).post(path, body)),
      );

    await inTurns(1, '/auth/sign-in', { email });
    const code = shared.mailbox.codeFor(email);
    await inTurns(5, '/auth/verify', { email, code: code === '000000' ? '000001' : '000000' });
    assert.deepEqual(await inTurns(2, '/auth/verify', { email, code }), [400, 400]);
    const nineMore = Array(9).fill(202);
    assert.deepEqual(await inTurns(11, '/auth/sign-in', { email }), [...nineMore, 429, 429]);
  });

  test('when one could not announce a message, phones on the other are told to look', async () => {
    const { ann, ben, say, history } = await createChat(first);
    const [sender, reader] = await Promise.all([on(second, ann).connect(), ben.connect()]);
    const lost = proxy.cutAt(ANNOUNCING);
    await say(sender, 'Unannounced');
    await lost;
    proxy.mend();
    await reader.next('sync.hint', isFullHint);
    assert.deepEqual(textsOf(await history(ben)), ['Unannounced']);
  });

  test('one is killed mid-chat and mid-upload, and nothing is lost', async () => {
    const { ann, ben, say, history } = await createChat(first);
    const bensOldPhone = await signIn(first, ben.email);
    const [sender, reader, signedOut] = await Promise.all(
      [on(second, ann), ben, bensOldPhone].map((client) => client.connect()),
    );

    const size = 3 * PIECE;
    const { post, bytes, address, send, status } = await beginUpload(ann, size);
    await on(second, ann).ok.put(address, bytes.subarray(0, PIECE), rangeHeader(0, PIECE, size));
    const halfSent = openPut(second, ann, address, rangeHeader(PIECE, size, size));
    halfSent.request.write(bytes.subarray(PIECE, 2 * PIECE));
    await eventually(() => storedParts(shared, post).length === 2);

    // From here it commits and acknowledges, but dies before the other process has heard.
    proxy.cutAt(ANNOUNCING);
    await on(second, bensOldPhone).ok.post('/auth/sign-out');
    const lines = Array.from({ length: 60 }, (_, n) => `line-${n}`);
    const acknowledged = [];
    async function sayTheRest(socket, onAcknowledged) {
      for (const line of lines.slice(acknowledged.length)) {
        acknowledged.push((await say(socket, line, line)).message);
        onAcknowledged?.();
      }
    }
    await assert.rejects(
      sayTheRest(sender, () => acknowledged.length === 20 && setImmediate(second.kill)),
      /disconnected/,
    );
    assert.equal((await halfSent.reply).status, 0);

    await reader.next('sync.hint', isFullHint);
    assert.ok(reader.heard.every(({ event }) => event !== 'message.new'));
    assert.deepEqual((await history(ben)).slice(0, acknowledged.length), acknowledged);
    await eventually(() => !signedOut.connected);

    await sayTheRest(await ann.connect());
    assert.deepEqual(textsOf(acknowledged), lines);
    assert.deepEqual(await history(ben), acknowledged);

    assert.deepEqual(await status(), { received: PIECE, complete: false });
    await send(PIECE, size);
    await share(ann, post, [ben]);
    assert.ok(bytes.equals(await ben.ok.get(address)));
    assert.equal(storedParts(shared, post).length, 2);
  });
});
