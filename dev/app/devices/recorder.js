import { lifecycle } from '../../../Frontend/src/devices/lifecycle.js';
import { levelOf, METER_INTERVAL_MS } from '../../../Frontend/src/devices/loudness.js';
import { closeStream, recordStream } from './recordStream.js';

function createMeter(stream) {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);

  return {
    decibels() {
      analyser.getFloatTimeDomainData(samples);
      const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
      return 10 * Math.log10(power);
    },
    close: () => context.close(),
  };
}

async function start({ onProgress, onInterrupted }) {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const meter = createMeter(stream);
  const recording = recordStream(stream, { mimeType: 'audio/webm;codecs=opus' });
  const startedAt = performance.now();
  const seconds = () => (performance.now() - startedAt) / 1000;

  const timer = setInterval(
    () => onProgress?.({ seconds: seconds(), level: levelOf(meter.decibels()) }),
    METER_INTERVAL_MS,
  );
  const unsubscribe = lifecycle.subscribe((active) => active || onInterrupted?.());
  stream.getAudioTracks()[0].onended = () => onInterrupted?.();

  async function finish() {
    const durationSec = seconds();
    clearInterval(timer);
    unsubscribe();
    recording.stop();
    const result = await recording.ended;
    closeStream(stream);
    await meter.close();
    return { ...result, durationSec };
  }

  let finished;
  return { uri: null, mime: 'audio/webm', stop: () => (finished ??= finish()) };
}

// A browser records into memory, so a reload leaves nothing to recover.
export const recorder = { start, recover: async () => null };
