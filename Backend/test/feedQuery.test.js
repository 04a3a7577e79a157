import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { maySee, viaFriend } from '../src/repositories/access.js';
import { createPost, readAllPages } from './support/index.js';
import { seeded, serverFor } from './support/suite.js';

/** Replaces every friendship and post with a random world. Few distinct times make many ties. */
const fillWorld = ({ seed, friends, posts, times, shares, links }) => `
  SELECT setseed(${seed / 1000});
  DELETE FROM posts; DELETE FROM friendships; DELETE FROM blocks; DELETE FROM mutes;
  CREATE TEMP TABLE pairs AS
    SELECT a.id AS one, b.id AS other, a.display_name < b.display_name AS is_first
    FROM users a JOIN users b ON a.id <> b.id ORDER BY a.display_name, b.display_name;
  INSERT INTO blocks SELECT one, other FROM pairs WHERE random() < 0.08;
  INSERT INTO mutes SELECT one, other FROM pairs WHERE random() < 0.15;
  INSERT INTO friendships (id, requester_id, addressee_id, state)
    SELECT gen_random_uuid(), one, other, 'accepted' FROM pairs
    WHERE is_first AND random() * 100 < ${friends};
  INSERT INTO friends SELECT requester_id, addressee_id, id FROM friendships
    UNION ALL SELECT addressee_id, requester_id, id FROM friendships;
  INSERT INTO posts (id, owner_id, created_at, key_wrapped, manifest)
    SELECT id, owner_id, '2024-01-01'::date + floor(random() * ${times}) * interval '1 ms', key_wrapped, manifest
    FROM spare_posts WHERE random() * 100 < ${posts};
  INSERT INTO shares (post_id, owner_id, post_created_at, recipient_id, extended)
    SELECT id, owner_id, created_at, friend_id, random() * 100 < ${links} FROM (
      SELECT p.*, f.friend_id, random() AS luck FROM posts p JOIN friends f ON f.user_id = p.owner_id
    ) possible WHERE luck * 100 < ${shares}`;

const FEED_BY_THE_RULE = `
  SELECT p.id, ${viaFriend('$1', 'p')} AS via FROM posts p
  WHERE ${maySee('$1', 'p')} AND p.owner_id NOT IN (SELECT target_id FROM mutes WHERE user_id = $1)
  ORDER BY p.created_at DESC, p.id DESC`;

const percent = fc.integer({ min: 15, max: 90 });
const anyWorld = fc.record({
  seed: fc.nat(1000),
  friends: percent,
  posts: percent,
  times: fc.constantFrom(1, 4, 1000),
  shares: percent,
  links: percent,
});

test('the feed query, paged at any size, equals the access rule', async (t) => {
  const server = await serverFor(t);
  const members = await server.members(...'ABCDEFG');
  await Promise.all(
    members.flatMap((member) => Array.from({ length: 8 }, () => createPost(member))),
  );
  await server.database.query(
    'CREATE TABLE spare_posts AS SELECT p.* FROM posts p JOIN users u ON u.id = owner_id ORDER BY display_name',
  );
  let seenByHop = 0;

  async function compare(world, limit) {
    await server.database.query(fillWorld(world));
    for (const member of members) {
      const feed = await readAllPages(member, `/feed?limit=${limit}`, 'posts');
      assert.deepEqual(
        feed.map(({ id, via }) => ({ id, via: via?.id ?? null })),
        await server.context.db.rows(FEED_BY_THE_RULE, [member.id]),
      );
      seenByHop += feed.filter(({ via }) => via).length;
    }
  }

  await fc.assert(fc.asyncProperty(anyWorld, fc.integer({ min: 1, max: 12 }), compare), seeded(30));
  assert.ok(seenByHop > 100, 'the worlds held many posts seen through a link');
});
