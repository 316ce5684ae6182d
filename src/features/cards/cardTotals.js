import Decimal from 'decimal.js';
import { calculateRoi, convertToAmount, convertToCents, roundAmount } from '../../utils/money';
import { Status } from './cardModel';

function sumCards(cards) {
  const sums = {
    costCents: 0,
    listedCount: 0,
    listedCostCents: 0,
    soldCount: 0,
    soldCostCents: 0,
    revenueCents: 0,
    profitCents: 0,
  };
  for (const { purchasePrice, status, sale } of cards) {
    const costCents = convertToCents(purchasePrice);
    sums.costCents += costCents;
    if (status === Status.Sold) {
      sums.soldCount += 1;
      sums.soldCostCents += costCents;
      sums.revenueCents += convertToCents(sale.salePrice);
      sums.profitCents += convertToCents(sale.profit);
    } else if (status === Status.Listed) {
      sums.listedCount += 1;
      sums.listedCostCents += costCents;
    }
  }
  return sums;
}

/**
 * Returns the Dashboard figures for `cards`. The inventory figures include Listed cards. `roi` and
 * `averageProfit` are null when their divisor is 0.
 */
export function calculateTotals(cards) {
  const sums = sumCards(cards);
  const profit = convertToAmount(sums.profitCents);
  return {
    cardCount: cards.length,
    totalInvestment: convertToAmount(sums.costCents),
    inventoryCount: cards.length - sums.soldCount,
    inventoryValue: convertToAmount(sums.costCents - sums.soldCostCents),
    listedCount: sums.listedCount,
    listedValue: convertToAmount(sums.listedCostCents),
    soldCount: sums.soldCount,
    revenue: convertToAmount(sums.revenueCents),
    profit,
    roi: calculateRoi(profit, convertToAmount(sums.soldCostCents)),
    averageProfit: sums.soldCount === 0 ? null : roundAmount(Decimal.div(profit, sums.soldCount)),
  };
}
