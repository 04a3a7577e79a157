import fs from 'node:fs';
import { LIMITS } from '@alcove/common/limits.js';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { createPhoneDevices } from '../../src/devices/index.js';
import { sweepLeftovers } from '../../src/devices/leftovers.js';
import { isIos, pathOf, phone } from '../support/phone.js';

const { camera, permissions, picker, videos } = createPhoneDevices();
const HOUR_MS = 3_600_000;

function leftHoursAgo(hours, folder, extension) {
  const uri = phone.putInCache(folder, extension, 'bytes');
  const then = new Date(Date.now() - hours * HOUR_MS);
  fs.utimesSync(pathOf(uri), then, then);
  return uri;
}

afterEach(phone.erase);

test('a video is capped in time and size, at a bitrate that lets two minutes fit', async () => {
  const ref = createRef();
  render(<camera.View ref={ref} facing="back" mode="video" />);
  const filming = ref.current.record({ maxSeconds: 120, maxBytes: LIMITS.fileBytes });
  ref.current.stop();
  const { uri, mime } = await filming;

  const { recording, videoBitrate } = phone.camera;
  expect(recording).toEqual({ maxDuration: 120, maxFileSize: LIMITS.fileBytes, codec: 'avc1' });
  expect((videoBitrate / 8) * LIMITS.videoSeconds).toBeLessThan(LIMITS.fileBytes * 0.75);
  expect(mime).toBe(isIos ? 'video/quicktime' : 'video/mp4');
  expect(await videos.inspect(uri)).toMatchObject({ durationSec: expect.closeTo(6, 0) });
});

test('the viewfinder is ready again after each change of lens or mode', () => {
  const onReady = jest.fn();
  const { rerender } = render(<camera.View facing="back" mode="picture" onReady={onReady} />);
  const firstView = phone.camera;
  rerender(<camera.View facing="front" mode="picture" onReady={onReady} />);
  rerender(<camera.View facing="front" mode="video" onReady={onReady} />);
  expect(onReady).toHaveBeenCalledTimes(3);
  expect(phone.camera === firstView).toBe(!isIos);
});

test('a file that is no video is refused', async () => {
  await expect(videos.inspect(leftHoursAgo(0, 'Camera', '.mp4'))).rejects.toThrow('cannot be read');
});

test('the camera and the microphone are asked for separately', async () => {
  phone.permissions.microphone = 'denied';
  expect(await permissions.get('camera')).toEqual({ granted: false, canAskAgain: true });
  expect(await permissions.request('camera')).toEqual({ granted: true, canAskAgain: true });
  expect(await permissions.request('microphone')).toEqual({ granted: false, canAskAgain: false });
});

test('a picker gives only an address and a type, or nothing when cancelled', async () => {
  phone.toPick = [{ bytes: 'bytes', extension: '.heic', mimeType: 'image/heic' }];
  expect(await picker.photos({ limit: 3 })).toEqual([
    { uri: expect.any(String), mime: 'image/heic' },
  ]);
  expect(await picker.cameraVideo({ maxSeconds: 120 })).toEqual([]);
  expect(await picker.recover()).toEqual([]);
  expect(await picker.archive()).toBeNull();
});

test('working copies are swept, but no capture that a draft may be waiting to store', async () => {
  const captures = [leftHoursAgo(900, 'Camera', '.jpg'), leftHoursAgo(900, 'ImagePicker', '.mov')];
  leftHoursAgo(0, 'ImageManipulator', '.jpg');
  await sweepLeftovers();

  expect(phone.cached('ImageManipulator')).toEqual([]);
  expect(['Camera', 'ImagePicker'].flatMap(phone.cached)).toEqual(expect.arrayContaining(captures));
});

test('the newest video is recovered, if it is recent enough to be the one cut off', async () => {
  leftHoursAgo(90, 'Camera', '.mp4');
  const cutOff = leftHoursAgo(50, 'Camera', '.mov');
  expect(await camera.recover(Date.now() - 51 * HOUR_MS)).toEqual({
    uri: cutOff,
    mime: 'video/quicktime',
  });
  expect(await camera.recover(Date.now() - 49 * HOUR_MS)).toBeNull();
});
