/**
 * The rules for everything a person types, shared by the forms and the server.
 * Each `read…` function returns `{value}` with the clean form, or `{error}` with a sentence to show.
 */
import { LIMITS } from './limits.js';
import { grouped } from './numbers.js';

/** Direction marks and zero-width spaces ride along when an address is copied from another app. */
const INVISIBLE = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** PostgreSQL cannot hold a NUL, and half a surrogate pair has no UTF-8 form. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Folds full-width letters, and the digits of Arabic and Persian keypads, into ASCII. */
const plain = (typed) =>
  typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();

export const textLength = (text) => Array.from(text.trim()).length;

function readProse(typed, { max, whenEmpty }) {
  const value = typed.trim();
  const length = textLength(value);
  if (whenEmpty && !value.replace(INVISIBLE, '').trim()) return { error: whenEmpty };
  if (length > max) {
    return { error: `That is ${grouped(length)} characters. The limit is ${grouped(max)}.` };
  }
  if (UNSTORABLE.test(value)) return { error: 'That holds a character that cannot be saved.' };
  return { value };
}

const oneLine = (typed) => typed.replace(/\s*[\r\n\t\u2028\u2029]\s*/g, ' ');

export const readDisplayName = (typed) =>
  readProse(oneLine(typed), { max: LIMITS.displayName, whenEmpty: 'Enter a name.' });

export const readGroupName = (typed) =>
  readProse(oneLine(typed), { max: LIMITS.groupName, whenEmpty: 'Give the group a name.' });

export const readPostText = (typed) =>
  readProse(typed, { max: LIMITS.postText, whenEmpty: 'Write something first.' });

export const readMessageText = (typed) =>
  readProse(typed, { max: LIMITS.messageText, whenEmpty: 'Write a message first.' });

export const readReportNote = (typed) => readProse(typed, { max: LIMITS.reportNote });

export function readUsername(typed) {
  const value = plain(typed).replace(/^@\s*/, '').toLowerCase();
  if (!value) return { error: 'Enter a username.' };
  if (/[^a-z0-9_]/.test(value)) {
    return { error: 'A username can hold only a–z, 0–9 and underscore.' };
  }
  if (value.length < LIMITS.usernameMin || value.length > LIMITS.usernameMax) {
    const range = `${LIMITS.usernameMin} to ${LIMITS.usernameMax}`;
    return { error: `A username has ${range} characters. That is ${value.length}.` };
  }
  return { value };
}

const EMAIL_WORD = '[^\\s@.,;:<>()[\\]\\\\"\\x00-\\x1F\\x7F]+';
const EMAIL = new RegExp(`^${EMAIL_WORD}(\\.${EMAIL_WORD})*@${EMAIL_WORD}(\\.${EMAIL_WORD})+$`);

/** Also takes the forms that mail apps copy: `Sam <sam@example.com>` and `mailto:…`. */
export function readEmail(typed) {
  const value = plain(typed)
    .replace(/^[^<>]*<([^<>]*)>$/, '$1')
    .toLowerCase()
    .replace(/^mailto:/, '');
  if (value.length > 254 || !EMAIL.test(value) || UNSTORABLE.test(value)) {
    return { error: 'Enter an email address, such as you@example.com.' };
  }
  return { value };
}

/** Gives E.164. The country code is required, because guessing one could text a stranger. */
export function readPhone(typed) {
  const value = plain(typed)
    .replace('(0)', '')
    .replace(/[\s()./\u2010-\u2015-]/g, '')
    .replace(/^00/, '+');
  if (!/^\+[1-9]\d{6,14}$/.test(value)) {
    return { error: 'Enter the number with its country code, such as +44 7700 900123.' };
  }
  return { value };
}

export function readCode(typed) {
  const value = plain(typed).replace(/[\s.\u2010-\u2015-]/g, '');
  return /^\d{6}$/.test(value) ? { value } : { error: 'The code has six digits.' };
}

/** Finds the token of an invite link, also inside a pasted sentence. */
export function readInviteToken(typed) {
  const found = /\/invite\/([0-9a-f]{32})(?![0-9a-z])/i.exec(plain(typed));
  return found ? { value: found[1].toLowerCase() } : { error: 'That is not an invite link.' };
}
