/**
 * What one member does at random, and the plain record of what must then be true.
 * Writes that undo each other are common, so that one applied twice or out of order shows.
 */
export function createActor(phone, friends, { pick, chance }) {
  const expected = {
    messages: new Map(friends.map(({ id }) => [id, []])),
    groups: new Map(),
    muted: new Set(),
    /** By the phone's post id: each recipient's link, or null while the post is private. */
    posts: new Map(),
  };

  async function message(step) {
    const { id } = pick(friends);
    await phone.call('chats.send', id, `Message ${step}`);
    expected.messages.get(id).push(`Message ${step}`);
  }

  async function group(step) {
    const id = pick([...expected.groups.keys()]);
    const name = `Group ${step}`;
    if (expected.groups.size < 3) {
      expected.groups.set(await phone.call('groups.create', { name }), name);
    } else if (chance(0.2)) {
      await phone.call('groups.remove', id);
      expected.groups.delete(id);
    } else {
      await phone.call('groups.update', { id, name });
      expected.groups.set(id, name);
    }
  }

  async function mute() {
    const { id } = pick(friends);
    await phone.call(expected.muted.has(id) ? 'people.unmute' : 'people.mute', id);
    if (!expected.muted.delete(id)) expected.muted.add(id);
  }

  async function share(postId, userId) {
    const extendToFriends = chance(0.5);
    await phone.call('sharing.share', { postId, recipients: [{ userId, extendToFriends }] });
    expected.posts.get(postId).set(userId, extendToFriends);
  }

  async function post(step) {
    const shared = [...expected.posts].filter(([, audience]) => audience);
    const userId = pick(friends).id;
    if (shared.length < 3) {
      const id = await phone.call('samples.add', `Post ${step}`, chance(0.5));
      expected.posts.set(id, new Map());
      return share(id, userId);
    }
    const [postId, audience] = pick(shared);
    if (chance(0.1)) {
      await phone.call('sharing.remove', postId);
      expected.posts.delete(postId);
    } else if (chance(0.12)) {
      await phone.call('sharing.makePrivate', postId);
      expected.posts.set(postId, null);
    } else if (audience.size > 1 && audience.has(userId) && chance(0.6)) {
      await phone.call('sharing.unshare', { postId, userId });
      audience.delete(userId);
    } else {
      await share(postId, userId);
    }
  }

  return {
    phone,
    expected,
    write: (step) => pick([message, message, post, post, group, mute])(step),
  };
}
