import { formatAmount, ZERO_AMOUNT } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { summarizeLot } from './lotAllocation';

/** Returns the warning for a lot price that its cards do not add up to, or null. */
export function getUnassignedWarning(lot, currencySymbol) {
  const { unassignedAmount } = summarizeLot(lot);
  if (unassignedAmount === ZERO_AMOUNT) {
    return null;
  }
  return `${formatAmount(unassignedAmount, currencySymbol)} of the lot price isn't assigned to any card, so it won't count in your totals.`;
}

/** Returns the sentence that says how many cards share the lot price, or null if none do. */
export function getLotSizeSentence({ price, members }, currencySymbol) {
  if (members.length === 0) {
    return null;
  }
  const verb = members.length === 1 ? 'is in' : 'share';
  return `${formatCount(members.length, 'card')} ${verb} this ${formatAmount(price, currencySymbol)} lot. Cards you add later won't be part of it.`;
}
