import { formatCount, formatInteger, joinParts } from '../../utils/formatText';
import { convertToAmount, convertToCents, formatAmount, formatProfit } from '../../utils/money';
import { Segment } from './cardSegments';

// The Dashboard's inventory figures include Listed cards, so this summary shows both.
function formatInventorySummary(
  { inventoryCount, inventoryValue, listedCount, listedValue },
  currencySymbol,
) {
  const unlistedValue = convertToAmount(
    convertToCents(inventoryValue) - convertToCents(listedValue),
  );
  const summary = joinParts([
    formatCount(inventoryCount - listedCount, 'card'),
    formatAmount(unlistedValue, currencySymbol),
  ]);
  if (listedCount === 0) {
    return summary;
  }
  const valueText = formatAmount(inventoryValue, currencySymbol);
  return `${summary}. With ${formatInteger(listedCount)} listed: ${formatInteger(inventoryCount)} · ${valueText}`;
}

/** Formats the count and value of `segment` from the calculateTotals result of all statuses. */
export function formatSegmentSummary(segment, totals, currencySymbol) {
  switch (segment) {
    case Segment.Inventory:
      return formatInventorySummary(totals, currencySymbol);
    case Segment.Listed:
      return joinParts([
        formatCount(totals.listedCount, 'card'),
        formatAmount(totals.listedValue, currencySymbol),
      ]);
    case Segment.Sold:
      return joinParts([
        formatCount(totals.soldCount, 'card'),
        `${formatAmount(totals.revenue, currencySymbol)} revenue`,
        `${formatProfit(totals.profit, currencySymbol)} profit`,
      ]);
    default:
      return joinParts([
        formatCount(totals.cardCount, 'card'),
        `${formatAmount(totals.totalInvestment, currencySymbol)} invested`,
      ]);
  }
}
