/** Returns the SaleTerms fields that a sale copies from the fee `profile`. */
export function getPlatformTerms(profile) {
  return {
    platformId: profile.id,
    platformNameAtSale: profile.name,
    feePercentAtSale: profile.percent,
    feeFixedAtSale: profile.fixed,
  };
}
