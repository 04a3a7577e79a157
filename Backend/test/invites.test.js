import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertRefused } from './support/index.js';
import { serverForSuite } from './support/suite.js';

describe('invite links', () => {
  const server = serverForSuite({ env: { ANDROID_APP_URL: 'https://store.example/?id=a&x="y"' } });
  const tokenOf = async (member) => (await member.ok.get('/invite')).url.slice(-32);

  test('a link stays the same until it is reset, and leads to a request', async () => {
    const [ann, ben, cat] = await server.members('Ann', 'Ben', 'Cat');
    const [{ url }, again] = await Promise.all([ann.ok.get('/invite'), ann.ok.get('/invite')]);
    assert.match(url, /^https:\/\/alcove\.example\/invite\/[0-9a-f]{32}$/);
    assert.equal(again.url, url);
    const inviteToken = url.slice(-32);

    const sent = await ben.ok.post('/friendships', { inviteToken: `Join me: ${url}.` });
    assert.equal(sent.state, 'pending');
    assert.deepEqual(await ben.ok.get(`/invites/${inviteToken}`), { user: sent.user });
    await assertRefused(ann.post('/friendships', { inviteToken }), 400, 'self');

    assert.notEqual((await ann.ok.post('/invite/reset')).url, url);
    await assertRefused(cat.post('/friendships', { inviteToken }), 404);
    await assertRefused(cat.get(`/invites/${inviteToken}`), 404);
  });

  test('a request by invite does not cross a block', async () => {
    const [ann, ben] = await server.members('Ann', 'Ben');
    await ann.ok.post('/blocks', { userId: ben.id });
    const sent = await ben.ok.post('/friendships', { inviteToken: await tokenOf(ann) });
    assert.equal(sent.state, 'pending');
    assert.deepEqual((await ann.ok.get('/friendships')).incoming, []);
  });

  test('the landing page opens the app, names nobody and repeats no input', async () => {
    const token = await tokenOf(await server.member('Annabel'));
    const live = await fetch(`${server.url}/invite/${token}`);
    const html = await live.text();
    assert.ok(html.includes(`href="alcove://invite/${token}"`));
    assert.ok(html.includes('href="https://store.example/?id=a&#38;x=&#34;y&#34;"'));
    assert.doesNotMatch(html, /annabel/i);
    assert.equal(live.headers.get('referrer-policy'), 'no-referrer');
    for (const [, font] of html.matchAll(/url\((.*?)\)/g)) {
      assert.equal((await fetch(new URL(font, live.url), { method: 'HEAD' })).status, 200);
    }

    const dead = await fetch(`${server.url}/invite/%3Cscript%3E`);
    assert.equal(dead.status, 404);
    assert.doesNotMatch(await dead.text(), /<script|alcove:/);
  });
});
