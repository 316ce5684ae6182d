import fc from 'fast-check';
import { convertToAmount } from '../../utils/money';
import { calculateBreakEven, calculateSale } from './saleMath';

test.each`
  cost       | salePrice  | percent    | fixed     | shippingCost | feeAmount | profit     | roi
  ${'10.00'} | ${'50.00'} | ${'13'}    | ${'0.30'} | ${'4.00'}    | ${'6.80'} | ${'29.20'} | ${'292'}
  ${'12.50'} | ${'50.00'} | ${'13.25'} | ${'0.40'} | ${'4.00'}    | ${'7.03'} | ${'26.47'} | ${'211.8'}
  ${'1.00'}  | ${'2.00'}  | ${'13.25'} | ${'0.30'} | ${'0.00'}    | ${'0.57'} | ${'0.43'}  | ${'43'}
  ${'1.00'}  | ${'0.25'}  | ${'13.25'} | ${'0.40'} | ${'0.00'}    | ${'0.25'} | ${'-1.00'} | ${'-100'}
  ${'0.00'}  | ${'10.00'} | ${'0'}     | ${'0.00'} | ${'0.00'}    | ${'0.00'} | ${'10.00'} | ${null}
`(
  'a sale of $salePrice at $percent% + $fixed leaves $profit',
  ({ cost, salePrice, percent, fixed, shippingCost, ...expected }) => {
    const terms = { salePrice, shippingCost, feePercentAtSale: percent, feeFixedAtSale: fixed };

    expect(calculateSale(terms, cost)).toEqual(expected);
  },
);

const TYPED_FEE_TERMS = {
  salePrice: '55.00',
  shippingCost: '5.00',
  feePercentAtSale: null,
  feeFixedAtSale: null,
};

test('uses a typed fee when there is no rate', () => {
  const figures = calculateSale({ ...TYPED_FEE_TERMS, feeAmount: '8.20' }, '10.00');

  expect(figures).toEqual({ feeAmount: '8.20', profit: '31.80', roi: '318' });
});

test('caps a typed fee at the sale price', () => {
  const figures = calculateSale({ ...TYPED_FEE_TERMS, feeAmount: '80.00' }, '10.00');

  expect(figures.feeAmount).toBe('55.00');
});

test.each`
  percent    | fixed     | shippingCost | expected
  ${'13.25'} | ${'0.40'} | ${'0.00'}    | ${'14.88'}
  ${'13.25'} | ${'0.40'} | ${'4.00'}    | ${'19.49'}
  ${'50'}    | ${'0.00'} | ${'0.00'}    | ${'25.00'}
  ${'0'}     | ${'0.00'} | ${'0.00'}    | ${'12.50'}
`(
  'a cost of 12.50 at $percent% + $fixed with shipping $shippingCost breaks even at $expected',
  ({ percent, fixed, shippingCost, expected }) => {
    const terms = { shippingCost, feePercentAtSale: percent, feeFixedAtSale: fixed };

    expect(calculateBreakEven(terms, '12.50')).toBe(expected);
  },
);

test('counts a typed fee as a fixed amount in the break-even price', () => {
  expect(calculateBreakEven({ ...TYPED_FEE_TERMS, feeAmount: '8.20' }, '10.00')).toBe('23.20');
});

test('a sale at the break-even price leaves 0.00 or 0.01', () => {
  const createDecimalArbitrary = (max) => fc.nat(max * 100).map(convertToAmount);
  const termsArbitrary = fc.record({
    shippingCost: createDecimalArbitrary(1000),
    feePercentAtSale: createDecimalArbitrary(50),
    feeFixedAtSale: createDecimalArbitrary(100),
  });

  fc.assert(
    fc.property(termsArbitrary, createDecimalArbitrary(1000000), (terms, cost) => {
      const salePrice = calculateBreakEven(terms, cost);

      expect(calculateSale({ ...terms, salePrice }, cost).profit).toMatch(/^0\.0[01]$/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
