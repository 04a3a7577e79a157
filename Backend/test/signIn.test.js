import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { assertRefused, createClient, eventually, signIn, statusesOf } from './support/index.js';
import { serverFor, serverForSuite } from './support/suite.js';

describe('signing in', () => {
  const server = serverForSuite();

  async function askForCode(email = `${randomUUID()}@example.com`) {
    await server.anonymous.ok.post('/auth/sign-in', { email });
    const code = server.mailbox.codeFor(email);
    const verify = (typed) => server.anonymous.post('/auth/verify', { email, code: typed });
    return {
      email,
      right: () => verify(code),
      wrong: () => verify(code === '000000' ? '000001' : '000000'),
    };
  }

  const times = (count, call) => Array.from({ length: count }, call);

  test('an address and a code are taken as people type them', async () => {
    const asked = await server.anonymous.post('/auth/sign-in', { email: ' Sam@Example.com ' });
    assert.equal(asked.status, 202);
    const code = server.mailbox.codeFor('sam@example.com').replace(/^.../, '$& ');
    const reply = await server.anonymous.ok.post('/auth/verify', {
      email: 'SAM@example.com',
      code,
    });
    assert.equal(reply.user, null);
    assert.equal(Buffer.from(reply.token, 'base64url').length, 32);
    assert.equal((await signIn(server, 'sam@example.com')).id, reply.accountId);
  });

  test('a code works once, also when tried five times at once', async () => {
    const { right } = await askForCode();
    assert.deepEqual(await statusesOf(times(5, right)), [200, 400, 400, 400, 400]);
  });

  test('a code survives four wrong tries but not five', async () => {
    for (const [tries, status] of [
      [4, 200],
      [5, 400],
    ]) {
      const { right, wrong } = await askForCode();
      await Promise.all(times(tries, wrong));
      assert.equal((await right()).status, status);
    }
  });

  test('a code ends after ten minutes', async () => {
    const { right } = await askForCode();
    await server.database.query(
      `UPDATE address_codes SET expires_at = expires_at - interval '10 min'`,
    );
    await assertRefused(right(), 400, 'wrong_code');
  });

  test("a new code does not reset the day's failures", async () => {
    const { email } = await askForCode();
    for (let round = 0; round < 4; round += 1)
      await Promise.all(times(5, (await askForCode(email)).wrong));
    const { right } = await askForCode(email);
    await assertRefused(right(), 429, 'too_many_tries');
    await server.database.query(
      `UPDATE address_codes SET failures_until = failures_until - interval '1 day'`,
    );
    assert.equal((await right()).status, 200);
  });

  test('no reply shows whether an address has an account', async () => {
    const replies = [];
    for (const email of [(await server.member()).email, 'nobody@example.com']) {
      const unasked = await server.anonymous.post('/auth/verify', { email, code: '123456' });
      const asked = await server.anonymous.post('/auth/sign-in', { email });
      const missed = await (await askForCode(email)).wrong();
      replies.push([unasked, asked, missed].map(({ status, body }) => ({ status, body })));
    }
    assert.deepEqual(replies[0], replies[1]);
  });

  test('signing out ends that token and its socket, and no other', async () => {
    const phone = await server.member();
    const tablet = await signIn(server, phone.email, ' iPad\nmini ');
    assert.deepEqual(tablet.user, phone.user);
    const [phoneSocket, tabletSocket] = await Promise.all([phone.connect(), tablet.connect()]);

    assert.equal((await phone.post('/auth/sign-out')).status, 204);
    await eventually(() => !phoneSocket.connected);
    await assertRefused(phone.get('/users/me'), 401);
    await assert.rejects(phone.connect(), ({ data }) => data.status === 401);
    assert.deepEqual(await tablet.ok.get('/users/me'), phone.user);
    assert.ok(tabletSocket.connected);
    const left = await server.database.query(
      'SELECT device_name FROM tokens WHERE account_id = $1',
      [phone.id],
    );
    assert.deepEqual(left, [{ device_name: 'iPad mini' }]);
  });

  test('a token ends after 90 idle days, and use keeps it alive', async () => {
    const member = await server.member();
    const socket = await member.connect();
    const idle = (days) =>
      server.database.query(
        'UPDATE tokens SET last_used_at = last_used_at - make_interval(days => $2) WHERE account_id = $1',
        [member.id, days],
      );
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [91, 401],
    ]) {
      await idle(days);
      assert.equal((await member.get('/users/me')).status, status);
    }
    await server.context.tasks.run('expireRecords');
    await eventually(() => !socket.connected);
  });

  test('an account with no profile is forgotten a day on, once it is signed out', async () => {
    const member = await server.member();
    const [gone, staying] = await Promise.all(
      ['gone', 'staying'].map((name) => signIn(server, `${name}@example.com`)),
    );
    await Promise.all([member, gone].map((client) => client.ok.post('/auth/sign-out')));
    await server.database.query(`UPDATE accounts SET created_at = now() - interval '25 hours'`);
    await server.context.tasks.run('expireRecords');
    const dump = await server.database.dump();
    assert.deepEqual(
      [member, gone, staying].map(({ id }) => dump.includes(id)),
      [true, false, true],
    );
  });

  test('a suspended account cannot sign in', async () => {
    const member = await server.member();
    await server.database.query('UPDATE accounts SET suspended_at = now() WHERE id = $1', [
      member.id,
    ]);
    await assertRefused((await askForCode(member.email)).right(), 403, 'suspended');
  });

  test('phone sign-in exists only with an SMS sender', async (t) => {
    assert.equal((await server.anonymous.ok.get('/about')).phone, false);
    await assertRefused(server.anonymous.post('/auth/sign-in', { phone: '+447700900123' }), 400);

    const texts = [];
    const env = { TERMS_URL: 'https://alcove.example/terms', CONTACT_EMAIL: 'help@alcove.example' };
    const { anonymous } = await serverFor(t, {
      beside: server,
      env,
      sms: { send: (text) => texts.push(text) },
    });
    assert.deepEqual(await anonymous.ok.get('/about'), {
      phone: true,
      termsUrl: env.TERMS_URL,
      contactEmail: env.CONTACT_EMAIL,
    });
    await anonymous.ok.post('/auth/sign-in', { phone: '+44 7700 900123' });
    const [{ to, text }] = texts;
    assert.equal(to, '+447700900123');
    const { token } = await anonymous.ok.post('/auth/verify', {
      phone: to,
      code: text.match(/\d{6}/)[0],
    });
    await assertRefused(createClient(server.url, token).get('/feed'), 403, 'onboarding_required');
  });
});
