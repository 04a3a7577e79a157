import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@alcove/common/limits.js';
import { eventually } from '../../Backend/test/support/client.js';
import { capturingPhone, diskFull } from '../support/capturingPhone.js';
import { makeMovie } from '../support/movies.js';

const MIB = 1024 * 1024;

async function speak(phone, seconds) {
  const ended = phone.drafts.recordVoice();
  await eventually(() => phone.devices.recorder.hear);
  phone.devices.recorder.hear(seconds);
  return { ended };
}

async function film(phone) {
  const ended = phone.drafts.recordVideo(phone.viewfinder);
  await eventually(() => phone.viewfinder.limits);
  return { ended };
}

const savedItems = async (phone) =>
  (await phone.account.posts.get(await phone.drafts.save())).items;

test('a call 20 s into a recording keeps the 20 s, and lets the screen sleep again', async (t) => {
  const phone = await capturingPhone(t);
  const letSleep = t.mock.fn();
  phone.devices.system.keepAwake = async () => letSleep;
  const { ended } = await speak(phone, 20);
  assert.equal(phone.drafts.progress().seconds, 20);
  assert.equal(letSleep.mock.callCount(), 0);

  phone.devices.recorder.interrupt();
  await ended;
  const [voice] = await savedItems(phone);
  assert.equal(voice.durationSec, 20);
  assert.equal(String(phone.bytesOf(voice.file)), 'sound');
  assert.match(phone.notices[0], /interrupted. What you recorded is kept/);
  assert.equal(letSleep.mock.callCount(), 1);
});

test('voice stops by itself at ten minutes, with a waveform of 64 bars', async (t) => {
  const phone = await capturingPhone(t);
  await (
    await speak(phone, 600)
  ).ended;
  const [voice] = await savedItems(phone);
  assert.equal(voice.durationSec, 600);
  assert.deepEqual(voice.waveform, Array(64).fill(50));
  assert.match(phone.notices[0], /10-minute limit/);
});

test('Save in the middle of a recording or a photo takes it in', async (t) => {
  const phone = await capturingPhone(t);
  const starts = {
    voice: () => speak(phone, 3),
    video: () => film(phone),
    photo: () => void phone.drafts.takePhoto(phone.viewfinder),
  };
  for (const [kind, start] of Object.entries(starts)) {
    await start();
    assert.deepEqual(
      (await savedItems(phone)).map((item) => item.kind),
      [kind],
    );
  }
  assert.deepEqual(phone.notices, []);
});

test('the camera is given both caps, and leaving the app keeps what it filmed', async (t) => {
  const phone = await capturingPhone(t);
  const { ended } = await film(phone);
  assert.equal(phone.viewfinder.limits.maxSeconds, 120);
  assert.ok(phone.viewfinder.limits.maxBytes < LIMITS.fileBytes);
  phone.devices.lifecycle.set(false);
  await ended;
  assert.equal((await savedItems(phone))[0].kind, 'video');
});

test('a recording is capped to the free space, and refused when there is none', async (t) => {
  const phone = await capturingPhone(t);
  phone.devices.files.freeBytes = async () => 50 * MIB;
  const { ended } = await film(phone);
  assert.ok(phone.viewfinder.limits.maxBytes < 50 * MIB);

  phone.devices.files.freeBytes = async () => 4 * MIB;
  phone.viewfinder.stop();
  await ended;
  await assert.rejects(phone.drafts.recordVoice(), /no room to record/);
  assert.equal((await savedItems(phone)).length, 1);
  assert.match(phone.notices[0], /ran out of space. What you recorded is kept/);
});

test('a kill in the middle of a voice recording is recovered at the next start', async (t) => {
  const phone = await capturingPhone(t);
  await speak(phone, 20);
  await phone.restart();
  assert.match(await eventually(() => phone.notices[0]), /in your draft/);
  assert.equal((await savedItems(phone))[0].durationSec, 20);
});

test('a cut-off recording that cannot be played is reported, and frees its place', async (t) => {
  const phone = await capturingPhone(t);
  await phone.write('kept');
  await speak(phone, 1);
  await phone.restart({ prepare: ({ recorder }) => (recorder.recover = async () => null) });
  assert.match(await eventually(() => phone.notices[0]), /could not be recovered/);
  assert.deepEqual(await phone.kinds(), ['text']);
});

test('a video that moved in while the draft could not be written survives a kill', async (t) => {
  const phone = await capturingPhone(t);
  await film(phone);
  phone.account.db.write = () => Promise.reject(diskFull());
  await assert.rejects(phone.drafts.save(), { code: 'disk_full' });

  await phone.restart();
  assert.match(await eventually(() => phone.notices[0]), /in your draft/);
  assert.equal((await savedItems(phone))[0].durationSec, 3);
});

test('a camera that fails still gives up the file that it left', async (t) => {
  const phone = await capturingPhone(t);
  const { ended } = await film(phone);
  phone.devices.camera.recover = async () => ({ uri: phone.temporary(makeMovie()) });
  phone.viewfinder.fail(new Error('The encoder failed'));
  await ended;
  assert.equal((await savedItems(phone))[0].kind, 'video');
});

test('a microphone that will not start says so, and the next try works', async (t) => {
  const phone = await capturingPhone(t);
  t.mock.method(phone.devices.recorder, 'start', () => Promise.reject(new Error('Busy')), {
    times: 1,
  });
  await assert.rejects(phone.drafts.recordVoice(), /Nothing was recorded/);
  await speak(phone, 2);
  assert.equal((await savedItems(phone)).length, 1);
});

test('a session that ends mid-recording frees the microphone, and the next sign-in has the clip', async (t) => {
  const phone = await capturingPhone(t);
  const { ended } = await speak(phone, 50);
  await phone.drafts.retry();
  await phone.account.close({ forget: true });
  await ended;
  await eventually(() => !phone.cached().length);

  phone.notices.length = 0;
  await phone.restart();
  assert.match(await eventually(() => phone.notices[0]), /in your draft/);
  assert.equal((await savedItems(phone))[0].durationSec, 50);
});
