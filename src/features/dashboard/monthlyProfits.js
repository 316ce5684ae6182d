import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import { getMonthOfDate, listRecentMonths } from '../../utils/dates';
import { convertToAmount, sumCents } from '../../utils/money';

export const MONTH_COUNT = 6;

/** Returns `{ profitCents, saleCount }` for each month in which one of `cards` was sold. */
export function sumSalesByMonth(cards) {
  const sales = cards.map((card) => card.sale).filter(Boolean);
  return mapValues(
    groupBy(sales, (sale) => getMonthOfDate(sale.saleDate)),
    (monthSales) => ({
      profitCents: sumCents(monthSales.map((sale) => sale.profit)),
      saleCount: monthSales.length,
    }),
  );
}

/**
 * Adds up results of sumSalesByMonth for the MONTH_COUNT months that end with the month of `today`,
 * oldest first.
 *
 * @returns {{ month: string, profit: string, saleCount: number }[]}
 */
export function calculateMonthlyProfits(sumsByMonthList, today) {
  return listRecentMonths(today, MONTH_COUNT).map((month) => {
    const monthSums = sumsByMonthList.map((sumsByMonth) => sumsByMonth[month]).filter(Boolean);
    return {
      month,
      profit: convertToAmount(sumBy(monthSums, 'profitCents')),
      saleCount: sumBy(monthSums, 'saleCount'),
    };
  });
}
