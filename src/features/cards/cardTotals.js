import Decimal from 'decimal.js';
import { calculateRoi, roundAmount, sumAmounts } from '../../utils/money';
import { Status } from './cardModel';

const filterByStatus = (cards, status) => cards.filter((card) => card.status === status);
const sumCosts = (cards) => sumAmounts(cards.map((card) => card.purchasePrice));

/**
 * Returns the Dashboard figures for `cards`. The inventory figures include Listed cards. `roi` and
 * `averageProfit` are null when their divisor is 0.
 */
export function calculateTotals(cards) {
  const listedCards = filterByStatus(cards, Status.Listed);
  const soldCards = filterByStatus(cards, Status.Sold);
  const unlistedValue = sumCosts(filterByStatus(cards, Status.Inventory));
  const listedValue = sumCosts(listedCards);
  const soldCost = sumCosts(soldCards);
  const profit = sumAmounts(soldCards.map((card) => card.sale.profit));

  return {
    cardCount: cards.length,
    totalInvestment: sumAmounts([unlistedValue, listedValue, soldCost]),
    inventoryCount: cards.length - soldCards.length,
    inventoryValue: sumAmounts([unlistedValue, listedValue]),
    listedCount: listedCards.length,
    listedValue,
    soldCount: soldCards.length,
    revenue: sumAmounts(soldCards.map((card) => card.sale.salePrice)),
    profit,
    roi: calculateRoi(profit, soldCost),
    averageProfit:
      soldCards.length === 0 ? null : roundAmount(Decimal.div(profit, soldCards.length)),
  };
}
