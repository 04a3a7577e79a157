import { cursorAt } from '@alcove/common/cursor.js';

/** The place above the newest row of any list. */
export const TOP = { time: 'infinity', id: 'ffffffff-ffff-ffff-ffff-ffffffffffff' };

/** Cuts rows that have an `id` and a time, read with one row to spare, down to a page. */
export function cutPage(found, { limit }, timeField = 'at') {
  const rows = found.slice(0, limit);
  const last = rows.at(-1);
  return { rows, next: found.length > limit ? cursorAt(last[timeField], last.id) : null };
}
