import { AudioModule, AudioQuality, IOSOutputFormat, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { files, writeInto } from './files.js';
import { readAdts } from './formats/adts.js';
import { durationOfM4a, writeM4a } from './formats/m4a.js';
import { lifecycle } from './lifecycle.js';
import { levelOf, METER_INTERVAL_MS } from './loudness.js';

// An MP4 is unreadable until it is closed, where a bare AAC stream survives a kill. Android's
// player cannot seek in such a stream, so it is repackaged once the recording is over.
const STREAM_MIME = 'audio/aac';
const PACKAGED_MIME = 'audio/mp4';
const OPTIONS = {
  extension: '.aac',
  sampleRate: 44100,
  numberOfChannels: 1,
  bitRate: 64000,
  isMeteringEnabled: true,
  ...Platform.select({
    ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
    android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  }),
};

const setAudioMode = (allowsRecording) =>
  setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: false,
    interruptionMode: 'doNotMix',
  });

/** iOS refuses during a call, which must not cost the recording that the call interrupted. */
export const routeToLoudspeaker = () =>
  setAudioMode(false).catch((error) => console.warn('Could not set up playback.', error.code));

async function recover(uri) {
  const stream = new File(uri);
  if (!stream.exists) return null;
  const recorded = await stream.bytes();
  const packagedSec = durationOfM4a(recorded);
  if (packagedSec) return { uri, mime: PACKAGED_MIME, durationSec: packagedSec };
  const audio = readAdts(recorded);
  if (!audio) return null;

  const { bytes, durationSec } = writeM4a(audio);
  const packaged = new File(`${uri}.m4a`);
  try {
    await writeInto(packaged, bytes);
  } catch {
    // With no room for a second copy, the stream itself still plays.
    await files.discard(packaged.uri);
    return { uri, mime: STREAM_MIME, durationSec };
  }
  // It takes the stream's place, so that a draft's note of where it is stays true.
  await packaged.move(stream, { overwrite: true });
  return { uri, mime: PACKAGED_MIME, durationSec };
}

/** Reports progress until the system takes the microphone or the app is left. */
function monitor(native, { onProgress, onInterrupted }) {
  const timer = setInterval(() => {
    if (!native.isRecording) return interrupt();
    const { durationMillis, metering } = native.getStatus();
    onProgress?.({ seconds: durationMillis / 1000, level: levelOf(metering) });
  }, METER_INTERVAL_MS);
  const unsubscribe = lifecycle.subscribe((active) => active || interrupt());

  function end() {
    clearInterval(timer);
    unsubscribe();
  }

  function interrupt() {
    end();
    onInterrupted?.();
  }

  return end;
}

async function close(native) {
  native?.release();
  await routeToLoudspeaker();
}

async function start(listeners) {
  let native;
  try {
    await setAudioMode(true);
    native = new AudioModule.AudioRecorder(OPTIONS);
    await native.prepareToRecordAsync();
    native.record();
  } catch (error) {
    await close(native);
    throw error;
  }

  const { uri } = native;
  const endMonitor = monitor(native, listeners);

  async function finish() {
    endMonitor();
    // Read first: stopping resets it.
    const durationSec = native.getStatus().durationMillis / 1000;
    await native.stop().finally(() => close(native));
    return (await recover(uri)) ?? { uri, mime: STREAM_MIME, durationSec };
  }

  let finished;
  return { uri, mime: STREAM_MIME, stop: () => (finished ??= finish()) };
}

/** `recover(uri)` finishes a recording that a kill cut off, or gives null if it holds no sound. */
export const recorder = { start, recover };
