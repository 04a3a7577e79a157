import { readCursor } from '@alcove/common/cursor.js';
import { LIMITS } from '@alcove/common/limits.js';
import { readEmail, readInviteToken, readPhone } from '@alcove/common/text.js';
import { z } from 'zod';
import { TOP } from '../core/paging.js';

/** Lower case, as PostgreSQL gives ids back, so that they compare as strings. */
export const uuid = z.guid().toLowerCase();

/** An object of ids, for a route's parameters or a body such as `{userId}`. */
export const ids = (...names) => z.object(Object.fromEntries(names.map((name) => [name, uuid])));

/** Text as a person typed it, cleaned or refused by a `read…` rule that the app's forms share. */
export const typed = (read, maxUnits = 2000) =>
  z
    .string()
    .max(maxUnits)
    .transform((text, context) => {
      const { value, error } = read(text);
      if (error) context.addIssue(error);
      return value;
    });

/** An object with an `email` or a `phone`, and the given fields. */
export const withAddress = (fields = {}) =>
  z
    .object({ email: typed(readEmail).optional(), phone: typed(readPhone).optional(), ...fields })
    .refine(({ email, phone }) => !email !== !phone, 'Give an email address or a phone number.');

/** The bare token, the link, or a sentence with the link in it. */
export const inviteToken = typed((text) => readInviteToken(`/invite/${text.trim()}`));

const cursor = typed((text) => {
  const value = readCursor(text);
  return value ? { value } : { error: 'That cursor is not one that this list gave out.' };
});

export const pageLimit = z.coerce
  .number()
  .int()
  .min(1)
  .max(LIMITS.pageMax)
  .default(LIMITS.pageDefault);

/** The query of a list that runs newest first. See core/paging.js. */
export const pageQuery = z.object({
  cursor: cursor.optional().transform((place) => place ?? TOP),
  limit: pageLimit,
});
