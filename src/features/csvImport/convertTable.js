import sumBy from 'lodash/sumBy';
import { mapInBatches } from '../../utils/mapInBatches';
import { createCellsReader } from './cells/rowCells';
import { createRowConverter } from './convertRow';
import { findAmbiguities } from './fileFormat';
import { findNewEntries } from './findNewEntries';
import { AMOUNT_FIELDS } from './importFields';
import { listQuestions } from './listQuestions';
import { isCentsHeader } from './matchColumns';

/**
 * @typedef {object} Conversion
 * @property {import('./convertRow').Entry[]} newEntries
 * @property {number} existingCount The number of the file's cards that are stored already.
 * @property {import('./convertRow').ExcludedRow[]} failedRows
 * @property {import('./convertRow').ExcludedRow[]} skippedRows
 * @property {Object<string, import('./fileFormat').Ambiguity | null>} ambiguities
 * @property {import('./listQuestions').Question[]} questions
 */

// The part of the progress bar that reading the cells takes. Converting the rows takes the rest.
const READING_FRACTION = 0.2;

/**
 * Converts every row of `table`. This is the slow step of an import, so it takes no answer except
 * `decimalSeparator` and `dateOrder`, which apply where the file does not determine them.
 *
 * @returns {Promise<Conversion>}
 */
export async function convertTable(
  { table, columns, decimalSeparator, dateOrder, storedCards, feeProfiles },
  { onProgress, signal } = {},
) {
  const readCells = createCellsReader(columns);
  const cellsOfRows = await mapInBatches(table.rows, (row) => readCells(row.cells), {
    onProgress: (fraction) => onProgress?.(fraction * READING_FRACTION),
    signal,
  });

  const centsFields = AMOUNT_FIELDS.filter(
    (field) => columns[field] !== null && isCentsHeader(table.headers[columns[field]]),
  );
  const ambiguities = await findAmbiguities(cellsOfRows, centsFields, signal);
  const format = {
    decimalSeparator: ambiguities.decimalSeparator?.value ?? decimalSeparator,
    dateOrder: ambiguities.dateOrder?.value ?? dateOrder,
    centsFields,
  };

  const convertRow = createRowConverter({ table, columns, format, feeProfiles });
  const results = await mapInBatches(
    table.rows,
    (row, index) => convertRow(row, cellsOfRows[index]),
    {
      onProgress: (fraction) => onProgress?.(READING_FRACTION + fraction * (1 - READING_FRACTION)),
      signal,
    },
  );
  const listResults = (kind) => results.map((result) => result[kind]).filter(Boolean);

  const entries = listResults('entry');
  const newEntries = await findNewEntries(entries, storedCards, signal);
  const failedRows = listResults('failedRow');
  return {
    newEntries,
    existingCount: sumBy(entries, 'quantity') - sumBy(newEntries, 'quantity'),
    failedRows,
    skippedRows: listResults('skippedRow'),
    ambiguities,
    questions: await listQuestions({ ambiguities, newEntries, failedRows }, signal),
  };
}
