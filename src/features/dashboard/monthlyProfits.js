import { getMonthOfDate, listRecentMonths } from '../../utils/dates';
import { sumAmounts } from '../../utils/money';

export const MONTH_COUNT = 6;

/**
 * Sums the profit of `cards` by sale date, for the MONTH_COUNT months that end with the month of
 * `today`, oldest first.
 *
 * @returns {{ month: string, profit: string, saleCount: number }[]}
 */
export function calculateMonthlyProfits(cards, today) {
  const profitsByMonth = new Map(listRecentMonths(today, MONTH_COUNT).map((month) => [month, []]));
  for (const { sale } of cards) {
    if (sale !== null) {
      profitsByMonth.get(getMonthOfDate(sale.saleDate))?.push(sale.profit);
    }
  }
  return [...profitsByMonth].map(([month, profits]) => ({
    month,
    profit: sumAmounts(profits),
    saleCount: profits.length,
  }));
}
