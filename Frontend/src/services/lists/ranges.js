/** Sorts above every cursor. */
export const TOP = '~';
/** Sorts below every cursor. */
export const BOTTOM = '';

/**
 * Follows the fetched ranges down from a place, and returns the place under which the list has not
 * been fetched. A range holds the places below its `top`, down to and with its `bottom`.
 */
export function fetchedDownTo(ranges, from) {
  const holding = ranges.find(({ top, bottom }) => bottom < from && from <= top);
  return holding ? fetchedDownTo(ranges, holding.bottom) : from;
}
