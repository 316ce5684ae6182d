import { joinParts } from '../../utils/formatText';
import { formatAmount, NO_VALUE, roundAmount } from '../../utils/money';
import { formatFeeRate, truncatePlatformName } from '../feeProfiles/feeText';
import { hasFeeRate } from './saleTerms';

/** Formats like formatAmount, with a dash for null. */
export function formatOptionalAmount(amount, currencySymbol) {
  return amount === null ? NO_VALUE : formatAmount(amount, currencySymbol);
}

/** Formats "4.00" as "−$4.00", zero without a sign, and null as a dash. */
export function formatDeduction(amount, currencySymbol) {
  return formatOptionalAmount(amount && roundAmount(`-${amount}`), currencySymbol);
}

/** Returns "eBay fee · 13.25% + $0.40", or the label for a typed fee or a zero rate. */
export function formatFeeLabel(terms, currencySymbol) {
  if (!hasFeeRate(terms)) {
    return 'Fee as entered';
  }
  const rate = { percent: terms.feePercentAtSale, fixed: terms.feeFixedAtSale };
  if (Number(rate.percent) === 0 && Number(rate.fixed) === 0) {
    return 'No platform fee';
  }
  return joinParts([
    `${truncatePlatformName(terms.platformNameAtSale)} fee`,
    formatFeeRate(rate, currencySymbol),
  ]);
}

/** Returns "Break-even on eBay: $14.88" for a result of previewSale. */
export function formatBreakEven({ platformNameAtSale, breakEvenPrice }, currencySymbol) {
  const priceText = formatOptionalAmount(breakEvenPrice, currencySymbol);
  return `Break-even on ${truncatePlatformName(platformNameAtSale)}: ${priceText}`;
}
