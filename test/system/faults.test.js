import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { spawnServer } from '../../Backend/test/support/process.js';
import { createSurroundings } from '../../Backend/test/support/server.js';
import { befriend, eventually } from '../support/index.js';
import { openPhone } from '../support/phone.js';
import { moveToProcess } from '../support/phoneProcess.js';
import { createActor } from '../support/randomWrites.js';

const WRITES = Number(process.env.FAULT_WRITES ?? 120);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const WRITE_CALL = /^(POST|PUT|PATCH|DELETE) (?!\/posts\/visible)/;

function createDice() {
  const rolls = fc.sample(fc.noBias(fc.nat(9999)), { seed: SEED, numRuns: WRITES * 20 });
  const roll = () => rolls.pop() / 10_000;
  return {
    chance: (odds) => roll() < odds,
    pick: (list) => list[Math.floor(roll() * list.length)],
  };
}

/** Everything that a phone shows, scrolled to the end, in a form that two phones can share. */
async function viewOf(call, friends) {
  const feed = { list: 'feed' };
  for (const { id } of (await call('lists.read', feed)).posts) {
    await call('lists.reach', { ...feed, postId: id });
  }
  while ((await call('lists.read', feed)).hasMore) await call('lists.loadMore', feed);
  const chats = {};
  for (const { id } of friends) {
    let chat = await call('chats.conversation', id);
    while (chat.hasEarlier) {
      chat = await call(
        'chats.conversation',
        id,
        await call('chats.reachBack', id, chat.messages[0].at),
      );
    }
    chats[id] = chat;
  }
  const posts = (await call('lists.read', feed)).posts
    .filter(({ state }) => state !== 'private')
    .map((post) => [post.serverId, post.state, post.via?.id ?? null, post.items[0].text]);
  const muted = (await call('people.hiddenIds')).muted.sort();
  return { posts, chats, muted, groups: await call('groups.list') };
}

async function checkAudiences({ phone, expected }) {
  for (const [id, audience] of expected.posts) {
    const { state, serverId } = await phone.call('posts.get', id);
    assert.equal(state, audience ? 'shared' : 'private');
    if (!audience) continue;
    const { shares } = await phone.api.ok.get(`/posts/${serverId}/shares`);
    assert.deepEqual(new Map(shares.map((each) => [each.user.id, each.extendToFriends])), audience);
  }
  const { posts } = await phone.api.ok.get('/posts');
  assert.equal(posts.length, [...expected.posts.values()].filter(Boolean).length);
}

test(`${WRITES} writes outlast drops, delays, repeats and kills (seed ${SEED})`, async (t) => {
  const dice = createDice();
  const { env, mailbox, remove } = await createSurroundings();
  let server = spawnServer(env);
  const url = await server.listening();
  const opened = [];
  t.after(async () => {
    for (const phone of opened) await phone.kill?.();
    await Promise.all([...opened.map((phone) => phone.close()), server.kill()]);
    await remove();
  });

  async function signIn(username) {
    opened.push(await openPhone({ url, mailbox }));
    return opened
      .at(-1)
      .signIn({ username, displayName: username, email: `${username}@example.com` });
  }

  // In a ring, each member has two friends, and one more person whom a link reaches.
  const phones = [];
  for (const name of ['maya', 'jonas', 'priya', 'tomas']) phones.push(await signIn(name));
  const friendsOf = (phone) => [1, 3].map((step) => phones[(phones.indexOf(phone) + step) % 4]);
  for (const phone of phones) await befriend(phone, friendsOf(phone)[0]);
  await Promise.all(phones.map(moveToProcess));
  const actors = phones.map((phone) => createActor(phone, friendsOf(phone), dice));

  const lingering = [];
  const later = (work) => lingering.push(sleep(dice.pick([5, 40, 300])).then(work));
  function cut({ line }) {
    line.setConnected(false);
    later(() => line.setConnected(true));
  }
  const FAULTS = [
    cut,
    ({ line }) => line.failNext(/./),
    ({ line }) => line.failNext(WRITE_CALL),
    ({ line }) => line.loseNextReply(WRITE_CALL),
    ({ line }) => later(line.holdNextReply(/./).release),
    ({ line }) => line.repeatNextFrame(/message\./),
    // Any earlier write, even one that never arrived, turns up again long after those that followed it.
    async ({ line, api }) => {
      const call = dice.pick(line.requests.filter(({ headers }) => headers['idempotency-key']));
      if (!call) return;
      const headers = { 'idempotency-key': call.headers['idempotency-key'] };
      await api.call(
        call.method,
        call.path,
        call.body ? JSON.parse(call.body) : undefined,
        headers,
      );
    },
  ];

  for (let step = 1; step <= WRITES; step++) {
    const { phone, write } = dice.pick(actors);
    if (dice.chance(0.25)) await dice.pick(FAULTS)(phone);
    await write(step);
    await sleep(dice.pick([0, 2, 10, 60]));
    if (step % 30 === 0) await phone.crash();
    if (step % 100 === 50) {
      await server.kill();
      server = spawnServer({ ...env, PORT: new URL(url).port });
      await server.listening();
    }
  }
  await Promise.all(lingering);
  for (const { line } of phones) line.clearFaults();

  const QUEUED = 'SELECT (SELECT count(*) FROM outbox) + count(lane_turn) AS n FROM posts';
  for (const phone of phones) {
    // The longest pause between two tries is half a minute.
    for (let waits = 0; (await phone.call('db.get', QUEUED)).n > 0; waits++) {
      assert.ok(waits < 900, 'the outbox empties');
      await sleep(100);
    }
  }

  for (const { phone, expected } of actors) {
    const { account } = await signIn(phone.username);
    const callFresh = (name, ...args) =>
      name.split('.').reduce((at, key) => at[key], account)(...args);
    const fresh = await viewOf(callFresh, friendsOf(phone));
    for (const [id, texts] of expected.messages) {
      assert.deepEqual(
        fresh.chats[id].messages.filter(({ mine }) => mine).map(({ text }) => text),
        texts,
      );
    }
    assert.deepEqual(new Map(fresh.groups.map(({ id, name }) => [id, name])), expected.groups);
    assert.deepEqual(new Set(fresh.muted), expected.muted);
    await checkAudiences({ phone, expected });

    const view = () => viewOf(phone.call, friendsOf(phone));
    await Promise.allSettled([eventually(async () => isDeepStrictEqual(await view(), fresh))]);
    assert.deepEqual(await view(), fresh);
    assert.deepEqual(phone.notices, []);
  }
});
