import { createVideoPlayer } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { flaggingFullDisk } from './diskFull.js';
import { releasing } from './releasing.js';

const LOAD_TIMEOUT_MS = 15_000;

export const videoMime = (uri) => (/\.mov$/i.test(uri) ? 'video/quicktime' : 'video/mp4');

function readDuration(player, uri) {
  let timer;
  let subscription;
  return new Promise((resolve, reject) => {
    const fail = (cause) => reject(new Error('The video cannot be read.', { cause }));
    timer = setTimeout(fail, LOAD_TIMEOUT_MS);
    subscription = player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') fail(error);
      if (status === 'readyToPlay' && player.duration > 0) resolve(player.duration);
    });
    player.replaceAsync(uri).catch(fail);
  }).finally(() => {
    clearTimeout(timer);
    subscription.remove();
  });
}

export const videos = {
  async inspect(uri) {
    const durationSec = await releasing(createVideoPlayer(null), (player) =>
      readDuration(player, uri),
    );
    // The frame is upright, where a track's own size ignores its rotation.
    const frame = await flaggingFullDisk(() => getThumbnailAsync(uri, { time: 0, quality: 0.9 }));
    return { durationSec, width: frame.width, height: frame.height, frameUri: frame.uri };
  },
};
