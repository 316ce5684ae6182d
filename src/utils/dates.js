// A date is a local calendar day, "YYYY-MM-DD". A timestamp is an ISO 8601 instant in UTC.
// A month is "YYYY-MM".
// `new Date(date)` parses a date as UTC and shifts the day in other time zones; use parseDate.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import rangeRight from 'lodash/rangeRight';

/** Returns the Date for a date (at local midnight) or a timestamp. */
export function parseDate(dateOrTimestamp) {
  return parseISO(dateOrTimestamp);
}

/** Returns the local calendar day of a Date as "YYYY-MM-DD". */
export function formatIsoDate(dateObject) {
  return formatISO(dateObject, { representation: 'date' });
}

export function getToday() {
  return formatIsoDate(new Date());
}

export function getTimestamp() {
  return new Date().toISOString();
}

/** Formats a date or a timestamp as "Dec 6, 2026". */
export function formatDate(dateOrTimestamp) {
  return format(parseDate(dateOrTimestamp), 'MMM d, yyyy');
}

/** Formats the local time of `timestamp` as "2:14 PM". */
export function formatTime(timestamp) {
  return format(parseDate(timestamp), 'h:mm a');
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseDate(endDate), parseDate(startDate));
}

/** Formats a date or a timestamp as "Today", "Yesterday" or "Dec 6, 2026". */
export function formatRelativeDate(dateOrTimestamp, today = getToday()) {
  const elapsedDays = countDaysBetween(dateOrTimestamp, today);
  if (elapsedDays === 0) {
    return 'Today';
  }
  return elapsedDays === 1 ? 'Yesterday' : formatDate(dateOrTimestamp);
}

/** Formats `timestamp` as a time if it is on the date `today`, and as a relative date otherwise. */
export function formatTimeOrDate(timestamp, today) {
  return countDaysBetween(timestamp, today) === 0
    ? formatTime(timestamp)
    : formatRelativeDate(timestamp, today);
}

export function getMonthOfDate(date) {
  return date.slice(0, 'YYYY-MM'.length);
}

/** Returns the `monthCount` months that end with the month of `date`, oldest first. */
export function listRecentMonths(date, monthCount) {
  return rangeRight(monthCount).map((offset) =>
    getMonthOfDate(formatIsoDate(subMonths(parseDate(date), offset))),
  );
}

/** Formats "2026-12" as "December 2026". */
export function formatMonth(month) {
  return format(parseISO(month), 'MMMM yyyy');
}

/** Formats "2026-12" as "Dec". */
export function formatShortMonth(month) {
  return format(parseISO(month), 'MMM');
}

/** Returns the local calendar date of `timestamp`. */
export function getDateOfTimestamp(timestamp) {
  return formatIsoDate(parseDate(timestamp));
}
