import { formatAmount, ZERO_AMOUNT } from '../../utils/money';
import { calculateSale } from '../sales/saleMath';
import { getPlatformTerms } from '../sales/saleTerms';

const EXAMPLE_PRICE = '100';

/** Returns the payout of a sale of 100 on `profile` as "$86.35" and "kept of $100". */
export function formatExamplePayout(profile, currencySymbol) {
  const terms = {
    ...getPlatformTerms(profile),
    salePrice: EXAMPLE_PRICE,
    shippingCost: ZERO_AMOUNT,
  };
  return {
    amount: formatAmount(calculateSale(terms, ZERO_AMOUNT).profit, currencySymbol),
    caption: `kept of ${formatAmount(EXAMPLE_PRICE, currencySymbol)}`,
  };
}
