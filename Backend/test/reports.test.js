import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { assertRefused, createLinkedPost, eventually, signIn } from './support/index.js';
import { operate } from './support/operator.js';
import { serverFor, serverForSuite } from './support/suite.js';

const about = ({ id }, fields) => ({ userId: id, reason: 'harassment', ...fields });

describe('reports', () => {
  const server = serverForSuite();
  const storedAbout = ({ id }) =>
    server.database.query('SELECT * FROM reports WHERE subject_id = $1 ORDER BY id', [id]);

  test('a post is attached only if its reporter may see it, and no reply shows which', async () => {
    const { owner, friend, hop, post } = await createLinkedPost(server);
    const report = about(owner, { postId: post.id, note: 'A private worry' });
    await hop.ok.post('/reports', report);
    await owner.ok.post('/blocks', { userId: hop.id });
    await hop.ok.post('/reports', report);
    await hop.ok.post('/reports', about({ id: randomUUID() }));
    await friend.ok.post('/reports', about(hop, { postId: post.id }));

    const attached = async (member) => (await storedAbout(member)).map((row) => row.post_id);
    assert.deepEqual(await attached(owner), [post.id, null]);
    assert.deepEqual(await attached(hop), [null]);
    assert.doesNotMatch((await server.database.dump()) + server.logs.join(''), /private worry/);
  });

  test('oneself, an unknown reason and an overlong note are refused', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    await assertRefused(ann.post('/reports', about(ann)), 400, 'self');
    await assertRefused(ann.post('/reports', about(ben, { reason: 'dull' })), 400);
    const noted = (length) =>
      ann.post('/reports', about(ben, { note: ` ${'🙂'.repeat(length)} ` }));
    assert.match((await assertRefused(noted(1001), 400)).message, /1,001 characters/);
    assert.equal((await noted(1000)).status, 204);
    assert.equal((await storedAbout(ben)).length, 1);
  });

  test('one member cannot bury the list', async (t) => {
    const strict = await serverFor(t, { env: { RATE_LIMIT_FACTOR: '0.1' } });
    const [ann, ben] = await strict.members('Ann', 'Ben');
    for (let sent = 0; sent < 5; sent += 1) await ann.ok.post('/reports', about(ben));
    await assertRefused(ann.post('/reports', about(ben)), 429, 'too_many_reports');
    await ben.ok.post('/reports', about(ann));
  });

  test('members’ words cannot drive the operator’s terminal or pass for a report', async () => {
    const { owner, friend, post } = await createLinkedPost(server);
    await owner.ok.patch('/users/me', { displayName: '\x1b]0;title\x07\u202Eevil' });
    const note = 'one\x1b[2J\rtwo\x9b31m\n#99  open';
    await friend.ok.post('/reports', about(owner, { postId: post.id, note }));
    const [{ id }] = await storedAbout(owner);

    const { stdout } = await operate(server, 'open', `#${id}`);
    assert.doesNotMatch(stdout, /[^\n -~]/);
    assert.ok(stdout.includes('  | one\\u{1b}[2J\\u{d}two\\u{9b}31m\n  | #99  open\n'));
    assert.match(stdout, /The post is damaged/);

    await operate(server, 'dismiss', String(id));
    const [open, all] = await Promise.all([operate(server, 'reports'), operate(server, 'history')]);
    assert.ok(!open.stdout.includes(owner.username));
    assert.ok(all.stdout.includes(`dismissed  harassment  a post by @${owner.username}`));
  });

  test('a suspended account is signed out everywhere until it is restored', async () => {
    const ann = await server.member();
    const socket = await ann.connect();
    assert.equal((await operate(server, 'suspend', `@${ann.username.toUpperCase()}`)).code, 0);
    await eventually(() => socket.disconnected);
    await assertRefused(ann.get('/users/me'), 401);
    await assert.rejects(signIn(server, ann.email), /403.*suspended/);
    assert.ok((await operate(server, 'suspended')).stdout.includes(ann.username));

    await operate(server, 'restore', ann.username);
    assert.deepEqual(await (await signIn(server, ann.email)).ok.get('/users/me'), ann.user);
  });

  test('a mistaken command names its fault', async () => {
    const results = await Promise.all([
      operate(server, 'remove', '99999'),
      operate(server, 'suspend', 'nobody_here'),
      operate(server, 'remove'),
      operate({ env: { ...server.env, MASTER_KEY: '' } }, 'reports'),
    ]);
    assert.deepEqual(
      results.map(({ code, stderr }) => `${code} ${stderr.split('\n')[0]}`),
      [
        '1 That report was not found.',
        '1 That person was not found.',
        '2 Usage: npm run operator -- COMMAND',
        '1 MASTER_KEY is required.',
      ],
    );
  });
});
