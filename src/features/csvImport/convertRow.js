import truncate from 'lodash/truncate';
import { CellError } from './cells/CellError';
import { createCellParser } from './cells/cellParser';
import { createPurchaseConverter } from './convertPurchase';
import { createSaleConverter } from './convertSale';
import { IMPORT_FIELDS } from './importFields';
import { getPurchaseKey } from './importKey';
import { getSkipCause } from './skipCause';

/**
 * @typedef {object} Entry A valid row, before the user's answers fill the values that it lacks.
 * @property {number} rowNumber
 * @property {string | null} id The id of the row's first card.
 * @property {number} quantity
 * @property {object} fields The card fields.
 * @property {boolean} isShortened
 * @property {string} purchaseKey
 * @property {string} status
 * @property {import('../cards/cardModel').SaleTerms | null} terms
 * @property {string | null} feeSource A FeeSource value.
 *
 * @typedef {{ rowNumber: number, name: string, cause: string }} ExcludedRow `cause` is user-facing.
 */

const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|ERROR!)$/;
// The parsers of all other fields reject a formula error themselves.
const FREE_TEXT_FIELDS = [
  'playerName',
  'description',
  'brand',
  'cardType',
  'variation',
  'parallel',
  'cardNumber',
  'sport',
  'grader',
  'platform',
];
const MAX_QUOTED_LENGTH = 32;

const EXTRA_CELLS_CAUSE = 'Has more cells than there are columns. Look for a stray comma';

/** Returns an amount such as "$1,250.00" whose unquoted comma split it into two cells, if any. */
function findSplitAmount(rawCells) {
  const index = rawCells.findIndex(
    (text, cellIndex) =>
      /^[$€£][1-9]\d{0,2}$/.test(text) && /^\d{3}(\.\d\d)?$/.test(rawCells[cellIndex + 1]),
  );
  return index === -1 ? null : `${rawCells[index]},${rawCells[index + 1]}`;
}

function assertNoFormulaError(cells) {
  const field = FREE_TEXT_FIELDS.find((name) => FORMULA_ERROR.test(cells[name]));
  if (field) {
    throw new CellError(field, 'is a formula error');
  }
}

/** Creates `convertRow(row, cells)`, which returns `{ entry }`, `{ failedRow }` or `{ skippedRow }`. */
export function createRowConverter({ table, columns, format, feeProfiles }) {
  const parseCell = createCellParser(format);
  const convertPurchase = createPurchaseConverter(parseCell);
  const convertSale = createSaleConverter(parseCell, feeProfiles);
  const rowNumbersById = new Map();

  // An unquoted "$1,250.00" moves every later cell into the wrong column.
  const hasExtraCells = (rawCells) =>
    rawCells.length > table.rowWidth ||
    rawCells.slice(table.headers.length).some((text) => text.trim() !== '');

  function formatCause({ field, message }, cells) {
    const columnName = table.headers[columns[field]] || IMPORT_FIELDS[field].label;
    const quotedText =
      cells[field] && `"${truncate(cells[field], { length: MAX_QUOTED_LENGTH, omission: '…' })}"`;
    return [columnName, quotedText, message].filter(Boolean).join(' ');
  }

  function registerId(id, rowNumber) {
    if (rowNumbersById.has(id)) {
      const firstRowNumber = rowNumbersById.get(id);
      throw new CellError('id', `repeats row ${firstRowNumber}. Clear it in the copied row`);
    }
    rowNumbersById.set(id, rowNumber);
  }

  function createEntry(rowNumber, cells) {
    // The text of a row with an id was typed into the app, so it is not the result of a formula.
    if (cells.id === '') {
      assertNoFormulaError(cells);
    } else {
      registerId(cells.id, rowNumber);
    }
    const { fields, isShortened } = convertPurchase(cells);
    const { status, terms, feeSource } = convertSale(cells);
    const quantity = parseCell(cells, 'quantity') ?? 1;
    const purchaseKey = getPurchaseKey(fields);
    const id = cells.id || null;
    return { rowNumber, id, quantity, fields, isShortened, purchaseKey, status, terms, feeSource };
  }

  return function convertRow({ rowNumber, cells: rawCells }, cells) {
    const name = cells.playerName || cells.description;
    const skipCause = getSkipCause(rawCells, cells);
    if (skipCause) {
      return { skippedRow: { rowNumber, name, cause: skipCause } };
    }
    if (hasExtraCells(rawCells)) {
      return { failedRow: { rowNumber, name, cause: EXTRA_CELLS_CAUSE } };
    }
    const splitAmount = table.delimiter === ',' && findSplitAmount(rawCells);
    if (splitAmount) {
      const cause = `"${splitAmount}" could be one amount or two. Remove the comma, or give both a currency sign`;
      return { failedRow: { rowNumber, name, cause } };
    }
    try {
      return { entry: createEntry(rowNumber, cells) };
    } catch (error) {
      if (error instanceof CellError) {
        return { failedRow: { rowNumber, name, cause: formatCause(error, cells) } };
      }
      throw error;
    }
  };
}
