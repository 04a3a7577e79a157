import { clock, longDate, shortAgo } from '../../src/utils/time.js';

const now = new Date(2027, 0, 20, 12, 0);
const minutesAgo = (minutes) => new Date(now.getTime() - minutes * 60_000).toISOString();

test.each([
  [-30, 'now'],
  [0.9, 'now'],
  [5, '5m'],
  [59, '59m'],
  [60, '1h'],
  [24 * 60 - 1, '23h'],
  [2 * 24 * 60, '2d'],
  [7 * 24 * 60, '13 Jan'],
  [30 * 24 * 60, '21 Dec 2026'],
])('%d minutes ago reads %s', (minutes, words) => {
  expect(shortAgo(minutesAgo(minutes), now)).toBe(words);
});

test('a long date names the year only when it is another', () => {
  expect(longDate(new Date(2027, 0, 5, 17, 42), now)).toBe('Tuesday 5 January, 17:42');
  expect(longDate(new Date(2026, 0, 5, 7, 2), now)).toBe('Monday 5 January 2026, 07:02');
});

test('a length reads as minutes and seconds, and an unknown one as zero', () => {
  expect([42, 59.9, 130, 600].map(clock)).toEqual(['0:42', '0:59', '2:10', '10:00']);
  expect([NaN, Infinity, undefined, -1].map(clock)).toEqual(Array(4).fill('0:00'));
});
