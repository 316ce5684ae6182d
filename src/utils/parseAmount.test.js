import { parseAmount, parsePercent } from './parseAmount';

test.each([
  ['12.5', '12.50'],
  ['12,50', '12.50'],
  [' $12.50 ', '12.50'],
  ['12.50 €', '12.50'],
  ['US $12.50', '12.50'],
  ['12,50 kr', '12.50'],
  ['MXN$12.50', '12.50'],
  ['Rs. 12.50', '12.50'],
  ['Kč 12.50', '12.50'],
  ['₫12.50', '12.50'],
  ['.5', '0.50'],
  ['5.', '5.00'],
  ['0', '0.00'],
  ['$1,659.84', '1659.84'],
  ['1.659,84', '1659.84'],
  ['1 659,84', '1659.84'],
  ['1\u202F659,84', '1659.84'],
  ["CHF 1'659.84", '1659.84'],
  ['0.125', '0.13'],
  ['1.0050', '1.01'],
  ['1000000', '1000000.00'],
  ['1,000,000', '1000000.00'],
])('parses "%s" as %s', (text, expected) => {
  expect(parseAmount(text)).toEqual({ value: expected });
});

test.each([
  ['1000000.01', 'tooLarge'],
  ['-5', 'negative'],
  ['−$5', 'negative'],
  ['(5.00)', 'negative'],
  ['abc', 'invalid'],
  ['1e3', 'invalid'],
  ['0x10', 'invalid'],
  ['1.2.3', 'invalid'],
  ['12 50', 'invalid'],
  ['5k', 'invalid'],
  ['1.5k€', 'invalid'],
  ['2M$', 'invalid'],
  ['50¢', 'invalid'],
  ['.', 'invalid'],
  ['', 'invalid'],
  ['1,234', 'ambiguous'],
  ['1.250', 'ambiguous'],
])('rejects "%s" as %s', (text, expectedCode) => {
  expect(parseAmount(text).errorCode).toBe(expectedCode);
});

test('names both readings of an ambiguous amount', () => {
  expect(parseAmount('1,234').error).toBe('Did you mean 1234 or 1.23? Type it that way.');
});

test.each([
  ['.', '1234.00'],
  [',', '1.23'],
])('reads "1,234" with the decimal separator "%s" as %s', (decimalSeparator, expected) => {
  expect(parseAmount('1,234', { decimalSeparator })).toEqual({ value: expected });
});

test.each([
  ['13,25', '13.25'],
  ['13.25%', '13.25'],
  [' 13.250 % ', '13.25'],
  ['2,125', '2.125'],
  ['2.1255', '2.126'],
  ['.5', '0.5'],
  ['0', '0'],
  ['50', '50'],
])('parses the percentage "%s" as %s', (text, expected) => {
  expect(parsePercent(text, 50)).toEqual({ value: expected });
});

test.each([
  ['50.01', 'tooLarge'],
  ['-5%', 'negative'],
  ['$13', 'invalid'],
  ['1%3', 'invalid'],
  ['1e1', 'invalid'],
  ['1,2,3', 'invalid'],
  ['%', 'invalid'],
])('rejects the percentage "%s" as %s', (text, expectedCode) => {
  expect(parsePercent(text, 50).errorCode).toBe(expectedCode);
});
