import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { LIMITS } from '@alcove/common/limits.js';
import { assertRefused, befriend, heardDuring, signIn, statusesOf } from './support/index.js';
import { serverForSuite } from './support/suite.js';

/** Holds a GPS position, and the word "planted" in EXIF, XMP and a comment. */
const PHOTO = readFileSync(new URL('fixtures/located-avatar.jpg', import.meta.url));
const fromScan = (jpeg) => jpeg.subarray(jpeg.lastIndexOf(Buffer.from([0xff, 0xda])));

describe('profiles', () => {
  const server = serverForSuite();
  const newcomer = () => signIn(server, `${randomUUID()}@example.com`);

  test('onboarding cleans what was typed, and lookup is by the exact name', async () => {
    const sam = await newcomer();
    await assert.rejects(sam.connect(), ({ data }) => data.status === 403);
    const form = { username: ' @Sam_1 ', displayName: '  Sam <b>"O\'Neil"\\ ' };
    const user = await sam.ok.post('/users', form);
    assert.deepEqual(user, {
      id: sam.id,
      username: 'sam_1',
      displayName: form.displayName.trim(),
      avatarUrl: null,
      isFounder: false,
      founderNumber: null,
    });
    assert.deepEqual(await sam.ok.post('/users', form), user);
    await assertRefused(sam.post('/users', { ...form, username: 'sam_2' }), 409, 'profile_exists');
    await assertRefused(sam.patch('/users/me', { username: 'sam_2', displayName: 'Other' }), 400);

    const other = await server.member();
    assert.deepEqual(await other.ok.get('/users/lookup?username=%40SAM_1%20'), user);
    assert.deepEqual(await other.ok.get(`/users/${sam.id.toUpperCase()}`), user);
    await assertRefused(other.get('/users/lookup?username=sam'), 404);
  });

  test('limits count code points, and a refusal gives the count', async () => {
    const member = await newcomer();
    const create = (username, displayName) => member.post('/users', { username, displayName });
    for (const username of ['ab', 'a'.repeat(21), 'has space', 'émile'])
      await assertRefused(create(username, 'Name'), 400);
    await assertRefused(create('emoji', '   '), 400);
    assert.match((await assertRefused(create('emoji', '🌿'.repeat(41)), 400)).message, /41.*40/);
    assert.equal((await create('emoji', '🌿'.repeat(40))).status, 200);
  });

  test('a username goes to one member, and a retired one to nobody', async () => {
    const rivals = await Promise.all([newcomer(), newcomer()]);
    const claim = (member, username) => member.post('/users', { username, displayName: 'Name' });
    assert.deepEqual(await statusesOf(rivals.map((rival) => claim(rival, 'wanted'))), [200, 409]);

    await server.database.query('INSERT INTO retired_usernames VALUES ($1)', [
      server.context.services.users.hashUsername('departed'),
    ]);
    const late = await newcomer();
    await assertRefused(claim(late, 'departed'), 409, 'username_taken');
    assert.equal((await claim(late, 'arrived')).status, 200);
  });

  test('an avatar is stored without metadata, behind a token, at an address that changes', async () => {
    const [member, viewer] = await server.members('Member', 'Viewer');
    const avatar = Buffer.concat([PHOTO, Buffer.from('planted trailer')]).toString('base64');
    const { avatarUrl } = await member.ok.patch('/users/me', { avatar });

    const { body, headers } = await viewer.get(avatarUrl);
    assert.equal(headers.get('content-type'), 'image/jpeg');
    assert.match(PHOTO.toString('latin1'), /Exif[^]*planted/);
    assert.doesNotMatch(body.toString('latin1'), /Exif|planted/);
    assert.deepEqual(fromScan(body), fromScan(PHOTO));
    await assertRefused(server.anonymous.get(avatarUrl), 401);

    assert.equal((await member.ok.patch('/users/me', { displayName: 'New' })).avatarUrl, avatarUrl);
    assert.notEqual((await member.ok.patch('/users/me', { avatar })).avatarUrl, avatarUrl);
    await assertRefused(viewer.get(avatarUrl), 404);
    assert.equal((await member.ok.patch('/users/me', { avatar: null })).avatarUrl, null);
  });

  test('anything but a whole JPEG of a fair size is refused, and changes nothing', async () => {
    const member = await server.member();
    const send = (bytes) =>
      member.patch('/users/me', { displayName: 'New', avatar: bytes.toString('base64') });
    const vast = Buffer.from(PHOTO);
    vast.writeUInt16BE(30_000, vast.lastIndexOf(Buffer.from([0xff, 0xc0])) + 5);
    for (const bytes of [
      Buffer.from('<svg></svg>'),
      PHOTO.subarray(0, -20),
      PHOTO.subarray(0, 5),
      vast,
    ])
      await assertRefused(send(bytes), 400);
    await assertRefused(send(Buffer.concat([PHOTO, Buffer.alloc(LIMITS.avatarBytes)])), 413);
    assert.deepEqual(await member.ok.get('/users/me'), member.user);
  });

  test('to a blocked person, the lookup, profile and avatar answer as for nobody', async () => {
    const [member, blocked] = await server.members('Member', 'Blocked');
    const { avatarUrl } = await member.ok.patch('/users/me', { avatar: PHOTO.toString('base64') });
    await member.ok.post('/blocks', { userId: blocked.id });
    for (const [hidden, missing] of [
      [`/users/lookup?username=${member.username}`, '/users/lookup?username=nobody'],
      [`/users/${member.id}`, `/users/${randomUUID()}`],
      [avatarUrl, `/avatars/${randomUUID()}`],
    ]) {
      assert.deepEqual(
        await assertRefused(blocked.get(hidden), 404),
        await assertRefused(blocked.get(missing), 404),
      );
    }
  });

  test('friends are told of a change, and strangers are not', async () => {
    const [member, friend, stranger] = await server.members('Member', 'Friend', 'Stranger');
    await befriend(member, friend);
    const heard = await heardDuring(server, [friend, stranger], () =>
      member.ok.patch('/users/me', { displayName: 'New' }),
    );
    assert.deepEqual(heard, [[{ event: 'sync.hint', payload: { topics: ['people'] } }], []]);
  });
});
