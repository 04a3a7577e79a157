import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { assertRefused, codeIn, eventually, signIn } from './support/index.js';
import { serverForSuite } from './support/suite.js';

const ADDRESS = '/users/me/address';
const newEmail = () => `${randomUUID()}@example.com`;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

describe('an account’s address and devices', () => {
  const texts = [];
  const server = serverForSuite({ sms: { send: (text) => texts.push(text) } });
  const lastMailTo = (email) => server.mailbox.messages.findLast(({ to }) => to === email);

  async function askToMove(member, email) {
    await member.ok.post(`${ADDRESS}/code`, { email });
    return { email, code: server.mailbox.codeFor(email) };
  }

  test('the address changes only with the code sent to the new one', async () => {
    const ann = await server.member();
    const { email, code } = await askToMove(ann, newEmail());
    await assertRefused(ann.put(ADDRESS, { email, code: otherThan(code) }), 400, 'wrong_code');
    await assertRefused(ann.put(ADDRESS, { email: newEmail(), code }), 400, 'wrong_code');
    assert.deepEqual(await ann.ok.get(ADDRESS), { email: ann.email });

    const asTyped = { email: ` ${email.toUpperCase()} `, code: code.replace(/.../, '$& ') };
    assert.deepEqual(await ann.ok.put(ADDRESS, asTyped), { email });
    assert.deepEqual(await ann.ok.put(ADDRESS, asTyped), { email }, 'a repeat succeeds');
    await assertRefused(ann.post(`${ADDRESS}/code`, { email }), 400, 'same_address');

    await eventually(() => /was changed/.test(lastMailTo(ann.email).subject));
    assert.equal((await signIn(server, email)).id, ann.id);
    assert.equal((await signIn(server, ann.email)).user, null);
  });

  test('no reply shows whether the new address has an account', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    async function repliesFor(email) {
      const replies = [await ann.post(`${ADDRESS}/code`, { email })];
      const code = otherThan(server.mailbox.codeFor(email));
      for (let tries = 0; tries < 6; tries += 1)
        replies.push(await ann.put(ADDRESS, { email, code }));
      return replies.map(({ status, body }) => ({ status, body }));
    }
    assert.deepEqual(await repliesFor(ben.email), await repliesFor(newEmail()));
    assert.match(lastMailTo(ben.email).text, /already has one/);
    assert.equal(server.mailbox.codeFor(ben.email), undefined);

    await server.anonymous.ok.post('/auth/sign-in', { email: ben.email });
    const proof = { email: ben.email, code: server.mailbox.codeFor(ben.email) };
    await assertRefused(ann.put(ADDRESS, proof), 400, 'wrong_code');
    assert.equal((await signIn(server, ben.email)).id, ben.id);
  });

  test('a code still works after asking for another that could not be sent', async () => {
    const ann = await server.member();
    const proof = await askToMove(ann, newEmail());
    server.mailbox.setAccepting(false);
    const refusal = await ann.post(`${ADDRESS}/code`, proof);
    server.mailbox.setAccepting(true);
    await assertRefused(refusal, 503);
    assert.deepEqual(await ann.ok.put(ADDRESS, proof), { email: proof.email });
  });

  test('a sign-up that never made a profile does not hold its address', async () => {
    const ann = await server.member();
    const abandoned = await signIn(server, newEmail());
    await ann.ok.put(ADDRESS, await askToMove(ann, abandoned.email));
    await assertRefused(abandoned.post('/users', { username: 'late', displayName: 'Late' }), 401);
    assert.equal((await signIn(server, abandoned.email)).id, ann.id);
  });

  test('an email address can give way to a phone number', async () => {
    const ann = await server.member();
    const phone = '+44 7700 900123';
    await ann.ok.post(`${ADDRESS}/code`, { phone });
    await ann.ok.put(ADDRESS, { phone, code: codeIn(texts.at(-1)) });
    assert.deepEqual(await ann.ok.get(ADDRESS), { phone: '+447700900123' });
    assert.ok(!(await server.database.dump()).includes('7700900123'));
  });

  test('a member lists their devices and signs one out, and no one else can', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    const tablet = await signIn(server, ann.email, 'Old tablet');
    const socket = await tablet.connect();
    const { devices } = await ann.ok.get('/devices');
    assert.deepEqual(
      devices.map(({ name, isCurrent }) => ({ name, isCurrent })),
      [
        { name: null, isCurrent: true },
        { name: 'Old tablet', isCurrent: false },
      ],
    );

    await assertRefused(ben.delete(`/devices/${devices[1].id}`), 404);
    await tablet.ok.get('/users/me');

    await ann.ok.delete(`/devices/${devices[1].id}`);
    await assertRefused(tablet.get('/users/me'), 401);
    await eventually(() => socket.disconnected);
    assert.deepEqual((await ann.ok.get('/devices')).devices, [devices[0]]);
  });
});
