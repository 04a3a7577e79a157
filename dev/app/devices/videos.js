const next = (video, event) =>
  new Promise((resolve, reject) => {
    video.addEventListener(event, resolve, { once: true });
    video.onerror = () => reject(new Error('The video cannot be read.', { cause: video.error }));
  });

function seek(video, seconds) {
  video.currentTime = seconds;
  return next(video, 'seeked');
}

export const videos = {
  async inspect(uri) {
    const video = Object.assign(document.createElement('video'), { preload: 'auto', src: uri });
    try {
      await next(video, 'loadeddata');
      // A WebM written as a live stream learns its length only by reaching its end.
      if (video.duration === Infinity) await seek(video, Number.MAX_SAFE_INTEGER);
      await seek(video, 0);

      const { duration: durationSec, videoWidth: width, videoHeight: height } = video;
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d').drawImage(video, 0, 0);
      const frame = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
      return { durationSec, width, height, frameUri: URL.createObjectURL(frame) };
    } finally {
      video.removeAttribute('src');
      video.load();
    }
  },
};
