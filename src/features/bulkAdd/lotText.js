import { formatCount } from '../../utils/formatText';
import { formatAmount, ZERO_AMOUNT } from '../../utils/money';
import { summarizeLot } from './lotAllocation';

/** Returns the warning for a lot price that its cards do not add up to, or null. */
export function getUnassignedWarning(lot, currencySymbol) {
  const { unassignedAmount } = summarizeLot(lot);
  if (unassignedAmount === ZERO_AMOUNT) {
    return null;
  }
  return `${formatAmount(unassignedAmount, currencySymbol)} of the lot price isn't assigned to any card, so it won't count in your totals.`;
}

/** Returns the sentences that say how many cards share the lot price, or null for an empty lot. */
export function getLotSizeSentence(lot, currencySymbol) {
  const cardCount = lot.members.length;
  if (cardCount === 0) {
    return null;
  }
  const typedCount = cardCount - summarizeLot(lot).shareCount;
  const verb = cardCount === 1 ? 'is in' : 'share';
  const typedText = typedCount > 0 ? `, ${typedCount} at a price you typed` : '';
  return `${formatCount(cardCount, 'card')} ${verb} this ${formatAmount(lot.price, currencySymbol)} lot${typedText}. Cards you add later won't be part of it.`;
}
