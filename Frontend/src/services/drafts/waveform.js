import { peaks } from '../../utils/peaks.js';
import { MAX_WAVEFORM_BARS } from '../media/itemRules.js';

export const toWaveform = (levels) => peaks(levels, Math.min(MAX_WAVEFORM_BARS, levels.length));
