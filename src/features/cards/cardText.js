import { countDaysBetween } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/formatText';

/** Returns "2019 Topps", or whichever part the card has. */
export function formatYearAndBrand({ year, brand }) {
  return [year, brand].filter(Boolean).join(' ');
}

/** Returns "2019 Topps · Chrome Rookie", or whichever parts the card has. */
export function formatCardSet(card) {
  return joinParts([formatYearAndBrand(card), card.cardType]);
}

/** Formats the days from purchase to sale, or to `today` for an unsold card. */
export function formatDaysHeld({ purchaseDate, sale }, today) {
  return formatCount(Math.max(countDaysBetween(purchaseDate, sale?.saleDate ?? today), 0), 'day');
}

export function getSportName(card) {
  return card.sportOther || card.sport;
}
