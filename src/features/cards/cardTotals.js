import Decimal from 'decimal.js';
import sumBy from 'lodash/sumBy';
import { getMonthOfDate } from '../../utils/dates';
import { calculateRoi, convertToAmount, convertToCents, roundAmount } from '../../utils/money';
import { Status } from './cardModel';

const { Listed } = Status;

function addMonthlySale(sumsByMonth, month, profitCents) {
  const monthSums = sumsByMonth.get(month) ?? { profitCents: 0, saleCount: 0 };
  monthSums.profitCents += profitCents;
  monthSums.saleCount += 1;
  sumsByMonth.set(month, monthSums);
}

/** Returns the counts and sums of `cards`, for combineSubtotals and the Dashboard's chart. */
export function calculateSubtotals(cards) {
  const sums = {
    cardCount: cards.length,
    listedCount: 0,
    soldCount: 0,
    unlistedCostCents: 0,
    listedCostCents: 0,
    soldCostCents: 0,
    revenueCents: 0,
    profitCents: 0,
    sumsByMonth: new Map(),
  };
  // Metro's inline requires would resolve an imported name again for every card.
  const getCents = convertToCents;
  const getMonth = getMonthOfDate;
  cards.forEach(({ purchasePrice, status, sale }) => {
    if (sale !== null) {
      const profitCents = getCents(sale.profit);
      sums.soldCount += 1;
      sums.soldCostCents += getCents(purchasePrice);
      sums.revenueCents += getCents(sale.salePrice);
      sums.profitCents += profitCents;
      addMonthlySale(sums.sumsByMonth, getMonth(sale.saleDate), profitCents);
    } else if (status === Listed) {
      sums.listedCount += 1;
      sums.listedCostCents += getCents(purchasePrice);
    } else {
      sums.unlistedCostCents += getCents(purchasePrice);
    }
  });
  return sums;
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
