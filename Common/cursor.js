/**
 * A place in a list that runs newest first: a time, and an id to break ties.
 * The form is public so that the app can ask again for the range under any post it holds.
 */

const FORM =
  /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z)_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** Cursors sort as plain strings in the same order as their (time, id) pairs. */
export const cursorAt = (isoTime, id) => `${isoTime}_${id}`;

/** Returns `{time, id}`, or null for anything that `cursorAt` could not have made. */
export function readCursor(cursor) {
  const [, time, id] = FORM.exec(cursor) ?? [];
  return time && new Date(time).toJSON() === time && time >= '0001' ? { time, id } : null;
}
