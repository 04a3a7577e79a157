import fs from 'node:fs';
import { recorder } from '../../src/devices/recorder.js';
import { isIos, pathOf, phone } from '../support/phone.js';

jest.useFakeTimers();

const brandOf = (uri) => fs.readFileSync(pathOf(uri)).toString('latin1', 4, 12);
const clip = (seconds, mime = 'audio/mp4') => ({
  uri: expect.any(String),
  mime,
  durationSec: expect.closeTo(seconds, 1),
});

async function record(seconds) {
  phone.permissions.microphone = 'granted';
  const listeners = { onProgress: jest.fn(), onInterrupted: jest.fn() };
  const recording = await recorder.start(listeners);
  phone.recorder.hear(seconds);
  await jest.advanceTimersByTimeAsync(100);
  return { ...recording, ...listeners };
}

test('a recording reports its level, ends as an M4A and hands back the loudspeaker', async () => {
  const { uri, stop, onProgress } = await record(3);
  expect(onProgress).toHaveBeenLastCalledWith({ seconds: 3, level: 0.6 });
  expect(phone.recorder.options.outputFormat).toBe(isIos ? 'aac ' : 'aac_adts');

  expect(await Promise.all([stop(), stop()])).toEqual([clip(3), clip(3)]);
  expect(brandOf(uri)).toBe('ftypM4A ');
  expect(phone.cached('Audio')).toEqual([uri]);
  expect(phone.recorder).toBeNull();
  expect(phone.audioMode.allowsRecording).toBeFalsy();
  expect(phone.audioMode.shouldRouteThroughEarpiece).toBe(false);
});

test.each([
  ['a call', () => phone.recorder.takeCall()],
  ['leaving the app', () => phone.setAppState('background')],
])('%s interrupts once, and the 20 seconds before it are kept', async (_, interrupt) => {
  const { stop, onInterrupted } = await record(20);
  phone.setAppState('inactive');
  expect(onInterrupted).not.toHaveBeenCalled();

  interrupt();
  await jest.advanceTimersByTimeAsync(1000);
  expect(onInterrupted).toHaveBeenCalledTimes(1);
  expect(await stop()).toEqual(clip(20));
});

test('a recording killed in the middle of a frame is recovered, also a second time', async () => {
  const { uri } = await record(600);
  jest.clearAllTimers();
  fs.truncateSync(pathOf(uri), fs.statSync(pathOf(uri)).size - 3);

  expect(await recorder.recover(uri)).toEqual(clip(600));
  expect(await recorder.recover(uri)).toEqual(clip(600));
});

test('there is nothing to recover from an empty or missing file', async () => {
  const uri = phone.putInCache('Audio', '.aac', '');
  expect(await recorder.recover(uri)).toBeNull();
  expect(await recorder.recover(`${uri}.gone`)).toBeNull();
});

test('on a full disk the recording is kept as it was written', async () => {
  const { uri, stop } = await record(5);
  const written = fs.readFileSync(pathOf(uri));
  phone.diskFull = true;

  expect(await stop()).toEqual(clip(5, 'audio/aac'));
  expect(fs.readFileSync(pathOf(uri))).toEqual(written);
});

test('a start that fails hands back the loudspeaker', async () => {
  await expect(recorder.start({})).rejects.toThrow('Permission');
  expect(phone.audioMode.allowsRecording).toBeFalsy();
});
