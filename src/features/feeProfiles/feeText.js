import truncate from 'lodash/truncate';
import { formatAmount, formatPercent } from '../../utils/money';

/** Formats a fee rate as "13.25% + $0.40", or as "12%" when `fixed` is 0. */
export function formatFeeRate({ percent, fixed }, currencySymbol) {
  const fixedText = Number(fixed) === 0 ? '' : ` + ${formatAmount(fixed, currencySymbol)}`;
  return formatPercent(percent) + fixedText;
}

/** Shortens a platform `name` that shares one text with an amount, which must not be truncated. */
export function truncatePlatformName(name) {
  return truncate(name, { length: 16, omission: '…' });
}
