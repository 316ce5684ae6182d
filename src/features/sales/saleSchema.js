import { object, string } from 'yup';
import { formatDate } from '../../utils/dates';
import { createAmountSchema, createDateSchema } from '../../utils/fieldSchemas';
import { ZERO_AMOUNT } from '../../utils/money';
import { findPlatform, hasFeeRate } from './saleTerms';

/** Creates the schema for selling `card`, or editing its sale, on one of `platforms`. */
export function createSaleSchema({ purchaseDate, sale }, platforms) {
  const requiredFeeSchema = createAmountSchema({ requiredMessage: 'Enter the fee. 0 is OK.' });
  return object({
    salePrice: createAmountSchema({ requiredMessage: 'Enter the sale price.' }),
    platformKey: string(),
    shippingCost: createAmountSchema({ blankValue: ZERO_AMOUNT }),
    saleDate: createDateSchema({
      storedDate: sale?.saleDate,
      getLimitError: (date) =>
        date < purchaseDate
          ? `Pick a date on or after the purchase, ${formatDate(purchaseDate)}.`
          : null,
    }),
    typedFee: createAmountSchema({ blankValue: '' }).when('platformKey', ([platformKey], schema) =>
      hasFeeRate(findPlatform(platforms, platformKey)) ? schema : requiredFeeSchema,
    ),
  });
}
