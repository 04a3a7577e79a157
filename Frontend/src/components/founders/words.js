import { grouped } from '@alcove/common/numbers.js';
import { LIMITS } from '@alcove/common/limits.js';

export const ALL_PLACES = grouped(LIMITS.founders);

const FOUNDER_BODIES = {
  active: 'Thank you for backing Alcove. Your subscription is active.',
  grace:
    'The store could not take your last payment, and is trying again. Your number and badge stay either way.',
  expired: 'Your subscription has ended. Your number and badge are yours for good.',
};

/** The top of the offer: a title in two parts, and a line beneath. */
export function headline({ isFounder, founderNumber }, { open, subscription }) {
  if (isFounder) {
    return {
      lead: 'You are',
      stress: `Founder #${grouped(founderNumber)}`,
      body: FOUNDER_BODIES[subscription?.status ?? 'active'],
    };
  }
  if (!open) {
    return {
      lead: 'Founder window',
      stress: 'closed',
      body: `All ${ALL_PLACES} numbers have been given. Sharing stays free for everyone, and nobody sees ads.`,
    };
  }
  return {
    lead: 'Be one of',
    stress: `the first\u00A0${ALL_PLACES}`,
    body: 'Founders pay for Alcove, so that sharing stays free for everyone.',
  };
}
