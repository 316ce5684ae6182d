import mapValues from 'lodash/mapValues';
import { parseDateCandidates } from './cells/dateCell';
import { getKeyword } from './cells/keywords';
import { IMPORT_FIELDS } from './importFields';

/** @typedef {Object<string, number | null>} Columns The column index of each import field. */

const UNIT_SUFFIX = /(in)?(pennies|cents|dollars|usd|cad|aud|eur|gbp)$/;
const CENTS_SUFFIX = /(pennies|cents)$/;

/** "Card #" and "Fee %" must not equal "Card" and "Fee", so those two signs count as words. */
function getHeaderKeyword(header) {
  const words = header.replace(/(\w\s*)#/, '$1number').replace('%', 'percent');
  return getKeyword(words).replace(UNIT_SUFFIX, '');
}

const KEYWORDS_BY_FIELD = mapValues(IMPORT_FIELDS, ({ headers }) => headers.map(getHeaderKeyword));
const KNOWN_KEYWORDS = new Set(Object.values(KEYWORDS_BY_FIELD).flat());

export function countKnownHeaders(cells) {
  return cells.filter((cell) => KNOWN_KEYWORDS.has(getHeaderKeyword(cell))).length;
}

export function isCentsHeader(header) {
  return CENTS_SUFFIX.test(getKeyword(header));
}

/** "Sold On" heads the platform in some files and the sale date in others. */
function getColumnKeyword({ headers, rows }, columnIndex) {
  const keyword = getHeaderKeyword(headers[columnIndex]);
  if (keyword !== 'soldon') {
    return keyword;
  }
  const numericRow = rows.find(({ cells }) => /\d/.test(cells[columnIndex] ?? ''));
  return numericRow && parseDateCandidates(numericRow.cells[columnIndex]) ? 'solddate' : keyword;
}

/**
 * @param {import('./readTable').Table} table
 * @returns {Columns}
 */
export function matchColumns(table) {
  const unmatchedKeywords = table.headers.map((header, index) => getColumnKeyword(table, index));
  return mapValues(KEYWORDS_BY_FIELD, (keywords) => {
    const keyword = keywords.find((candidate) => unmatchedKeywords.includes(candidate));
    if (keyword === undefined) {
      return null;
    }
    const columnIndex = unmatchedKeywords.indexOf(keyword);
    unmatchedKeywords[columnIndex] = null;
    return columnIndex;
  });
}

/** Returns `columns` with `columnIndex`, which may be null, moved from any other field to `field`. */
export function assignColumn(columns, field, columnIndex) {
  const otherColumns = mapValues(columns, (index) => (index === columnIndex ? null : index));
  return { ...otherColumns, [field]: columnIndex };
}
