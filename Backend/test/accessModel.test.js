import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { AccessModel } from './support/accessModel.js';
import {
  befriend,
  createPostWithFile,
  idsOf,
  postIdsAt,
  readAllPages,
  shareBody,
} from './support/index.js';
import { seeded, serverFor } from './support/suite.js';

const NAMES = ['Ann', 'Ben', 'Cat', 'Dan'];
const TIED_TIMES = ['2024-01-01T00:00:00.000Z', '2024-01-01T00:00:00.001Z'];

async function restrict(list, isOn, { model, one, other }) {
  if (isOn) await one.ok.post(`/${list}`, { userId: other.id });
  else await one.ok.delete(`/${list}/${other.id}`);
  model.restrict(list, one.id, other.id, isOn);
}

/** Each step does one thing to the real server and the same to the model. */
const STEPS = {
  async befriend({ model, one, other }) {
    if (model.friendship(one.id, other.id) || model.isBlocked(one.id, other.id)) return;
    model.befriend(one.id, other.id, await befriend(one, other));
  },
  async unfriend({ model, one, other }) {
    const id = model.friendship(one.id, other.id);
    if (!id) return;
    await one.ok.delete(`/friendships/${id}`);
    model.separate(one.id, other.id);
  },
  block: (step) => restrict('blocks', true, step),
  unblock: (step) => restrict('blocks', false, step),
  mute: (step) => restrict('mutes', step.flag, step),
  async post({ model, one, flag }) {
    model.addPost(await createPostWithFile(one, { createdAt: TIED_TIMES[Number(flag)] }));
  },
  async share({ model, owner, post, one, other, flag }) {
    const chosen = flag ? [one] : [one, other];
    const { status } = await owner.post(
      `/posts/${post.id}/shares`,
      shareBody(chosen, { link: flag }),
    );
    assert.equal(status, post.isDeleted ? 404 : 200);
    for (const { id } of chosen) {
      if (model.friendship(owner.id, id)) post.shares.set(id, flag);
    }
  },
  async unshare({ owner, post, one }) {
    await owner.delete(`/posts/${post.id}/shares/${one.id}`);
    post.shares.delete(one.id);
  },
  async closeLinks({ owner, post }) {
    await owner.ok.delete(`/links?postId=${post.id}`);
    for (const id of post.shares.keys()) post.shares.set(id, false);
  },
  async save({ model, post, one, other }) {
    for (const member of [one, other]) {
      const { status } = await member.put(`/saved/${post.id}`);
      assert.equal(status, model.sees(member.id, post) ? 204 : 404);
      post.savers.add(member.id);
    }
  },
  async unsave({ post, one }) {
    await one.ok.delete(`/saved/${post.id}`);
    post.savers.delete(one.id);
  },
  async delete({ owner, post }) {
    await owner.delete(`/posts/${post.id}`);
    post.isDeleted = true;
  },
};

const MORE_OFTEN = { share: 9, save: 6, befriend: 4, unblock: 3, unshare: 2, unfriend: 2, mute: 2 };
const anyStep = fc.noBias(
  fc.record({
    name: fc.constantFrom(
      ...Object.keys(STEPS).flatMap((name) => Array(MORE_OFTEN[name] ?? 1).fill(name)),
    ),
    who: fc.nat(NAMES.length - 1),
    distance: fc.integer({ min: 1, max: NAMES.length - 1 }),
    which: fc.nat(59),
    flag: fc.constantFrom(true, true, false),
  }),
);

/** A ring of friends and two posts, so that the random steps have something to act on. */
const OPENING = [
  ...NAMES.map((_name, who) => ({ name: 'befriend', who })),
  ...[0, 1].map((who) => ({ name: 'post', who })),
];

async function assertAgrees(model, member) {
  const summary = ({ id, saved, via }) => ({ id, saved, via: via?.id ?? null });
  const expected = (post) => ({
    id: post.id,
    saved: post.savers.has(member.id),
    via: model.via(member.id, post),
  });

  const feed = await readAllPages(member, '/feed?limit=2', 'posts');
  assert.deepEqual(feed.map(summary), model.feed(member.id).map(expected));
  const saved = model.posts.filter(({ savers }) => savers.has(member.id));
  assert.deepEqual((await postIdsAt(member, '/saved')).sort(), idsOf(saved).sort());

  for (const post of model.posts) {
    const paths = [
      `/posts/${post.id}`,
      `/posts/${post.id}/keys`,
      `/media/${post.items[0].mediaKey}`,
    ];
    const replies = await Promise.all(paths.map((path) => member.get(path)));
    const isSeen = model.sees(member.id, post);
    assert.deepEqual(
      replies.map(({ status }) => status),
      Array(3).fill(isSeen ? 200 : 404),
    );
    if (!isSeen) continue;
    const [detail, { key }, file] = replies.map(({ body }) => body);
    assert.deepEqual([summary(detail), key, file], [expected(post), post.key, post.file]);
  }
}

/** Reads hide a save that should be gone, so only the table shows one that could come back. */
async function assertNoStraySaves(model, { db }) {
  const stored = await db.run('SELECT FROM saves WHERE post_id = ANY($1)', [idsOf(model.posts)]);
  assert.equal(stored, model.posts.flatMap(({ savers }) => [...savers]).length);
}

test('after any steps, every member sees exactly what the model says', async (t) => {
  const server = await serverFor(t);
  let savedByHop = 0;

  async function play(steps) {
    const members = await server.members(...NAMES);
    const model = new AccessModel();
    for (const { name, who, distance = 1, which = 0, flag = true } of [...OPENING, ...steps]) {
      const post = model.posts[which % model.posts.length];
      const owner = members.find(({ id }) => id === post?.ownerId);
      const [one, other] = [members[who], members[(who + distance) % members.length]];
      await STEPS[name]({ model, one, other, post, owner, flag });
      model.dropLostSaves();
      await Promise.all(members.map((member) => assertAgrees(model, member)));
      await assertNoStraySaves(model, server.context);
      if (post?.savers.has(one.id) && model.via(one.id, post)) savedByHop += 1;
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 30, maxLength: 40 }), play),
    seeded(8),
  );
  assert.ok(savedByHop > 0, 'the steps reached a post that was saved through a link');
});
