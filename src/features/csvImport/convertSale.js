import memoize from 'lodash/memoize';
import { ZERO_AMOUNT } from '../../utils/money';
import { Status } from '../cards/cardModel';
import { createSaleTerms, getPlatformTerms } from '../sales/saleTerms';
import { CellError } from './cells/CellError';
import { getKeyword } from './cells/keywords';

export const FeeSource = { File: 'file', Profile: 'profile', None: 'none' };

const UNNAMED_PLATFORM = 'Unknown platform';
const MAX_PLATFORM_LENGTH = 80;

function findPlatformTerms(platformName, feeProfiles) {
  const keyword = getKeyword(platformName);
  const profile =
    feeProfiles.find(({ name }) => name === platformName) ??
    feeProfiles.find(({ name }) => keyword !== '' && getKeyword(name) === keyword);
  return getPlatformTerms(
    profile ?? { id: null, name: platformName || UNNAMED_PLATFORM, percent: null, fixed: null },
  );
}

/** Returns the row's Status. Throws a CellError if its status, sale price and sale date disagree. */
function resolveStatus({ status, salePrice, saleDate }) {
  // Formulas leave a sale price of 0 in unsold rows, so 0 alone is not a sale.
  const hasSaleCells = Number(salePrice) > 0 || saleDate !== null;
  if (status !== Status.Sold && !hasSaleCells) {
    return status ?? Status.Inventory;
  }
  if (status !== null && status !== Status.Sold) {
    throw new CellError('status', 'says unsold, but the row has a sale price or date');
  }
  if (salePrice === null) {
    throw new CellError(status ? 'status' : 'saleDate', 'needs a sale price');
  }
  return Status.Sold;
}

function getFeeSource(fee, { platformId }) {
  if (fee !== null) {
    return FeeSource.File;
  }
  return platformId === null ? FeeSource.None : FeeSource.Profile;
}

/**
 * Creates `convertSale(cells)`, which returns `{ status, terms, feeSource }` or throws a CellError.
 * `terms` and `feeSource` are null for an unsold row, and `terms.saleDate` if the row lacks one.
 */
export function createSaleConverter(parseCell, feeProfiles) {
  const getTermsOfPlatform = memoize((name) => findPlatformTerms(name, feeProfiles));

  return function convertSale(cells) {
    const salePrice = parseCell(cells, 'salePrice');
    const saleDate = parseCell(cells, 'saleDate');
    const status = resolveStatus({ status: parseCell(cells, 'status'), salePrice, saleDate });
    if (status !== Status.Sold) {
      return { status, terms: null, feeSource: null };
    }

    const fee = parseCell(cells, 'fee');
    // calculateSale would cap such a fee, and the stored profit would differ from the file's.
    if (Number(fee) > Number(salePrice)) {
      throw new CellError('fee', 'is more than the sale price');
    }
    if (cells.platform.length > MAX_PLATFORM_LENGTH) {
      throw new CellError('platform', 'is too long for a platform name');
    }

    const platformTerms = getTermsOfPlatform(cells.platform);
    const feeSource = getFeeSource(fee, platformTerms);
    const shippingCost = parseCell(cells, 'shipping') ?? ZERO_AMOUNT;
    const typedFee = feeSource === FeeSource.Profile ? '' : (fee ?? ZERO_AMOUNT);
    const terms = createSaleTerms({ salePrice, shippingCost, saleDate, typedFee }, platformTerms);
    return { status, terms, feeSource };
  };
}
