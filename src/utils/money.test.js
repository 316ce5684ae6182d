import fc from 'fast-check';
import {
  calculateRoi,
  convertToAmount,
  convertToCents,
  formatAmount,
  formatPercent,
  formatProfit,
  roundAmount,
} from './money';

test.each([
  ['1.005', '1.01'],
  ['1.004', '1.00'],
  ['-1.005', '-1.01'],
  ['-0.001', '0.00'],
])('rounds %s half-up to %s', (value, expected) => {
  expect(roundAmount(value)).toBe(expected);
});

test('converts between cents and amounts without loss', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e13, max: 1e13 }), (cents) => {
      expect(convertToCents(convertToAmount(cents))).toBe(cents);
    }),
    { seed: 1 },
  );
});

test.each([
  ['1659.84', '$', '$1,659.84'],
  ['-1000000.00', '€', '−€1,000,000.00'],
  ['5.00', 'Rs.', 'Rs.\u00A05.00'],
  ['5.00', 'CHF', 'CHF\u00A05.00'],
])('formats %s with the symbol %s as %s', (amount, currencySymbol, expected) => {
  expect(formatAmount(amount, currencySymbol)).toBe(expected);
});

test.each([
  ['26.47', '+$26.47'],
  ['-8.45', '−$8.45'],
  ['0.00', '$0.00'],
  [null, '—'],
])('formats the profit %s as %s', (amount, expected) => {
  expect(formatProfit(amount, '$')).toBe(expected);
});

test.each([
  ['29.20', '10.00', '292%'],
  ['26.47', '12.50', '211.8%'],
  ['-1.00', '1.00', '−100%'],
  ['-0.01', '900.00', '0%'],
  ['10.00', '0.00', '—'],
])('formats the ROI of %s on a cost of %s as %s', (profit, cost, expected) => {
  expect(formatPercent(calculateRoi(profit, cost))).toBe(expected);
});
