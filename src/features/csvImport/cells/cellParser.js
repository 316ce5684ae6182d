import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { AMOUNT_FIELDS, DATE_FIELDS } from '../importFields';
import { CellError } from './CellError';
import { parseDateCell } from './dateCell';
import { parseAmountCell, parseCentsCell, parseQuantityCell } from './numberCells';
import { parseStatusCell } from './statusCell';

/**
 * Creates `parseCell(cells, field)` for the amount, date, quantity and status fields. It returns
 * null for a blank cell and throws a CellError for an invalid one.
 *
 * @param {import('../fileFormat').FileFormat} format
 */
export function createCellParser({ decimalSeparator = '.', dateOrder, centsFields }) {
  const parsers = { quantity: parseQuantityCell, status: parseStatusCell };
  for (const field of AMOUNT_FIELDS) {
    parsers[field] = centsFields.includes(field)
      ? parseCentsCell
      : (text) => parseAmountCell(text, decimalSeparator);
  }
  for (const field of DATE_FIELDS) {
    parsers[field] = (text) => parseDateCell(text, dateOrder);
  }
  const memoizedParsers = mapValues(parsers, (parseText) => memoize(parseText));

  return function parseCell(cells, field) {
    if (cells[field] === '') {
      return null;
    }
    const { value, error } = memoizedParsers[field](cells[field]);
    if (error) {
      throw new CellError(field, error);
    }
    return value;
  };
}
