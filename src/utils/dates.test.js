import { setClock } from '../../test/clock';
import {
  countDaysBetween,
  formatDate,
  formatRelativeDate,
  formatShortMonth,
  formatTimeOrDate,
  getToday,
  listRecentMonths,
} from './dates';

test('returns the local day when UTC is already in the next year', () => {
  setClock('2026-12-31T20:00:00', 'America/Los_Angeles');

  expect([new Date().toISOString(), getToday()]).toEqual([
    '2027-01-01T04:00:00.000Z',
    '2026-12-31',
  ]);
});

test.each(['Pacific/Honolulu', 'Australia/Sydney'])(
  'formats a date without shifting it in %s',
  (timeZone) => {
    setClock('2027-01-09T12:00:00', timeZone);

    expect(formatDate('2024-07-13')).toBe('Jul 13, 2024');
  },
);

test('counts calendar days across a daylight saving change', () => {
  expect(countDaysBetween('2026-03-07', '2026-03-09')).toBe(2);
});

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-07', 'Jan 7, 2027'],
])('formats %s relative to today as %s', (date, expected) => {
  expect(formatRelativeDate(date)).toBe(expected);
});

test.each([
  ['2027-01-09T05:00:00.000Z', '12:00 AM'],
  ['2027-01-09T04:59:00.000Z', 'Yesterday'],
  ['2026-12-06T19:14:00.000Z', 'Dec 6, 2026'],
])('formats the timestamp %s on 2027-01-09 in New York as %s', (timestamp, expected) => {
  expect(formatTimeOrDate(timestamp, '2027-01-09')).toBe(expected);
});

test.each([
  ['2027-01-09', ['2026-11', '2026-12', '2027-01']],
  ['2027-03-31', ['2027-01', '2027-02', '2027-03']],
])('lists the three months that end on %s', (date, expected) => {
  expect(listRecentMonths(date, 3)).toEqual(expected);
});

test('formats a month without shifting it west of UTC', () => {
  setClock('2027-01-09T12:00:00', 'Pacific/Honolulu');

  expect(formatShortMonth('2027-01')).toBe('Jan');
});
