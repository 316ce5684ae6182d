/**
 * Amounts are decimal strings with two places, dates are "YYYY-MM-DD", and timestamps are
 * ISO 8601 in UTC. Optional text is '' when absent.
 *
 * @typedef {object} Card
 * @property {string} id
 * @property {string} playerName
 * @property {number | null} year
 * @property {string} brand
 * @property {string} sport A key of SPORT_ICONS.
 * @property {string} sportOther
 * @property {string} cardType
 * @property {string} condition A key of CONDITION_LABELS.
 * @property {string} gradeLabel
 * @property {string} purchasePrice
 * @property {string} purchaseDate
 * @property {string} status A Status value.
 * @property {string | null} photoPath Relative to the documents directory.
 * @property {string} createdAt
 * @property {string} updatedAt Not before any of the card's events.
 * @property {Sale | null} sale Set exactly when `status` is Sold.
 * @property {ActivityEvent[]} events Oldest first.
 * @property {string} [importKey] Identifies the spreadsheet row of an imported card.
 *
 * @typedef {object} SaleTerms
 * @property {string} salePrice
 * @property {string | null} platformId Null for an imported platform that has no fee profile.
 * @property {string} platformNameAtSale
 * @property {string | null} feePercentAtSale Null when the fee was typed or imported.
 * @property {string | null} feeFixedAtSale Null when the fee was typed or imported.
 * @property {string} [feeAmount] The typed or imported fee. Ignored when there is a rate.
 * @property {string} shippingCost
 * @property {string} saleDate
 *
 * @typedef {SaleTerms & { id: string, cardId: string, feeAmount: string, profit: string }} Sale
 *
 * @typedef {{ id: string, cardId: string, type: string, at: string }} ActivityEvent
 */

export const Status = { Inventory: 'Inventory', Listed: 'Listed', Sold: 'Sold' };

export const EventType = {
  Added: 'Added',
  Listed: 'Listed',
  Unlisted: 'Unlisted',
  Sold: 'Sold',
  SaleReverted: 'SaleReverted',
};

export const OTHER_SPORT = 'Other';
export const GRADED_CONDITION = 'Graded';

export const SPORT_ICONS = {
  Baseball: 'baseball',
  Basketball: 'basketball',
  Football: 'football',
  Hockey: 'hockey-sticks',
  Soccer: 'soccer',
  [OTHER_SPORT]: 'trophy-outline',
};

export const CONDITION_LABELS = {
  'Raw-Mint': 'Raw · Mint',
  'Raw-NearMint': 'Raw · Near Mint',
  'Raw-Excellent': 'Raw · Excellent',
  'Raw-Played': 'Raw · Played',
  [GRADED_CONDITION]: 'Graded',
};

export const SPORTS = Object.keys(SPORT_ICONS);
export const CONDITIONS = Object.keys(CONDITION_LABELS);
