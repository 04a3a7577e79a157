export const closeStream = (stream) => stream.getTracks().forEach((track) => track.stop());

/** Records until `stop` is called or the stream ends; `ended` then gives `{uri, mime}`. */
export function recordStream(stream, options) {
  const recorder = new MediaRecorder(stream, options);
  const [mime] = options.mimeType.split(';');
  const ended = new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve({ uri: URL.createObjectURL(data), mime });
  });
  // Taken in one piece, Chromium writes the duration and the index that seeking needs.
  recorder.start();
  return { ended, stop: () => recorder.stop() };
}
