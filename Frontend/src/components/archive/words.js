import { counted } from '@alcove/common/numbers.js';

export const postCount = (count) => counted(count, 'post');

/** What an export lacks, or an empty string. `signedOut` exports never ask the server. */
export function describeGaps({ leftOut, lostFiles, listed }, signedOut) {
  return [
    leftOut && `${counted(leftOut, 'shared post')} could not be fetched from the server.`,
    lostFiles && `${counted(lostFiles, 'file')} of your posts could not be found on this phone.`,
    !listed &&
      !signedOut &&
      'Alcove can’t be reached, so posts that you shared from another phone may be missing.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeImport({ added, alreadyHere }) {
  if (!added) {
    return alreadyHere
      ? 'Everything in this export is already on this phone.'
      : 'This export holds no posts.';
  }
  const skipped = alreadyHere ? ` Skipped ${postCount(alreadyHere)} already on this phone.` : '';
  return `Imported ${postCount(added)}.${skipped}`;
}
