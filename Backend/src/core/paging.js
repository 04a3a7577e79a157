import { cursorAt } from '@alcove/common/cursor.js';

/** The place above the newest row of any list. */
export const TOP = { time: 'infinity', id: 'ffffffff-ffff-ffff-ffff-ffffffffffff' };

/** A query's `time, id, limit` values. The extra row shows whether another page follows. */
export const pageValues = ({ cursor, limit }) => [cursor.time, cursor.id, limit + 1];

/** Cuts rows that have an `id` and a time, read with `pageValues`, down to one page. */
export function cutPage(found, { limit }, timeField = 'at') {
  const rows = found.slice(0, limit);
  const last = rows.at(-1);
  return { rows, next: found.length > limit ? cursorAt(last[timeField], last.id) : null };
}
