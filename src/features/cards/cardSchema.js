import { object, string } from 'yup';
import { formatDate } from '../../utils/dates';
import {
  createAmountSchema,
  createDateSchema,
  createParsedSchema,
  createTextSchema,
} from '../../utils/fieldSchemas';
import { CONDITIONS, GRADED_CONDITION, OTHER_SPORT, SPORTS } from './cardModel';

export const MAX_LENGTHS = {
  playerName: 80,
  brand: 60,
  cardType: 80,
  sportOther: 40,
  gradeLabel: 40,
};

const MIN_YEAR = 1860;
const YEAR_OR_SEASON = /^(\d{4})(?: ?[-–/] ?(?:\d{2}|\d{4}))?$/;
const REQUIRED_PRICE_RULES = { requiredMessage: 'Enter what you paid. 0 is OK.' };

function parseYear(text) {
  if (text === '') {
    return { value: null };
  }
  const year = Number(YEAR_OR_SEASON.exec(text)?.[1]);
  const maxYear = new Date().getFullYear() + 1;
  return year >= MIN_YEAR && year <= maxYear
    ? { value: year }
    : { error: `Use ${MIN_YEAR}–${maxYear}` };
}

/** Optional text that is cleared unless the sibling `fieldName` equals `expectedValue`. */
function createDependentTextSchema(fieldName, expectedValue, maxLength) {
  const clearedSchema = createParsedSchema(() => ({ value: '' }));
  return createTextSchema({ maxLength }).when(fieldName, ([value], schema) =>
    value === expectedValue ? schema : clearedSchema,
  );
}

/**
 * Creates the schema that turns typed text into card fields, for Add, Edit, Bulk Add and import.
 *
 * @param {object} [options]
 * @param {import('./cardModel').Card} [options.storedCard] The card being edited.
 * @param {object} [options.priceRules] createAmountSchema options for the purchase price.
 */
export function createCardSchema({ storedCard, priceRules = REQUIRED_PRICE_RULES } = {}) {
  const saleDate = storedCard?.sale?.saleDate;
  return object({
    playerName: createTextSchema({
      maxLength: MAX_LENGTHS.playerName,
      requiredMessage: "Enter the player's name.",
    }),
    year: createParsedSchema(parseYear),
    brand: createTextSchema({ maxLength: MAX_LENGTHS.brand }),
    cardType: createTextSchema({ maxLength: MAX_LENGTHS.cardType }),
    sport: string().ensure().oneOf(SPORTS, 'Choose a sport.'),
    sportOther: createDependentTextSchema('sport', OTHER_SPORT, MAX_LENGTHS.sportOther),
    condition: string().ensure().oneOf(CONDITIONS, 'Choose a condition.'),
    gradeLabel: createDependentTextSchema('condition', GRADED_CONDITION, MAX_LENGTHS.gradeLabel),
    purchasePrice: createAmountSchema(priceRules),
    purchaseDate: createDateSchema({
      storedDate: storedCard?.purchaseDate,
      getLimitError: (date) =>
        saleDate && date > saleDate
          ? `Pick a date on or before the sale, ${formatDate(saleDate)}.`
          : null,
    }),
    photoPath: string().nullable().default(null),
  });
}
