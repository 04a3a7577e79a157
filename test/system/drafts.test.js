import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../Backend/test/support/client.js';
import { capturingPhone, diskFull, freezeAt } from '../support/capturingPhone.js';

test('a draft is kept as typed, in its order, across a restart', async (t) => {
  const phone = await capturingPhone(t);
  const id = await phone.write('F');
  await Promise.all(['Fi', 'Fir', ' First \n'].map((text) => phone.write(text, id)));
  await phone.pickPhotos(phone.temporary('picture'));
  await phone.drafts.move({ id, by: 1 });
  await phone.drafts.move({ id, by: 1 });

  await phone.restart();
  assert.deepEqual(await phone.kinds(), ['photo', 'text']);
  assert.equal((await phone.items())[1].text, ' First \n');
});

test('text that is emptied and written again keeps its place', async (t) => {
  const phone = await capturingPhone(t);
  const id = await phone.write('one');
  await phone.write('two');
  await phone.write(' ', id);
  assert.equal((await phone.items()).length, 1);
  await phone.write('again', id);
  assert.deepEqual(
    (await phone.items()).map((item) => item.text),
    ['again', 'two'],
  );
});

test('Save makes one private post, dated by its capture, and clears the draft', async (t) => {
  const phone = await capturingPhone(t);
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2026-03-31T08:00:00Z') });
  const textId = await phone.write('  A quiet morning ');
  await phone.drafts.takePhoto(phone.viewfinder);
  t.mock.timers.tick(3_600_000);

  const [first, second] = await Promise.allSettled([phone.drafts.save(), phone.drafts.save()]);
  assert.equal(second.reason.code, 'empty_draft');
  await phone.write('A quiet morning, corrected too late', textId);

  await phone.restart();
  const post = await phone.account.posts.get(first.value);
  assert.equal(post.state, 'private');
  assert.equal(post.createdAt, '2026-03-31T08:00:00.000Z');
  assert.deepEqual(
    post.items.map(({ kind, order }) => [kind, order]),
    [
      ['text', 0],
      ['photo', 1],
    ],
  );
  assert.equal(post.items[0].text, 'A quiet morning');
  assert.deepEqual(await phone.drafts.read(), { items: [], problem: null, everSaved: true });
});

test('text past 2,000 characters is kept whole, and refused with its count', async (t) => {
  const phone = await capturingPhone(t);
  const id = await phone.write('🌙'.repeat(2001));
  await assert.rejects(phone.drafts.save(), /2,001 characters. The limit is 2,000/);
  await phone.restart();
  assert.equal((await phone.items())[0].text, '🌙'.repeat(2001));

  await phone.write('🌙'.repeat(2000), id);
  assert.ok(await phone.account.posts.get(await phone.drafts.save()));
});

test('a draft holds ten items, whichever way the eleventh comes', async (t) => {
  const phone = await capturingPhone(t);
  await phone.write('one');
  await phone.pickPhotos(...Array.from({ length: 11 }, () => phone.temporary('picture')));
  assert.equal((await phone.items()).length, 10);
  assert.match(phone.notices[0], /A post holds 10 items/);
  assert.deepEqual(phone.cached(), []);

  const full = { code: 'draft_full' };
  await assert.rejects(phone.write('more'), full);
  await assert.rejects(phone.drafts.takePhoto(phone.viewfinder), full);
  await assert.rejects(phone.drafts.recordVoice(), full);
  await assert.rejects(phone.drafts.recordVideo(phone.viewfinder), full);
});

test('removing an item or discarding the draft deletes its files, and no others', async (t) => {
  const phone = await capturingPhone(t);
  await phone.pickPhotos(phone.temporary('picture'));
  await phone.drafts.save();
  await phone.account.posts.removeDiscarded();
  const saved = await phone.stored();
  await phone.pickPhotos(phone.temporary('picture'), phone.temporary('picture'));

  await phone.drafts.remove((await phone.items())[0].id);
  await phone.account.posts.removeDiscarded();
  assert.equal((await phone.stored()).length, 4);
  await phone.drafts.discard();
  await phone.account.posts.removeDiscarded();
  assert.deepEqual(await phone.stored(), saved);
  assert.deepEqual(await phone.items(), []);
});

test('a photo keeps nothing of its source, and opens after the app’s folder moves', async (t) => {
  const phone = await capturingPhone(t);
  await phone.pickPhotos(phone.temporary('picture with GPS', 'IMG_20260331_home.jpg'));
  const postId = await phone.drafts.save();
  assert.deepEqual(phone.cached(), []);

  await phone.restart({ moved: true });
  const [photo] = (await phone.account.posts.get(postId)).items;
  assert.equal(String(phone.bytesOf(photo.file)), 'picture of 2048');
  assert.equal(String(phone.bytesOf(photo.previewFile)), 'picture of 640');
  assert.ok(photo.placeholder);
  assert.equal(phone.databaseBytes().includes('IMG_20260331'), false);
});

test('a photo that cannot be read is named as such, and the others are kept', async (t) => {
  const phone = await capturingPhone(t);
  await phone.write('kept');
  await phone.pickPhotos(phone.temporary('cut sh'), phone.temporary('picture'));
  assert.match(phone.notices[0], /photo can’t be read/);
  assert.deepEqual(await phone.kinds(), ['text', 'photo']);
  assert.deepEqual(phone.cached(), []);
});

