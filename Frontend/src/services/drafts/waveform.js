import { peaks } from '../../utils/peaks.js';

const STORED_BARS = 64;

export const toWaveform = (levels) => peaks(levels, Math.min(STORED_BARS, levels.length));
