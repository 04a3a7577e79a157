const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** "0 KB", "340 KB", "2.5 MB", "1 GB". */
export function byteSize(bytes) {
  let amount = Math.ceil(bytes / 1024);
  let unit = 0;
  for (; amount >= 999.5 && unit < UNITS.length - 1; unit += 1) amount /= 1024;
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))}\u00A0${UNITS[unit]}`;
}
