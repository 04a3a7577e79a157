const SILENCE_DB = -55;

export const METER_INTERVAL_MS = 100;

/** Turns decibels below full scale into a level from 0 to 1. */
export const levelOf = (decibels = SILENCE_DB) =>
  Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
