import mapValues from 'lodash/mapValues';
import { validate as isUuid } from 'uuid';
import { cleanText } from '../../../utils/text';
import { FIELD_NAMES, IMPORT_FIELDS } from '../importFields';

/** @typedef {Object<string, string>} Cells The text of each import field in one row, or ''. */

const BLANK_CELLS = mapValues(IMPORT_FIELDS, () => '');
const BLANK_MARKER = /^([-–—]+|n\/a|null)$/i;
// The CSV export writes this apostrophe so that a spreadsheet does not evaluate the text.
const FORMULA_ESCAPE = /^'(?='*[=+\-@])/;
const TYPED_TEXT_FIELDS = ['playerName', 'brand', 'cardType', 'sport', 'grade', 'platform'];

/** Creates the function that turns the raw cells of a row into its Cells. */
export function createCellsReader(columns) {
  const matchedFields = FIELD_NAMES.filter((field) => field !== 'id' && columns[field] !== null);

  return function readCells(rawCells) {
    // Another tracker's 1, 2, 3 would collide across files, so only a UUID counts as an id.
    const idText = (rawCells[columns.id] ?? '').trim().toLowerCase();
    const cells = { ...BLANK_CELLS, id: isUuid(idText) ? idText : '' };

    for (const field of matchedFields) {
      const rawText = rawCells[columns[field]];
      if (rawText) {
        const text = cleanText(rawText.replace(/\p{Cc}/gu, ' '));
        // In an exported row, a name such as "N/A" is what the user typed into the app.
        const isBlank = BLANK_MARKER.test(text) && !(cells.id && TYPED_TEXT_FIELDS.includes(field));
        cells[field] = isBlank ? '' : text.replace(FORMULA_ESCAPE, '');
      }
    }
    return cells;
  };
}
