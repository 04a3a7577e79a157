// One ADTS frame: 1,024 samples of mono AAC silence at 44.1 kHz.
const FRAME = Buffer.from('fff15040017ffc01182007', 'hex');
const FRAMES_PER_SECOND = 44100 / 1024;

/** What a phone's voice recorder writes in a quiet room. */
export const silentAac = (seconds) =>
  Buffer.alloc(Math.round(seconds * FRAMES_PER_SECOND) * FRAME.length, FRAME);
