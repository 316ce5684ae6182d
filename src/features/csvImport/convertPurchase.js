import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { isTooLong } from '../../utils/text';
import { createCardSchema, MAX_LENGTHS } from '../cards/cardSchema';
import { CellError } from './cells/CellError';
import { parseConditionCells } from './cells/conditionCells';
import { parseSportCell } from './cells/sportCell';

const TEXT_FIELDS = Object.keys(MAX_LENGTHS);

/** Some exports write the whole number 2019 as "2019.0". */
const removeZeroFraction = (text) => text.replace(/^(\d+)[.,]00?$/, '$1');

function joinCardType({ cardType, variation, parallel, cardNumber }) {
  const numberText = cardNumber && removeZeroFraction(cardNumber).replace(/^#?/, '#');
  return [cardType, variation, parallel, numberText].filter(Boolean).join(' ');
}

function shortenText(text, maxLength) {
  const keptCharacters = [...text].slice(0, maxLength - 1);
  return `${keptCharacters.join('').trimEnd()}…`;
}

/**
 * Creates a validator `(value, values)` for each field of the card form's schema. yup is too slow to
 * run on every row, so each distinct value is validated once.
 */
function createFieldValidators() {
  const schema = createCardSchema();
  return mapValues(schema.fields, (fieldSchema, field) =>
    memoize((value, values) => {
      try {
        return schema.validateSyncAt(field, values);
      } catch (error) {
        throw new CellError(field, `is not valid. ${error.message}`);
      }
    }),
  );
}

/**
 * Creates `convertPurchase(cells)`, which returns `{ fields, isShortened }` or throws a CellError.
 * A sport, condition, purchase price or purchase date that the row lacks is null in `fields`.
 */
export function createPurchaseConverter(parseCell) {
  const validators = createFieldValidators();
  const parseSport = memoize(parseSportCell);
  const parseCondition = memoize(
    parseConditionCells,
    ({ condition, grade, grader }) => `${condition}\n${grade}\n${grader}`,
  );

  return function convertPurchase(cells) {
    if (cells.playerName === '' && cells.description === '') {
      throw new CellError('playerName', 'is empty');
    }
    const values = {
      playerName: cells.playerName || cells.description,
      year: removeZeroFraction(cells.year),
      brand: cells.brand,
      cardType: joinCardType(cells),
      ...parseSport(cells.sport),
      ...parseCondition(cells),
      purchasePrice: parseCell(cells, 'purchasePrice'),
      purchaseDate: parseCell(cells, 'purchaseDate'),
      photoPath: null,
    };

    const longFields = TEXT_FIELDS.filter((field) => isTooLong(values[field], MAX_LENGTHS[field]));
    for (const field of longFields) {
      values[field] = shortenText(values[field], MAX_LENGTHS[field]);
    }

    const fields = mapValues(values, (value, field) =>
      value === null ? null : validators[field](value, values),
    );
    return { fields, isShortened: longFields.length > 0 };
  };
}
