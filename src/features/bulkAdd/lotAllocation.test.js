import fc from 'fast-check';
import sum from 'lodash/sum';
import { convertToAmount, convertToCents } from '../../utils/money';
import { allocateLot } from './lotAllocation';

function allocatePrices(price, typedPrices) {
  const members = typedPrices.map((typedPrice, index) => ({ cardId: String(index), typedPrice }));
  return allocateLot({ price, members }).map((allocation) => allocation.purchasePrice);
}

test.each([
  ['100.00', [null, null, null], ['33.34', '33.33', '33.33']],
  ['100.00', ['40.00', ...Array(6).fill(null)], ['40.00', ...Array(6).fill('10.00')]],
  ['0.02', [null, null, null], ['0.01', '0.01', '0.00']],
  ['100.00', ['80.00'], ['80.00']],
])('allocates %s over the typed prices %j', (price, typedPrices, expected) => {
  expect(allocatePrices(price, typedPrices)).toEqual(expected);
});

test('rejects typed prices that exceed the lot price', () => {
  expect(() => allocatePrices('100.00', ['80.00', '30.00'])).toThrow('exceeds lot.price 100.00');
});

const allocationArbitrary = fc
  .record({
    typedCents: fc.array(fc.nat(1e6)),
    remainderCents: fc.nat(9e7),
    shareCount: fc.integer({ min: 1, max: 300 }),
  })
  .map(({ typedCents, remainderCents, shareCount }) => {
    const lotCents = sum(typedCents) + remainderCents;
    const typedPrices = [...typedCents.map(convertToAmount), ...Array(shareCount).fill(null)];
    const priceCents = allocatePrices(convertToAmount(lotCents), typedPrices).map(convertToCents);
    return { lotCents, priceCents, shareCents: priceCents.slice(typedCents.length) };
  });

test('purchase prices always add up to the lot price', () => {
  fc.assert(
    fc.property(allocationArbitrary, ({ lotCents, priceCents }) => {
      expect(sum(priceCents)).toBe(lotCents);
    }),
    { seed: 1 },
  );
});

test('shares differ by at most one cent', () => {
  fc.assert(
    fc.property(allocationArbitrary, ({ shareCents }) => {
      expect(Math.max(...shareCents) - Math.min(...shareCents)).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});
