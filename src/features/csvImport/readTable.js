import min from 'lodash/min';
import Papa from 'papaparse';
import { cleanText } from '../../utils/text';
import { findHeader } from './findHeader';
import { createQuoteRefusal, MAX_CARD_COUNT, REFUSALS } from './refusals';

/**
 * @typedef {object} Table
 * @property {string[]} headers
 * @property {Row[]} rows The rows under the header that are not blank.
 * @property {string} delimiter
 * @property {number} rowWidth The largest number of cells in a well-formed row.
 *
 * @typedef {{ rowNumber: number, cells: string[] }} Row `rowNumber` is as a spreadsheet shows it.
 */

const CHUNK_LENGTH = 128 * 1024;
// The margin is for title and total rows. planImport applies the exact limit.
const MAX_ROW_COUNT = MAX_CARD_COUNT + 100;
const CELL_CONTENT = /[^\s,;"]/;

/** papaparse reads `a, "b, c"` as three cells, because the quote does not follow the delimiter. */
function removeSpacesBeforeQuotes(text, delimiter) {
  const quotedCell = new RegExp(`(^|[\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g');
  return text.includes(`${delimiter} "`) ? text.replace(quotedCell, '$1$2') : text;
}

/** Resolves to `{ rows }` or `{ refusal }`, and yields to the event loop between chunks. */
function parseRows(text, delimiter, { onProgress, signal } = {}) {
  const rows = [];
  let rowNumber = 0;

  return new Promise((resolve, reject) => {
    function addChunk({ data, errors, meta }, parser) {
      parser.pause();
      // The incomplete row at the end of a chunk is parsed again with the next chunk.
      const quoteError = errors.find((error) => error.row < data.length);
      if (quoteError) {
        resolve({ refusal: createQuoteRefusal(rowNumber + quoteError.row + 1) });
        return;
      }
      for (const cells of data) {
        rowNumber += 1;
        if (cells.some((cell) => cell.trim() !== '')) {
          rows.push({ rowNumber, cells });
        }
      }
      if (rows.length > MAX_ROW_COUNT) {
        resolve({ refusal: REFUSALS.tooManyCards });
      } else if (signal?.aborted) {
        reject(new Error(`parseRows was aborted at row ${rowNumber}`));
      } else {
        onProgress?.(meta.cursor / text.length);
        setTimeout(parser.resume, 0);
      }
    }

    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: addChunk,
      complete: () => resolve({ rows }),
    });
  });
}

function createTable(headerCells, rows, delimiter) {
  // Some exports end every row but the header with a delimiter.
  const minRowWidth = min(rows.map((row) => row.cells.length));
  return {
    headers: headerCells.map(cleanText),
    rows,
    delimiter,
    rowWidth: Math.max(headerCells.length, minRowWidth),
  };
}

/** Parses CSV `fileText`, and resolves to `{ table }` or `{ refusal }`. */
export async function readTable(fileText, batchOptions) {
  if (!CELL_CONTENT.test(fileText)) {
    return { refusal: REFUSALS.empty };
  }
  // papaparse takes one kind of line end for a whole file.
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) {
    return { refusal: REFUSALS.noHeader };
  }

  const { delimiter } = header;
  const csvText = removeSpacesBeforeQuotes(text, delimiter);
  const { rows, refusal } = await parseRows(csvText, delimiter, batchOptions);
  if (refusal) {
    return { refusal };
  }
  const [headerRow, ...dataRows] = rows.filter((row) => row.rowNumber >= header.rowNumber);
  return dataRows.length === 0
    ? { refusal: REFUSALS.noRows }
    : { table: createTable(headerRow.cells, dataRows, delimiter) };
}
