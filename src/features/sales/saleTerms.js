/** Returns the SaleTerms fields that a sale copies from the fee `profile`. */
export function getPlatformTerms(profile) {
  return {
    platformId: profile.id,
    platformNameAtSale: profile.name,
    feePercentAtSale: profile.percent,
    feeFixedAtSale: profile.fixed,
  };
}

const IMPORTED_PLATFORM_KEY = 'imported';

/** Returns the picker value for platform terms. The picker cannot select a null `platformId`. */
export const getPlatformKey = ({ platformId }) => platformId ?? IMPORTED_PLATFORM_KEY;

export const hasFeeRate = ({ feePercentAtSale }) => feePercentAtSale !== null;

/**
 * Returns the platform terms stored in `sale`. A sale with a typed fee stores no rate, so it gets
 * the current rate of its profile, if that still exists.
 */
function getStoredPlatformTerms(sale, profiles) {
  const profile = profiles.find(({ id }) => id === sale.platformId);
  return {
    platformId: sale.platformId,
    platformNameAtSale: sale.platformNameAtSale,
    feePercentAtSale: sale.feePercentAtSale ?? profile?.percent ?? null,
    feeFixedAtSale: sale.feeFixedAtSale ?? profile?.fixed ?? null,
  };
}

/**
 * Returns the platform terms of each active profile. The terms stored in `sale`, which is null for
 * a new sale, come first and replace those of its profile.
 */
export function listPlatforms(profiles, sale) {
  const platforms = profiles
    .filter((profile) => !profile.archived && profile.id !== sale?.platformId)
    .map(getPlatformTerms);
  return sale ? [getStoredPlatformTerms(sale, profiles), ...platforms] : platforms;
}

export function findPlatform(platforms, platformKey) {
  return platforms.find((platform) => getPlatformKey(platform) === platformKey);
}

/** Returns the SaleTerms for the sale form's values. A `typedFee` other than '' replaces the rate. */
export function createSaleTerms({ salePrice, shippingCost, saleDate, typedFee }, platform) {
  const terms = { salePrice, shippingCost, saleDate, ...platform };
  return typedFee === ''
    ? terms
    : { ...terms, feePercentAtSale: null, feeFixedAtSale: null, feeAmount: typedFee };
}
