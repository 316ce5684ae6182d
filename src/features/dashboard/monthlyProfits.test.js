import { buildCard, buildSoldCard } from '../../../test/builders';
import { calculateSubtotals } from '../cards/cardTotals';
import { calculateMonthlyProfits } from './monthlyProfits';

test('sums profit by sale date for the last six calendar months', () => {
  const cards = [
    buildCard(),
    buildSoldCard({}, { saleDate: '2026-07-31' }),
    buildSoldCard({}, { saleDate: '2026-08-01' }),
    buildSoldCard({}, { saleDate: '2026-12-31' }),
    buildSoldCard({ purchasePrice: '100.00' }, { saleDate: '2026-12-07' }),
  ];

  expect(calculateMonthlyProfits([calculateSubtotals(cards)], '2027-01-09')).toEqual([
    { month: '2026-08', profit: '29.20', saleCount: 1 },
    { month: '2026-09', profit: '0.00', saleCount: 0 },
    { month: '2026-10', profit: '0.00', saleCount: 0 },
    { month: '2026-11', profit: '0.00', saleCount: 0 },
    { month: '2026-12', profit: '-31.60', saleCount: 2 },
    { month: '2027-01', profit: '0.00', saleCount: 0 },
  ]);
});
