import { cleanText, normalizeSearchText } from './text';

test('trims and collapses pasted whitespace', () => {
  expect(cleanText(' J.\u00A0 Rivera\u200B\n')).toBe('J. Rivera');
});

test('folds letters without a decomposed form for search', () => {
  expect(normalizeSearchText('Ł. Ødegård')).toBe('l odegard');
});
