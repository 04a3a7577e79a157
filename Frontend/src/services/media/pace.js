/** 8 MiB. Two parts are in memory at once: one being sent, and the next being sealed. */
export const LARGEST_PART_PIECES = 32;
/** A part that is cut is sent again, so this is about the most time that a cut can waste. */
const PART_MS = 3000;
const GROWTH = 4;

/** Sizes an upload's parts to the link. It starts at one piece: 10.5 s at 200 kbit/s. */
export function createPace() {
  let pieces = 1;
  return {
    pieces: () => pieces,

    record(piecesSent, ms) {
      const fitting = Math.floor((piecesSent * PART_MS) / Math.max(ms, 1));
      // Less than a piece, such as a preview, is mostly waiting: it can prove a link fast, not slow.
      const least = piecesSent < 1 ? pieces : 1;
      pieces = Math.max(least, Math.min(fitting, pieces * GROWTH, LARGEST_PART_PIECES));
    },
  };
}
