import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

const day = (moment) => format(moment, isThisYear(moment) ? 'd MMM' : 'd MMM yyyy');

export const clockTime = (moment) => format(moment, 'HH:mm');

/** "6 Jan, 07:02". */
export const dayAndTime = (moment) => `${day(moment)}, ${clockTime(moment)}`;

/** "07:02" today, "yesterday, 07:02", or "4 Jan, 07:02". */
export function recentMoment(moment) {
  if (isToday(moment)) return clockTime(moment);
  return isYesterday(moment) ? `yesterday, ${clockTime(moment)}` : dayAndTime(moment);
}

/** "Wednesday 6 January". */
export const longDay = (moment) => format(moment, 'EEEE d MMMM');
