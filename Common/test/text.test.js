import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cursorAt, readCursor } from '../cursor.js';
import * as rules from '../text.js';

const TOKEN = '0123456789abcdef0123456789abcdef';

const ACCEPTED = [
  ['readEmail', ' Sam@Example.com ', 'sam@example.com'],
  ['readEmail', 'Sam Lee <sam@example.com>', 'sam@example.com'],
  ['readEmail', '\u202Amailto:sam+a@example.co.uk\u202C', 'sam+a@example.co.uk'],
  ['readUsername', ' @Sam_1 ', 'sam_1'],
  ['readUsername', '＠ｓａｍ', 'sam'],
  ['readCode', '123 456', '123456'],
  ['readCode', '١٢٣-٤٥٦', '123456'],
  ['readPhone', '+44 (0)7700 900-123', '+447700900123'],
  ['readPhone', '001 (415) 555.0100', '+14155550100'],
  ['readDisplayName', '  Maya\nLindqvist ', 'Maya Lindqvist'],
  ['readDisplayName', '🌿'.repeat(40), '🌿'.repeat(40)],
  ['readPostText', ' one\n\ntwo ', 'one\n\ntwo'],
  ['readInviteToken', `Join me (https://alcove.example/invite/${TOKEN}).`, TOKEN],
  ['readInviteToken', `alcove://invite/${TOKEN}`, TOKEN],
];

const REFUSED = [
  ['readEmail', 'a@example.com, b@example.com', /email address/],
  ['readEmail', 'a@example.com\r\nBcc: b@example.com', /email address/],
  ['readEmail', 'sam@example', /email address/],
  ['readUsername', 'sa', /That is 2/],
  ['readUsername', 'sam lee', /only a–z/],
  ['readCode', '12345', /six digits/],
  ['readPhone', '07700 900123', /country code/],
  ['readDisplayName', '🌿'.repeat(41), /41 characters. The limit is 40/],
  ['readDisplayName', ' \u200B ', /Enter a name/],
  ['readMessageText', 'a\0b', /cannot be saved/],
  ['readMessageText', 'a\uD83Db', /cannot be saved/],
  ['readPostText', 'x'.repeat(2001), /2,001 characters/],
  ['readInviteToken', `https://alcove.example/invite/${TOKEN}0`, /not an invite/],
];

test('input as people type it reads the same as clean input', () => {
  for (const [rule, typed, value] of ACCEPTED) assert.deepEqual(rules[rule](typed), { value });
});

test('bad input is refused with its cause', () => {
  for (const [rule, typed, cause] of REFUSED) assert.match(rules[rule](typed).error ?? '', cause);
});

test('a cursor reads back, and an impossible date does not', () => {
  const id = '00000000-0000-4000-8000-000000000001';
  const time = '2027-01-05T17:42:00.000Z';
  assert.deepEqual(readCursor(cursorAt(time, id)), { time, id });
  assert.equal(readCursor(cursorAt('2027-02-31T00:00:00.000Z', id)), null);
  assert.equal(readCursor('later'), null);
});
