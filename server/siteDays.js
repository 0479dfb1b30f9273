import { TZDate } from '@date-fns/tz/date';

const midnight = (year, month, day, timeZone) =>
  new Date(new TZDate(year, month, day, timeZone).getTime()).toISOString();

/** The instants at which a site date (2027-01-06) starts and the next one does. */
export function siteDay(date, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  return {
    start: midnight(year, month - 1, day, timeZone),
    end: midnight(year, month - 1, day + 1, timeZone),
  };
}

export function startOfSiteDay(instant, timeZone) {
  const local = new TZDate(instant, timeZone);
  return midnight(local.getFullYear(), local.getMonth(), local.getDate(), timeZone);
}
