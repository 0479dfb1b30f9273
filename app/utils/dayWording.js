import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';

/** "6 Jan 2027" for "2027-01-06". An address may hold any text, which is left for the server to refuse. */
export function dayInWords(day, pattern = 'd MMM yyyy') {
  const date = new Date(`${day}T12:00:00`);
  return isValid(date) ? format(date, pattern) : day;
}

export function daysInWords({ from, to }) {
  if (!from) return to && `Up to ${dayInWords(to)}`;
  if (!to) return `From ${dayInWords(from)}`;
  if (from === to) return dayInWords(from);
  const inOneYear = from.slice(0, 4) === to.slice(0, 4);
  return `${dayInWords(from, inOneYear ? 'd MMM' : undefined)} to ${dayInWords(to)}`;
}
