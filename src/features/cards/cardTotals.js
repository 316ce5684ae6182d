import Decimal from 'decimal.js';
import sumBy from 'lodash/sumBy';
import { calculateRoi, convertToAmount, roundAmount, sumCents } from '../../utils/money';
import { Status } from './cardModel';

const filterByStatus = (cards, status) => cards.filter((card) => card.status === status);
const sumCostCents = (cards) => sumCents(cards.map((card) => card.purchasePrice));

/** Returns the counts and sums of `cards`, for combineSubtotals. */
export function calculateSubtotals(cards) {
  const listedCards = filterByStatus(cards, Status.Listed);
  const soldCards = filterByStatus(cards, Status.Sold);
  return {
    cardCount: cards.length,
    listedCount: listedCards.length,
    soldCount: soldCards.length,
    unlistedCostCents: sumCostCents(filterByStatus(cards, Status.Inventory)),
    listedCostCents: sumCostCents(listedCards),
    soldCostCents: sumCostCents(soldCards),
    revenueCents: sumCents(soldCards.map((card) => card.sale.salePrice)),
    profitCents: sumCents(soldCards.map((card) => card.sale.profit)),
  };
}

/**
 * Returns the Dashboard figures for the sum of `subtotalsList`. The inventory figures include Listed
 * cards. `roi` and `averageProfit` are null when their divisor is 0.
 */
export function combineSubtotals(subtotalsList) {
  const sumField = (name) => sumBy(subtotalsList, name);
  const soldCount = sumField('soldCount');
  const inventoryCents = sumField('unlistedCostCents') + sumField('listedCostCents');
  const profit = convertToAmount(sumField('profitCents'));

  return {
    cardCount: sumField('cardCount'),
    totalInvestment: convertToAmount(inventoryCents + sumField('soldCostCents')),
    inventoryCount: sumField('cardCount') - soldCount,
    inventoryValue: convertToAmount(inventoryCents),
    listedCount: sumField('listedCount'),
    listedValue: convertToAmount(sumField('listedCostCents')),
    soldCount,
    revenue: convertToAmount(sumField('revenueCents')),
    profit,
    roi: calculateRoi(profit, convertToAmount(sumField('soldCostCents'))),
    averageProfit: soldCount === 0 ? null : roundAmount(Decimal.div(profit, soldCount)),
  };
}

export function calculateTotals(cards) {
  return combineSubtotals([calculateSubtotals(cards)]);
}
