import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertRefused,
  createLinkedPost,
  eventually,
  postBody,
  startServer,
} from './support/index.js';
import { serverFor } from './support/suite.js';

const formsOf = (text) => [
  text,
  Buffer.from(text).toString('hex'),
  Buffer.from(text).toString('base64url'),
];

function assertAbsent(haystack, secrets) {
  for (const [name, secret] of Object.entries(secrets)) {
    for (const form of formsOf(secret)) assert.ok(!haystack.includes(form), `found the ${name}`);
  }
}

test('no text, key, code, token or address is in the clear in the logs or the database', async (t) => {
  const server = await serverFor(t);
  const { owner, friend, hop, post } = await createLinkedPost(server);
  const text = 'planted words that nobody else should read';
  const invite = (
    await owner.ok.post('/invite/reset', undefined, { 'idempotency-key': 'a' })
  ).url.slice(-32);

  await fetch(`${server.url}/invite/${invite}?from=${owner.email}`, { method: 'HEAD' });
  await hop.ok.get(`/invites/${invite}`);
  await hop.ok.get(`/users/lookup?username=${owner.username}`);
  await hop.ok.get('/feed');
  await owner.connect();
  await owner.ok.post('/posts', { ...postBody(), text });
  await assertRefused(owner.get(`/no/such/${invite}?token=${owner.token}`), 404);
  await assertRefused(owner.get(`/invites/${invite}%zz`), 400);

  server.context.hooks.on('postDeleted', () => {
    throw new Error(`A library quotes ${owner.email}\n    at ${text}`);
  });
  await assertRefused(owner.delete(`/posts/${post.id}`), 500);
  server.mailbox.setAccepting(false);
  await assertRefused(server.anonymous.post('/auth/sign-in', { email: owner.email }), 503);
  server.mailbox.setAccepting(true);
  await server.anonymous.ok.post('/auth/sign-in', { email: owner.email });

  const relayed = async () =>
    (await server.database.query('SELECT FROM socket_io_attachments')).length;
  const peer = await startServer({ beside: server });
  await server.database.query('DELETE FROM socket_io_attachments');
  server.context.events.emit(server.context.db, [friend.id], 'message.new', { text });
  await eventually(relayed).finally(peer.close);

  const secrets = {
    text,
    invite,
    address: owner.email,
    token: owner.token,
    'post key': post.key,
    'post key in hex': Buffer.from(post.key, 'base64').toString('hex'),
    'master key': server.env.MASTER_KEY,
  };
  const logs = server.logs.join('');
  const dump = await server.database.dump();
  assert.match(logs, /"route":"\/invite\/:token"[^]*"msg":"call failed"/);
  assert.match(dump, new RegExp(`^posts .*${post.id}.*,${server.context.vault.keyId}:`, 'm'));
  assertAbsent(dump, secrets);
  assertAbsent(logs, {
    ...secrets,
    username: owner.username,
    manifest: post.manifest,
    member: owner.id,
  });
  assert.doesNotMatch(
    logs + dump,
    new RegExp(`(?<![\\w.])${server.mailbox.codeFor(owner.email)}\\b`),
  );
});
