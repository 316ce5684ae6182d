import { colors, getProfitColor } from '../../theme/theme';
import { formatCount } from '../../utils/formatText';
import { formatAmount, formatProfit } from '../../utils/money';
import { EventType } from '../cards/cardModel';
import { EVENT_APPEARANCE } from './eventAppearance';
import { MAX_ENTRY_COUNT } from './recentActivity';

/** Formats `entryCount` as "3 events", or as "Last 50 events" at the limit. */
export function formatActivitySummary(entryCount) {
  const countText = formatCount(entryCount, 'event');
  return entryCount === MAX_ENTRY_COUNT ? `Last ${countText}` : countText;
}

function describeSoldEvent({ event, card }, currencySymbol) {
  // Only a reversal can follow a Sold event, so `card.sale` belongs to the last event alone.
  if (event !== card.events.at(-1)) {
    return { description: 'Sold, then undone', iconColor: colors.textSecondary };
  }
  return {
    description: `Sold on ${card.sale.platformNameAtSale}`,
    amountText: formatProfit(card.sale.profit, currencySymbol),
    amountColor: getProfitColor(card.sale.profit),
  };
}

/** Returns `{ description, amountText?, amountColor?, iconColor? }` for an ActivityEntry. */
export function describeEntry({ event, card }, currencySymbol) {
  const description = EVENT_APPEARANCE[event.type].label;
  switch (event.type) {
    case EventType.Added:
      return { description, amountText: formatAmount(card.purchasePrice, currencySymbol) };
    case EventType.Sold:
      return describeSoldEvent({ event, card }, currencySymbol);
    default:
      return { description };
  }
}
