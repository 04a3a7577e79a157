import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfDay } from 'date-fns/startOfDay';

export const UNSENT_LABELS = { sending: 'Sending…', refused: 'Not sent' };

export const statusOf = ({ state, at }) => UNSENT_LABELS[state] ?? format(at, 'HH:mm');

export const dayLabel = (time, now) =>
  ['Today', 'Yesterday'][differenceInCalendarDays(now, time)] ??
  format(time, isSameYear(time, now) ? 'EEEE d MMMM' : 'd MMMM yyyy');

/** The ids of the messages that begin a day. An unsent one with an older time begins none. */
export function dayOpeners(messages) {
  const ids = new Set();
  let latest = -Infinity;
  for (const { id, at } of messages) {
    const day = startOfDay(at).getTime();
    if (day > latest) ids.add(id);
    latest = Math.max(latest, day);
  }
  return ids;
}
