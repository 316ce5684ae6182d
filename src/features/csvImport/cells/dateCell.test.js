import { setClock } from '../../../../test/clock';
import { parseDateCell } from './dateCell';

test.each([
  '2026-09-14',
  '2026/9/14',
  '20260914',
  '9/14/2026',
  '09-14-26',
  '14.09.2026',
  '14-Sep-26',
  '14 September 2026',
  'Sept. 14th, 2026',
  'Monday, September 14, 2026',
  '9/14/2026 11:30 PM',
  '2026-09-14T00:00:00Z',
  '46279',
])('reads "%s" as 2026-09-14', (text) => {
  expect(parseDateCell(text, 'monthFirst')).toEqual({ value: '2026-09-14' });
});

test.each(['2026', 'Sep-26', '9/14', '2/30/2026', '13/13/2026', '9/14/0026', '9/14/202', 'soon'])(
  'rejects "%s"',
  (text) => {
    expect(parseDateCell(text, 'monthFirst')).toEqual({ error: 'is not a date' });
  },
);

test('rejects tomorrow', () => {
  expect(parseDateCell('2027-01-10')).toEqual({ error: 'is in the future' });
});

test('takes the earlier reading until the date order is known', () => {
  expect(parseDateCell('05/01/2027')).toEqual({ value: '2027-01-05' });
});

test.each(['Pacific/Honolulu', 'Australia/Sydney'])(
  'keeps the day of a serial date in %s',
  (timeZone) => {
    setClock('2027-01-09T12:00:00', timeZone);

    expect(parseDateCell('45486')).toEqual({ value: '2024-07-13' });
  },
);
