// A date is a local calendar day, "YYYY-MM-DD". A timestamp is an ISO 8601 instant in UTC.
// `new Date(date)` parses a date as UTC and shifts the day in other time zones; use parseDate.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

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
