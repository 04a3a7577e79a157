import { clock } from '../../utils/time.js';

const KIND_NAMES = { text: 'Text', photo: 'Photo', video: 'Video', voice: 'Voice clip' };
const TALLEST = 4 / 5;
const WIDEST = 16 / 9;

const isPicture = (item) => item.kind === 'photo' || item.kind === 'video';

/** What a screen reader says for an item. */
export function describeItem(item) {
  const detail = item.kind === 'text' ? item.text : item.durationSec && clock(item.durationSec);
  return detail ? `${KIND_NAMES[item.kind]}: ${detail}` : KIND_NAMES[item.kind];
}

/** The shape of the frame that a post's items share: its first picture's, within reason. */
export function frameRatio(items, withoutPicture) {
  const picture = items.find((item) => isPicture(item) && item.width && item.height);
  if (!picture) return withoutPicture;
  return Math.min(WIDEST, Math.max(TALLEST, picture.width / picture.height));
}

export const describePost = (post) =>
  post.mine ? 'Your post' : `Post by ${post.owner.displayName}`;

/** A post that is on its way off the server can be shared again only once it has left. */
export const canShare = (post) => post.mine && !['withdrawing', 'deleting'].includes(post.state);

export const shareLabel = (post) => (post.state === 'private' ? 'Share' : 'Add people');

/** Voice clips sit under the other items, so that they can be heard while those are looked at. */
export const splitItems = (items) => ({
  visuals: items.filter((item) => item.kind !== 'voice'),
  clips: items.filter((item) => item.kind === 'voice'),
});
