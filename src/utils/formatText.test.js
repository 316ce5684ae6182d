import { formatCount, getInitials } from './formatText';

test.each([
  [0, '0 cards'],
  [1, '1 card'],
  [1200, '1,200 cards'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'card')).toBe(expected);
});

test.each([
  ['A. Kovač', 'AK'],
  ['émile', 'É'],
  ['"Big" - Tanaka Jr.', 'BT'],
  ['🏀', ''],
])('takes the initials of %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
