// One predicate per stored field. The form schemas do not fit a backup: they parse typed text,
// depend on the clock, and take a second for 5,000 cards.
import { convertToAmount, convertToCents } from '../../utils/money';
import { MAX_AMOUNT } from '../../utils/parseAmount';
import { isTooLong } from '../../utils/text';
import { CONDITIONS, EventType, SPORTS, Status } from '../cards/cardModel';
import { MAX_LENGTHS } from '../cards/cardSchema';
import { MAX_FIXED_AMOUNT, MAX_PERCENT } from '../feeProfiles/feeProfileSchema';
import { isPhotoPath } from '../photos/photoPaths';
import { MAX_SYMBOL_LENGTH } from '../settings/currencySymbols';

const AMOUNT = /^(0|[1-9]\d*)\.\d\d$/;
const PERCENT = /^(0|[1-9]\d*)(\.\d+)?$/;
const TIMESTAMP_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

const isString = (value) => typeof value === 'string';
const isBoolean = (value) => typeof value === 'boolean';
const isNonBlank = (value) => isString(value) && value.trim() !== '';

const allowNull = (isValid) => (value) => value === null || isValid(value);
const createEnumRule = (values) => (value) => values.includes(value);
const createDecimalRule = (pattern, max) => (value) =>
  isString(value) && pattern.test(value) && Number(value) <= max;
const createTextRule = (maxLength) => (value) => isString(value) && !isTooLong(value, maxLength);

function createRequiredTextRule(maxLength) {
  const isText = createTextRule(maxLength);
  return (value) => isNonBlank(value) && isText(value);
}

const isAmount = createDecimalRule(AMOUNT, MAX_AMOUNT);
const isFeePercent = createDecimalRule(PERCENT, MAX_PERCENT);
const isFixedFee = createDecimalRule(AMOUNT, MAX_FIXED_AMOUNT);
const isYear = (value) => Number.isInteger(value) && value >= 1000 && value <= 9999;

// A day that does not exist, such as February 30, does not survive the round trip.
const isTimestamp = (value) =>
  isString(value) && value.length === TIMESTAMP_LENGTH && new Date(value).toJSON() === value;
const isDate = (value) => isString(value) && isTimestamp(`${value}T00:00:00.000Z`);

export const BACKUP_RULES = {
  createdAt: isTimestamp,
  feeProfiles: (profiles) =>
    Array.isArray(profiles) && profiles.some((profile) => !profile?.archived),
};

export const CARD_RULES = {
  id: isNonBlank,
  playerName: createRequiredTextRule(MAX_LENGTHS.playerName),
  year: allowNull(isYear),
  brand: createTextRule(MAX_LENGTHS.brand),
  sport: createEnumRule(SPORTS),
  sportOther: createTextRule(MAX_LENGTHS.sportOther),
  cardType: createTextRule(MAX_LENGTHS.cardType),
  condition: createEnumRule(CONDITIONS),
  gradeLabel: createTextRule(MAX_LENGTHS.gradeLabel),
  purchasePrice: isAmount,
  purchaseDate: isDate,
  status: createEnumRule(Object.values(Status)),
  photoPath: allowNull(isPhotoPath),
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
  sale: (sale, card) => (sale !== null) === (card.status === Status.Sold),
  events: (events, card) =>
    Array.isArray(events) &&
    events.length > 0 &&
    (events.at(-1)?.type === EventType.Sold) === (card.sale !== null),
  importKey: (value) => value === undefined || isString(value),
};

const isParentId = (cardId, record, card) => cardId === card.id;

function isSaleProfit(profit, { salePrice, feeAmount, shippingCost }, { purchasePrice }) {
  const costCents =
    convertToCents(feeAmount) + convertToCents(shippingCost) + convertToCents(purchasePrice);
  return profit === convertToAmount(convertToCents(salePrice) - costCents);
}

export const SALE_RULES = {
  id: isNonBlank,
  cardId: isParentId,
  salePrice: isAmount,
  platformId: allowNull(isNonBlank),
  platformNameAtSale: isString,
  feePercentAtSale: allowNull(isFeePercent),
  feeFixedAtSale: (value, sale) =>
    sale.feePercentAtSale === null ? value === null : isFixedFee(value),
  feeAmount: (value, sale) => isAmount(value) && Number(value) <= Number(sale.salePrice),
  shippingCost: isAmount,
  profit: isSaleProfit,
  saleDate: isDate,
};

export const EVENT_RULES = {
  id: isNonBlank,
  cardId: isParentId,
  type: createEnumRule(Object.values(EventType)),
  at: (value, event, card) => isTimestamp(value) && value <= card.updatedAt,
};

export const FEE_PROFILE_RULES = {
  id: isNonBlank,
  name: isNonBlank,
  percent: isFeePercent,
  fixed: isFixedFee,
  builtIn: isBoolean,
  archived: isBoolean,
};

export const SETTINGS_RULES = {
  currencySymbol: createRequiredTextRule(MAX_SYMBOL_LENGTH),
  lastBulkSport: allowNull(CARD_RULES.sport),
  lastBulkCondition: allowNull(CARD_RULES.condition),
  lastPlatformId: allowNull(isNonBlank),
};
