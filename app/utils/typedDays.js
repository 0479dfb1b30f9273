import { format } from 'date-fns/format';

const MONTHS = Array.from({ length: 12 }, (_, month) => format(new Date(2000, month), 'MMMM').toLowerCase());
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const UNREADABLE = { problem: 'Write a date such as 6 Jan 2027' };

const isoDay = (date) => format(date, 'yyyy-MM-dd');

const span = (first, last = first) => ({ from: isoDay(first), to: isoDay(last) });
const daysAgo = (now, days) => new Date(now.getFullYear(), now.getMonth(), now.getDate() - days);
const monthSpan = (year, month) => span(new Date(year, month - 1, 1), new Date(year, month, 0));

/** The spans that need no typing, each `{label, from, to}`. */
export const quickSpans = (now) => [
  { label: 'Today', ...span(now) },
  { label: 'Yesterday', ...span(daysAgo(now, 1)) },
  { label: 'Last 7 days', ...span(daysAgo(now, 6), now) },
  { label: 'This month', ...monthSpan(now.getFullYear(), now.getMonth() + 1) },
  { label: 'Last month', ...monthSpan(now.getFullYear(), now.getMonth()) },
];

/** Each way that the text could be meant, as `[year, month, day]`. The year or the day may be absent. */
function readingsOf(text) {
  const compact = /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (compact) return [compact.slice(1)];

  const numbers = text.match(/\d+/g) ?? [];
  const [word, ...otherWords] = text.replace(/\d(st|nd|rd|th)\b|\bof\b/g, ' ').match(/\p{L}+/gu) ?? [];
  const [first, second, third] = numbers;
  const yearLeads = first?.length === 4;

  if (word) {
    const month = MONTHS.findIndex((name) => word.length >= 3 && name.startsWith(word)) + 1;
    if (otherWords.length > 0 || third) return [];
    return [yearLeads ? [first, month, second] : [second, month, first]];
  }
  if (!second || numbers.length > 3) return [];
  if (yearLeads) return [numbers];
  if (second.length === 4 && !third) return [[second, first]];
  // Wherever dates are written with dots, the day comes first. With anything else it may not.
  return [[third, second, first], ...(text.includes('.') ? [] : [[third, first, second]])];
}

function yearOf(typed, month, now) {
  // Records lie in the past, so a month that has not begun means last year's.
  if (!typed) return now.getFullYear() - Number(month > now.getMonth() + 1);
  return Number(typed.length === 2 ? `20${typed}` : typed);
}

function spanOf([typedYear, typedMonth, day], now) {
  const month = Number(typedMonth);
  const year = yearOf(typedYear, month, now);
  if (month < 1 || month > 12 || year < 1900 || year > 2999) return null;
  if (!day) return monthSpan(year, month);
  const date = new Date(year, month - 1, Number(day));
  return date.getDate() === Number(day)
    ? { ...span(date), words: format(date, typedYear ? 'd MMM yyyy' : 'd MMM') }
    : null;
}

/** Reads a day, or a whole month, as people type it. Gives `{from, to}`, `{problem}`, or `{}` for blank text. */
export function readTypedDays(typed, now) {
  const text = typed.trim().toLowerCase().replace(/\s+/g, ' ');
  if (text === '') return {};

  const quick = quickSpans(now).find(({ label }) => label.toLowerCase() === text);
  const readings = quick ? [quick] : readingsOf(text.replace(WEEKDAY, '')).map((parts) => spanOf(parts, now));
  const [one, other = one] = readings.filter(Boolean);
  if (!one) return UNREADABLE;
  return one.from === other.from
    ? { from: one.from, to: one.to }
    : { problem: `Write ${one.words} or ${other.words}` };
}
