import { randomBytes, randomUUID } from 'node:crypto';
import { createClient } from './client.js';

/** Signs in with a mailed code. Resolves to a client with the account's `id`, `email` and `user`. */
export async function signIn({ url, mailbox }, email, deviceName) {
  const { ok } = createClient(url);
  await ok.post('/auth/sign-in', { email });
  const reply = await ok.post('/auth/verify', { email, code: mailbox.codeFor(email), deviceName });
  return { ...createClient(url, reply.token), id: reply.accountId, email, user: reply.user };
}

/** A new, onboarded member. The username is `name` with a random ending. */
export async function createMember(server, name = 'member') {
  const username = `${name.toLowerCase().slice(0, 11)}_${randomBytes(4).toString('hex')}`;
  const member = await signIn(server, `${randomUUID()}@example.com`);
  const user = await member.ok.post('/users', { username, displayName: name });
  return { ...member, user, username };
}

/** Resolves to the friendship's id. */
export async function befriend(one, other) {
  const { id } = await one.ok.post('/friendships', { userId: other.id });
  await other.ok.patch(`/friendships/${id}`, { state: 'accepted' });
  return id;
}

/** What the app would send to create a post. Random bytes stand in for the sealed manifest. */
export const postBody = ({ files = 0, ...fields } = {}) => ({
  id: randomUUID(),
  createdAt: new Date().toISOString(),
  key: randomBytes(32).toString('base64'),
  manifest: randomBytes(120).toString('base64'),
  items: Array.from({ length: files }, () => ({ mediaKey: randomUUID() })),
  ...fields,
});

/** Resolves to the Post, with its `key`. */
export async function createPost(owner, fields) {
  const body = postBody(fields);
  return { ...(await owner.ok.post('/posts', body)), key: body.key };
}

/** As `createPost`, with one uploaded `file`. */
export async function createPostWithFile(owner, fields) {
  const post = await createPost(owner, { ...fields, files: 1 });
  const file = randomBytes(100);
  await owner.ok.put(`/media/${post.items[0].mediaKey}`, file);
  return { ...post, file };
}

export const shareBody = (members, { link = false } = {}) => ({
  recipients: members.map(({ id }) => ({ userId: id, extendToFriends: link })),
});

export const share = (owner, post, members, options) =>
  owner.ok.post(`/posts/${post.id}/shares`, shareBody(members, options));

/** An owner's post, shared with a friend with the link on, and so seen by that friend's friend. */
export async function createLinkedPost(server) {
  const [owner, friend, hop] = await server.members('Owner', 'Friend', 'Hop');
  const friendship = await befriend(owner, friend);
  const hopFriendship = await befriend(friend, hop);
  const post = await createPostWithFile(owner);
  await share(owner, post, [friend], { link: true });
  return { owner, friend, hop, post, friendship, hopFriendship };
}
