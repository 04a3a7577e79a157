import { grouped } from '@alcove/common/numbers.js';

/** For each thing done about a person: what is said first, if anything, and what after. */
export const QUESTIONS = {
  Mute: (name, { isFriend }) => ({
    body: `Their posts leave your feed, and you get no notifications from them. ${
      isFriend ? 'You stay friends and can still chat. ' : ''
    }They aren’t told.`,
    result: `You muted ${name}.`,
  }),

  Unmute: (name) => ({ result: `You unmuted ${name}.` }),

  Unfriend: (name) => ({
    body:
      'Everything you shared with each other is taken back, saved posts too. They leave your ' +
      'groups, and your chat becomes read-only. Becoming friends again doesn’t bring the posts back.',
    danger: true,
    result: `You and ${name} are no longer friends.`,
  }),

  Block: (name, { isFriend }) => ({
    body: `${
      isFriend
        ? 'You stop being friends, and your chat becomes read-only.'
        : 'Any request between you is cancelled.'
    } Neither of you sees the other’s posts, saved ones included, and they can’t find or reach you. They aren’t told.`,
    danger: true,
    result: `You blocked ${name}.`,
  }),

  Unblock: (name) => ({
    body:
      'They can find you and send a request again, and may see posts that you open to a ' +
      'friend’s friends. A past friendship and what you shared with them don’t come back.',
    result: `You unblocked ${name}.`,
  }),
};

export const closeLinksQuestion = (name, count) => ({
  title: 'Switch off your links?',
  body: `${
    count === 1 ? 'One of your posts is' : `${grouped(count)} of your posts are`
  } open to friends of friends, so ${name} might still see ${
    count === 1 ? 'it' : 'them'
  } through someone you both know. With links off, only the people you chose can.`,
  action: 'Switch links off',
  cancel: 'Leave them on',
});
