import moment from 'moment';

// A calendar date is `YYYY-MM-DD` in the golfer's time zone. It is never shifted to another zone.
const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** UTC mode gives every day 24 hours. The result is only formatted or compared, never used as an instant. */
const parseDate = (date: string): moment.Moment => moment.utc(date, CALENDAR_DATE_FORMAT);

export const getCalendarDate = (instant: Date): string => moment(instant).format(CALENDAR_DATE_FORMAT);

/** Returns noon, which exists on every day; midnight is skipped by some daylight-saving changes. */
export const getLocalNoon = (date: string): Date => moment(date, CALENDAR_DATE_FORMAT).hour(12).toDate();

export const formatMonth = (date: string): string => parseDate(date).format('MMMM YYYY');

export const formatShortMonth = (date: string): string => parseDate(date).format('MMM YYYY');

export const formatDay = (date: string): string => parseDate(date).format('MMM D');

export const formatWeekdayAndDay = (date: string): string => parseDate(date).format('ddd, MMM D');

export const getDayDifference = (first: string, last: string): number =>
  parseDate(last).diff(parseDate(first), 'days');

/** Formats as "Jul 21", with the year when `date` is not in the year of `today`. */
export function formatDate(date: string, today: string): string {
  const day = parseDate(date);
  return day.format(day.isSame(parseDate(today), 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** Formats as "Today, Jan 10", "Yesterday, Jan 9" or "Fri, Jan 8". */
export function formatRelativeDate(date: string, today: string): string {
  const prefix = ['Today', 'Yesterday'][getDayDifference(date, today)] ?? parseDate(date).format('ddd');
  return `${prefix}, ${formatDate(date, today)}`;
}
