// Checks structure only. The form schema is too slow for a launch, and its date rules would lock
// the user out after a clock change.
import { CONDITION_LABELS, EventType, SPORT_ICONS, Status } from '../features/cards/cardModel';

const isString = (value) => typeof value === 'string';
const isObject = (value) => typeof value === 'object' && value !== null;
const isDecimal = (value) => typeof value === 'string' && value !== '' && Number.isFinite(+value);

const isEvent = (event) => EventType[event?.type] !== undefined && isString(event.at);

const isSale = (sale) =>
  isDecimal(sale?.salePrice) &&
  isDecimal(sale.feeAmount) &&
  isDecimal(sale.shippingCost) &&
  isDecimal(sale.profit) &&
  isString(sale.platformNameAtSale) &&
  isString(sale.saleDate);

const isCard = (card) =>
  isString(card?.id) &&
  isString(card.playerName) &&
  isString(card.brand) &&
  isString(card.cardType) &&
  SPORT_ICONS[card.sport] !== undefined &&
  CONDITION_LABELS[card.condition] !== undefined &&
  isDecimal(card.purchasePrice) &&
  isString(card.purchaseDate) &&
  (card.photoPath === null || isString(card.photoPath)) &&
  Status[card.status] !== undefined &&
  (card.status === Status.Sold ? isSale(card.sale) : card.sale === null) &&
  Array.isArray(card.events) &&
  card.events.every(isEvent);

const isFeeProfile = (profile) =>
  isString(profile?.id) &&
  isString(profile.name) &&
  isDecimal(profile.percent) &&
  isDecimal(profile.fixed);

const isLot = (lot) => isDecimal(lot?.price) && Array.isArray(lot.members);

const SLICE_VALIDATORS = {
  cardPages: (pages) => Array.isArray(pages) && pages.every((page) => page.every(isCard)),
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