test('a failed Save changes nothing', async (t) => {
  const phone = await capturingPhone(t);
  await phone.write('kept');
  await phone.pickPhotos(phone.temporary('picture'));
  phone.account.posts.addPrivate = () => Promise.reject(diskFull());
  await assert.rejects(phone.drafts.save(), /out of space.*draft is kept/);
  assert.deepEqual(await phone.kinds(), ['text', 'photo']);

  await phone.restart();
  assert.equal((await phone.account.posts.get(await phone.drafts.save())).items.length, 2);
});

test('on a full disk, text and captures wait and say why, then are stored on retry', async (t) => {
  const phone = await capturingPhone(t);
  await phone.items();
  t.mock.method(phone.devices.files, 'adopt', () => Promise.reject(diskFull()));
  t.mock.method(phone.account.db, 'write', () => Promise.reject(diskFull()));
  await phone.write('typed with no room');
  await phone.pickPhotos(phone.temporary('picture'));

  const { items, problem } = await phone.drafts.read();
  assert.match(problem, /out of space/);
  assert.equal(items[1].state, 'failed');
  await assert.rejects(phone.drafts.save(), /Item 2 is not stored yet.*out of space/);

  t.mock.restoreAll();
  await phone.drafts.retry();
  assert.equal((await phone.drafts.read()).problem, null);
  await phone.restart();
  assert.deepEqual(
    (await phone.items()).map((item) => item.state),
    ['ready', 'ready'],
  );
  assert.deepEqual(phone.cached(), []);
});

test('a photo caught by a kill after its file moved in is finished at the next start', async (t) => {
  const phone = await capturingPhone(t);
  const killed = freezeAt(phone.devices.files, 'uri');
  phone.pickPhotos(phone.temporary('picture'));
  await killed;

  await phone.restart();
  await eventually(async () => (await phone.items())[0].state === 'ready');
  await phone.account.posts.removeDiscarded();
  assert.equal((await phone.stored()).length, 2);
});

test('a photo with no room to be re-encoded outlasts the system clearing its cache', async (t) => {
  const phone = await capturingPhone(t);
  phone.devices.images.toJpeg = () => Promise.reject(diskFull());
  await phone.pickPhotos(phone.temporary('picture with GPS'));
  assert.equal((await phone.items())[0].state, 'failed');
  assert.deepEqual(phone.cached(), []);

  await phone.restart({ moved: true });
  await eventually(async () => (await phone.items())[0].state === 'ready');
  await phone.account.posts.removeDiscarded();
  const stored = (await phone.stored()).map((name) => String(phone.bytesOf(name)));
  assert.deepEqual(stored.sort(), ['picture of 2048', 'picture of 640']);
});

test('a photo from the camera app arrives even if the system closed Alcove meanwhile', async (t) => {
  const phone = await capturingPhone(t);
  await phone.write('before the camera');
  const killed = freezeAt(phone.devices.picker, 'cameraPhoto');
  phone.drafts.pick('cameraPhoto');
  await killed;

  const uri = phone.temporary('picture');
  await phone.restart({ prepare: ({ picker }) => (picker.recover = async () => [{ uri }]) });
  assert.match(await eventually(() => phone.notices[0]), /in your draft/);
  assert.deepEqual(await phone.kinds(), ['text', 'photo']);
});

test('discarding while photos are being stored spares what is typed next, and leaves no file', async (t) => {
  const phone = await capturingPhone(t);
  const { files } = phone.devices;
  const { adopt } = files;
  const discardFirst = async (...args) => {
    await phone.drafts.discard();
    await phone.write('a new start');
    return adopt(...args);
  };
  t.mock.method(files, 'adopt', discardFirst, { times: 1 });
  await phone.pickPhotos(phone.temporary('picture'), phone.temporary('picture'));

  await phone.account.posts.removeDiscarded();
  assert.deepEqual(await phone.kinds(), ['text']);
  assert.deepEqual([...(await phone.stored()), ...phone.cached()], []);
});

test('a removal that arrives during Save does not take the post’s files', async (t) => {
  const phone = await capturingPhone(t);
  await phone.pickPhotos(phone.temporary('picture'));
  const { posts } = phone.account;
  const { addPrivate } = posts;
  let removal;
  posts.addPrivate = (tx, post) => {
    removal = phone.drafts.remove(post.items[0].id);
    return addPrivate(tx, post);
  };

  await phone.drafts.save();
  await removal;
  await posts.removeDiscarded();
  assert.equal((await phone.stored()).length, 2);
});

test('a photo that kills the app twice waits to be asked, and is still there', async (t) => {
  const phone = await capturingPhone(t);
  let killed = freezeAt(phone.devices.images, 'toJpeg');
  phone.pickPhotos(phone.temporary('picture'));
  await killed;
  await phone.restart({ prepare: ({ images }) => (killed = freezeAt(images, 'toJpeg')) });
  await killed;

  await phone.restart();
  assert.match(await eventually(async () => (await phone.items())[0].problem), /keeps closing/);
  await phone.drafts.retry();
  assert.equal((await phone.items())[0].state, 'ready');
});
