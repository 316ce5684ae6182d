import { buildCard, buildListedCard, buildSoldCard } from '../../../test/builders';
import { calculateTotals } from './cardTotals';

test('calculates every figure of a mixed collection', () => {
  const cards = [
    buildCard({ purchasePrice: '12.50' }),
    buildListedCard({ purchasePrice: '0.10' }),
    buildSoldCard(),
    buildSoldCard({ purchasePrice: '47.65' }),
  ];

  expect(calculateTotals(cards)).toMatchObject({
    cardCount: 4,
    totalInvestment: '70.25',
    inventoryCount: 2,
    inventoryValue: '12.60',
    listedCount: 1,
    listedValue: '0.10',
    soldCount: 2,
    revenue: '100.00',
    profit: '20.75',
    roi: '36',
    averageProfit: '10.38',
  });
});

test('has no ROI when the sold cards cost nothing', () => {
  expect(calculateTotals([buildCard(), buildSoldCard({ purchasePrice: '0.00' })]).roi).toBeNull();
});
