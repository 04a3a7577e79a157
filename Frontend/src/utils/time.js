import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const HOUR = 60;
const DAY = 24 * HOUR;

/** "now", "5m", "3h", "2d", and the date after a week. A time ahead of a slow clock is "now". */
export function shortAgo(time, now = new Date()) {
  const minutes = differenceInMinutes(now, time);
  if (minutes < 1) return 'now';
  if (minutes < HOUR) return `${minutes}m`;
  if (minutes < DAY) return `${Math.floor(minutes / HOUR)}h`;
  if (minutes < 7 * DAY) return `${Math.floor(minutes / DAY)}d`;
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Tuesday 5 January, 17:42", with the year if it is not this one. */
export const longDate = (time, now = new Date()) =>
  format(time, isSameYear(time, now) ? 'EEEE d MMMM, HH:mm' : 'EEEE d MMMM yyyy, HH:mm');

/** "0:42". A player reports NaN or Infinity until it knows a length; that reads "0:00". */
export function clock(seconds) {
  const whole = Number.isFinite(seconds) ? Math.max(0, Math.floor(seconds)) : 0;
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
