import { isPlainObject } from '@reduxjs/toolkit';

const identityOf = (row) => row?.id ?? row?.user?.id;

const isSame = (old, next) => {
  const keys = Object.keys(next);
  return (
    keys.length === Object.keys(old).length &&
    keys.every((key) => key in old && next[key] === old[key])
  );
};

/**
 * Returns `fresh`, built from the parts of `old` that equal it, so that they are not drawn again.
 * RTK Query's own version pairs rows by position, so one new first row would renew them all.
 */
export function keepUnchanged(old, fresh) {
  let next;
  if (Array.isArray(old) && Array.isArray(fresh)) {
    const rows = new Map(old.map((row, place) => [identityOf(row) ?? place, row]));
    next = fresh.map((row, place) => keepUnchanged(rows.get(identityOf(row) ?? place), row));
  } else if (isPlainObject(old) && isPlainObject(fresh)) {
    next = {};
    for (const key of Object.keys(fresh)) next[key] = keepUnchanged(old[key], fresh[key]);
  } else {
    return fresh;
  }
  return isSame(old, next) ? old : next;
}
