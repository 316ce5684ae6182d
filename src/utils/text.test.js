import { cleanText, formatCount, getInitials, normalizeSearchText } from './text';

test('trims and collapses pasted whitespace', () => {
  expect(cleanText(' J.\u00A0 Rivera\u200B\n')).toBe('J. Rivera');
});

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

test('folds letters without a decomposed form for search', () => {
  expect(normalizeSearchText('Ł. Ødegård')).toBe('l odegard');
});
