import { LIMITS } from '@alcove/common/limits.js';
import { AppError } from '../errors.js';

const MIB = 1024 * 1024;

/** A fault of the capture itself, which no retry can mend. */
export class Refusal extends AppError {}

export const unreadable = (kind, cause) =>
  new Refusal(
    'unreadable',
    `That ${kind} can’t be read. It may be damaged. The rest of your draft is kept.`,
    { cause },
  );

export const videoTooLong = (seconds) =>
  new Refusal(
    'video_too_long',
    `That video is ${Math.round(seconds)} seconds long. The limit is ${LIMITS.videoSeconds}.`,
  );

export const videoTooLarge = (bytes) =>
  new Refusal(
    'video_too_large',
    `That video is ${Math.ceil(bytes / MIB)} MB. The limit is ${LIMITS.fileBytes / MIB} MB.`,
  );

export const draftFull = () =>
  new Refusal(
    'draft_full',
    `A post holds ${LIMITS.itemsPerPost} items. Remove one to add another.`,
  );
