import { object } from 'yup';
import { createAmountSchema } from '../../utils/fieldSchemas';
import { formatAmount } from '../../utils/money';
import { createCardSchema } from '../cards/cardSchema';
import { summarizeLot } from './lotAllocation';

/** Creates the card schema for Bulk Add. In a `lot`, the price may be blank and must fit the lot. */
export function createBulkCardSchema(lot, currencySymbol) {
  if (lot === null) {
    return createCardSchema();
  }
  const { remainder } = summarizeLot(lot);
  const getLimitError = (price) =>
    Number(price) > Number(remainder)
      ? `Only ${formatAmount(remainder, currencySymbol)} of the lot is left.`
      : null;
  return createCardSchema({ priceRules: { getLimitError } });
}

/** Creates the schema of the lot price. Blank gives null, unless `lot` already has cards. */
export function createLotPriceSchema(lot, currencySymbol) {
  if (!lot?.members.length) {
    return object({ price: createAmountSchema({}) });
  }
  const { typedTotal } = summarizeLot(lot);
  return object({
    price: createAmountSchema({
      requiredMessage: 'This lot has cards, so it needs a price. Tap Finish lot to close it.',
      getLimitError: (price) =>
        Number(price) < Number(typedTotal)
          ? `Enter at least ${formatAmount(typedTotal, currencySymbol)}, the prices you typed for its cards.`
          : null,
    }),
  });
}
