// Checks structure only. The form schema is too slow for a launch, and its date rules would lock
// the user out after a clock change.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { CONDITIONS, EventType, SPORTS, Status } from '../features/cards/cardModel';

// These checks run for every card at every launch, so they make as few function calls as they can.
// Metro's inline requires would add one to each use of an imported name.
const SPORT_SET = new Set(SPORTS);
const CONDITION_SET = new Set(CONDITIONS);
const EVENT_TYPE_SET = new Set(Object.values(EventType));
const { Inventory, Listed, Sold } = Status;

const isDecimal = (value) => typeof value === 'string' && value !== '' && isFinite(value);

const isEvent = (event) => EVENT_TYPE_SET.has(event?.type) && typeof event.at === 'string';

const isSale = (sale) =>
  isDecimal(sale?.salePrice) &&
  isDecimal(sale.profit) &&
  isDecimal(sale.feeAmount) &&
  isDecimal(sale.shippingCost) &&
  typeof sale.platformNameAtSale === 'string' &&
  typeof sale.saleDate === 'string';

const isCard = (card) =>
  typeof card?.id === 'string' &&
  typeof card.playerName === 'string' &&
  typeof card.brand === 'string' &&
  typeof card.cardType === 'string' &&
  SPORT_SET.has(card.sport) &&
  CONDITION_SET.has(card.condition) &&
  isDecimal(card.purchasePrice) &&
  typeof card.purchaseDate === 'string' &&
  (card.photoPath === null || typeof card.photoPath === 'string') &&
  (card.sale === null
    ? card.status === Inventory || card.status === Listed
    : card.status === Sold && isSale(card.sale)) &&
  Array.isArray(card.events) &&
  card.events.every(isEvent);

/** Memoized, so that a page that no migration replaces is checked only once. */
export const isCardPage = weakMapMemoize((page) => page.every(isCard));

const isString = (value) => typeof value === 'string';
const isObject = (value) => typeof value === 'object' && value !== null;
const isFeeProfile = (profile) =>
  isString(profile?.id) &&
  isString(profile.name) &&
  isDecimal(profile.percent) &&
  isDecimal(profile.fixed);

const isLot = (lot) => isDecimal(lot?.price) && Array.isArray(lot.members);

const SLICE_VALIDATORS = {
  cardPages: (pages) => Array.isArray(pages) && pages.every((page) => isCardPage(page)),
  feeProfiles: (profiles) =>
    Array.isArray(profiles) &&
    profiles.every(isFeeProfile) &&
    profiles.some((profile) => !profile.archived),
  settings: (settings) => isString(settings?.currencySymbol),
  drafts: (drafts) =>
    isObject(drafts) && Object.values(drafts).every((draft) => isObject(draft?.values)),
  bulkBatch: (batch) => Array.isArray(batch?.cardIds) && (batch.lot === null || isLot(batch.lot)),
};

/** Throws unless every slice of `database` has the shape that the screens rely on. */
export function assertDatabaseShape(database) {
  for (const [sliceName, isValid] of Object.entries(SLICE_VALIDATORS)) {
    if (!isValid(database[sliceName])) {
      throw new Error(`database.${sliceName} is missing or contains an invalid record`);
    }
  }
}
