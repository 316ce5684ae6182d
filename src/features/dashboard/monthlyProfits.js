import sumBy from 'lodash/sumBy';
import { listRecentMonths } from '../../utils/dates';
import { convertToAmount } from '../../utils/money';

export const MONTH_COUNT = 6;

/**
 * Adds up results of calculateSubtotals for the MONTH_COUNT months that end with the month of
 * `today`, oldest first.
 *
 * @returns {{ month: string, profit: string, saleCount: number }[]}
 */
export function calculateMonthlyProfits(subtotalsList, today) {
  return listRecentMonths(today, MONTH_COUNT).map((month) => {
    const monthSums = subtotalsList
      .map(({ sumsByMonth }) => sumsByMonth.get(month))
      .filter(Boolean);
    return {
      month,
      profit: convertToAmount(sumBy(monthSums, 'profitCents')),
      saleCount: sumBy(monthSums, 'saleCount'),
    };
  });
}
