import { cursorAt } from '@alcove/common/cursor.js';

/** The place above the newest row of any list. */
export const TOP = { time: 'infinity', id: 'ffffffff-ffff-ffff-ffff-ffffffffffff' };

/** A query's `time, id, limit` values. The extra row shows whether another page follows. */
export const pageValues = ({ cursor, limit }) => [cursor.time, cursor.id, limit + 1];

/** Cuts rows that have `at` and `id`, read with `pageValues`, down to one page. */
export function cutPage(found, { limit }) {
  const rows = found.slice(0, limit);
  const last = rows.at(-1);
  return { rows, next: found.length > limit ? cursorAt(last.at, last.id) : null };
}
