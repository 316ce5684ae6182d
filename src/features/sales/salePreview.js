import { calculateBreakEven, calculateSale } from './saleMath';
import { createSaleTerms, hasFeeRate } from './saleTerms';

const UNKNOWN_FIGURES = { feeAmount: null, profit: null, roi: null };

/**
 * Returns the terms, figures and `breakEvenPrice` of the sale form's `values` on `platform`. An
 * amount in `values` is null while it is missing or invalid, and so is each figure that needs it.
 */
export function previewSale(values, platform, purchasePrice) {
  const terms = createSaleTerms(values, platform);
  const hasFee = hasFeeRate(terms) || Boolean(terms.feeAmount);
  const hasCosts = hasFee && values.shippingCost !== null;
  const hasAllAmounts = hasCosts && values.salePrice !== null;
  return {
    ...terms,
    ...(hasAllAmounts ? calculateSale(terms, purchasePrice) : UNKNOWN_FIGURES),
    breakEvenPrice: hasCosts ? calculateBreakEven(terms, purchasePrice) : null,
  };
}
