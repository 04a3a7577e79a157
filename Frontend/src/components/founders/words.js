import { LIMITS } from '@alcove/common/limits.js';

/** 1204 → "1,204". `toLocaleString` would leave the engine for each row of the Wall on Android. */
export const grouped = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

export const ALL_PLACES = grouped(LIMITS.founders);

/** The serif's own 0 looks like its o. */
export const TALL_DIGITS = { fontVariant: ['lining-nums'] };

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
    stress: `the\u00A0first\u00A0${ALL_PLACES}`,
    body: 'Founders pay for Alcove, so that sharing stays free for everyone.',
  };
}
