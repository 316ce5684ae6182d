import orderBy from 'lodash/orderBy';
import Papa from 'papaparse';
import { countKnownHeaders } from './matchColumns';

const DELIMITERS = [',', ';', '\t'];
const SEARCHED_TEXT_LENGTH = 64 * 1024;
const SEARCHED_ROW_COUNT = 50;
// A title or a row such as "Name,Jo" can equal one known header by chance.
const MIN_KNOWN_HEADER_COUNT = 2;
const NUMBER_OR_DATE = /^\W*\d[\d\W]*$/;

function scoreHeaderRow(cells) {
  const filledCells = cells.filter((cell) => cell.trim() !== '');
  const knownCount = countKnownHeaders(filledCells);
  const isRecognized = knownCount >= MIN_KNOWN_HEADER_COUNT;
  const isTextOnly = !filledCells.some((cell) => NUMBER_OR_DATE.test(cell));
  return {
    isCandidate: isRecognized || (isTextOnly && (knownCount > 0 || filledCells.length > 1)),
    knownCount: isRecognized ? knownCount : 0,
    filledCount: filledCells.length,
  };
}

/**
 * Finds the delimiter and row that give the most known headers, or else the widest row of text.
 * papaparse's own guess compares row widths, which title rows and decimal commas distort.
 *
 * @returns {{ delimiter: string, rowNumber: number } | undefined}
 */
export function findHeader(text) {
  const searchedText = text.slice(0, SEARCHED_TEXT_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(searchedText, { delimiter, newline: '\n', preview: SEARCHED_ROW_COUNT })
      .data.map((cells, index) => ({ delimiter, rowNumber: index + 1, ...scoreHeaderRow(cells) }))
      .filter((row) => row.isCandidate),
  );
  return orderBy(candidates, ['knownCount', 'filledCount'], ['desc', 'desc'])[0];
}
