import { LIMITS } from '@alcove/common/limits.js';
import { AppError } from '../errors.js';
import { salvage } from './recovery.js';
import { toWaveform } from './waveform.js';

const MIB = 1024 * 1024;
/** A camera closes its file after passing the cap, and the draft must still be written. */
const SPARE_BYTES = 4 * MIB;
const LEAST_FREE_BYTES = 12 * MIB;
const VIDEO_TICK_MS = 200;
/** The camera stops itself at the limit. Its clock starts later than ours, so ours waits a little. */
const VIDEO_OVERRUN_SECONDS = 0.6;
const LIVE_LEVELS = 120;
/** How often the waveform so far is noted, for a recording that a kill cuts off. */
const LEVELS_PER_NOTE = 50;

const MAX_SECONDS = { video: LIMITS.videoSeconds, voice: LIMITS.voiceSeconds };

/** The one recording that may be under way. However it ends, what it holds goes to the draft. */
export function createRecording(account, entries, intake) {
  const { devices } = account;
  let current = null;

  const announce = () => account.changes.emit('recording');

  // The file still moves into the account's folder, where its next sign-in finds it.
  account.signal.addEventListener('abort', () => current && halt(current));

  async function film(take, camera, freeBytes) {
    const startedAt = performance.now();
    const tick = () => {
      take.seconds = (performance.now() - startedAt) / 1000;
      announce();
    };
    const timer = setInterval(() => {
      tick();
      // Asked again on each tick, because a camera that is still starting ignores it.
      const isOver = take.seconds >= MAX_SECONDS.video + VIDEO_OVERRUN_SECONDS;
      if (take.stopping || isOver) camera.stop();
    }, VIDEO_TICK_MS);
    take.halt = () => camera.stop();

    try {
      const maxBytes = Math.min(LIMITS.fileBytes, freeBytes) - SPARE_BYTES;
      const result = await camera.record({ maxSeconds: MAX_SECONDS.video, maxBytes });
      tick();
      return { ...result, durationSec: Math.min(take.seconds, MAX_SECONDS.video) };
    } finally {
      clearInterval(timer);
    }
  }

  async function listen(take) {
    const halted = new Promise((resolve) => (take.halt = resolve));
    let microphone = null;
    const note = () =>
      microphone?.uri &&
      entries.update(take.id, {
        source: {
          uri: microphone.uri,
          durationSec: take.seconds,
          waveform: toWaveform(take.levels),
        },
      });

    microphone = await devices.recorder.start({
      onInterrupted: () => halt(take),
      onProgress({ seconds, level }) {
        take.seconds = seconds;
        take.levels.push(Math.round(level * 100));
        announce();
        if (seconds >= MAX_SECONDS.voice) halt(take);
        else if (take.levels.length % LEVELS_PER_NOTE === 0) note();
      },
    });
    await note();
    await halted;
    return { ...(await microphone.stop()), waveform: toWaveform(take.levels) };
  }

  function halt(take) {
    take.stopping = true;
    take.halt?.();
    announce();
  }

  async function explainEnd({ kind, seconds }) {
    if (seconds >= MAX_SECONDS[kind] - 1) {
      return account.notice(`Recording stopped at the ${MAX_SECONDS[kind] / 60}-minute limit.`);
    }
    const isFull = (await devices.files.freeBytes()) < LEAST_FREE_BYTES;
    const cause = isFull ? 'This phone ran out of space.' : 'Recording was interrupted.';
    return account.notice(`${cause} What you recorded is kept.`, 'caution');
  }

  async function run(take, capture) {
    const { id, kind, origin } = take;
    await entries.ready();
    const freeBytes = await devices.files.freeBytes();
    if (freeBytes < LEAST_FREE_BYTES) {
      throw new AppError('disk_full', 'This phone has no room to record. Free some space first.');
    }
    entries.requireRoom();
    await entries.add({ id, kind, origin, state: 'open' });
    const letSleep = await devices.system.keepAwake('recording');
    const unsubscribe = devices.lifecycle.subscribe((active) => active || halt(take));

    let sources = [];
    try {
      if (!take.stopping) sources = [await capture(freeBytes)];
    } catch (cause) {
      sources = await salvage(devices, entries.get(id));
      const failed = 'Nothing was recorded. A call or another app may be using the microphone.';
      if (!sources.length) throw new AppError('recording_failed', failed, { cause });
    } finally {
      account.background(intake.fill(take, sources));
      unsubscribe();
      letSleep();
    }
    if (sources.length && !take.asked) account.background(explainEnd(take));
  }

  /** Resolves when the recording has ended and taken its place in the draft. */
  function begin(kind, origin, capture) {
    if (current) return current.ended;
    const take = { id: devices.crypto.uuid(), kind, origin, seconds: 0, levels: [] };
    current = take;
    take.ended = run(take, (freeBytes) => capture(take, freeBytes)).finally(() => {
      current = null;
      announce();
    });
    announce();
    return take.ended;
  }

  return {
    recordVoice: () => begin('voice', 'recorder', listen),

    recordVideo: (camera) =>
      begin('video', 'camera', (take, freeBytes) => film(take, camera, freeBytes)),

    /** A failure is reported to whoever began the recording, not here as well. */
    async stopRecording() {
      if (!current) return;
      const take = current;
      take.asked = !take.stopping || take.asked;
      halt(take);
      await Promise.allSettled([take.ended]);
    },

    progress: () =>
      current && {
        kind: current.kind,
        seconds: Math.min(current.seconds, MAX_SECONDS[current.kind]),
        levels: current.levels.slice(-LIVE_LEVELS),
      },
  };
}
