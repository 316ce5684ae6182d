import sumBy from 'lodash/sumBy';
import { getMonthOfDate, listRecentMonths } from '../../utils/dates';
import { convertToAmount, convertToCents } from '../../utils/money';

export const MONTH_COUNT = 6;

/** Returns `{ profitCents, saleCount }` for each month in which one of `cards` was sold. */
export function sumSalesByMonth(cards) {
  const sumsByMonth = new Map();
  cards.forEach(({ sale }) => {
    if (sale !== null) {
      const month = getMonthOfDate(sale.saleDate);
      const sums = sumsByMonth.get(month) ?? { profitCents: 0, saleCount: 0 };
      sums.profitCents += convertToCents(sale.profit);
      sums.saleCount += 1;
      sumsByMonth.set(month, sums);
    }
  });
  return sumsByMonth;
}

/**
 * Adds up results of sumSalesByMonth for the MONTH_COUNT months that end with the month of `today`,
 * oldest first.
 *
 * @returns {{ month: string, profit: string, saleCount: number }[]}
 */
export function calculateMonthlyProfits(sumsByMonthList, today) {
  return listRecentMonths(today, MONTH_COUNT).map((month) => {
    const monthSums = sumsByMonthList.map((sumsByMonth) => sumsByMonth.get(month)).filter(Boolean);
    return {
      month,
      profit: convertToAmount(sumBy(monthSums, 'profitCents')),
      saleCount: sumBy(monthSums, 'saleCount'),
    };
  });
}
