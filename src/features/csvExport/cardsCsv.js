import Papa from 'papaparse';
import { getSportName } from '../cards/cardText';

const LINE_BREAK = '\r\n';
// Leading apostrophes also match, so removing one apostrophe always restores the original text.
const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;

// Papa's escapeFormulae would escape a negative profit, and it skips text that has a line break.
const escapeFormula = (text) => (FORMULA_PREFIX.test(text) ? `'${text}` : text);

const CELL_GETTERS_BY_COLUMN = {
  id: (card) => escapeFormula(card.id),
  player: (card) => escapeFormula(card.playerName),
  year: (card) => card.year,
  brand: (card) => escapeFormula(card.brand),
  sport: (card) => escapeFormula(getSportName(card)),
  cardType: (card) => escapeFormula(card.cardType),
  condition: (card) => card.condition,
  grade: (card) => escapeFormula(card.gradeLabel),
  purchasePrice: (card) => card.purchasePrice,
  purchaseDate: (card) => card.purchaseDate,
  status: (card) => card.status,
  salePrice: ({ sale }) => sale?.salePrice,
  platform: ({ sale }) => sale && escapeFormula(sale.platformNameAtSale),
  fee: ({ sale }) => sale?.feeAmount,
  shipping: ({ sale }) => sale?.shippingCost,
  profit: ({ sale }) => sale?.profit,
  saleDate: ({ sale }) => sale?.saleDate,
};

const COLUMN_NAMES = Object.keys(CELL_GETTERS_BY_COLUMN);
const CELL_GETTERS = Object.values(CELL_GETTERS_BY_COLUMN);

const getCells = (card) => CELL_GETTERS.map((getCell) => getCell(card));
const formatRows = (rows) => Papa.unparse(rows, { newline: LINE_BREAK }) + LINE_BREAK;

/**
 * Returns the text of the export file for `cards`, with the byte order mark that makes Excel read
 * it as UTF-8. With `hasHeader` false, returns only the rows, for appending to such a file.
 */
export function formatCardsCsv(cards, { hasHeader = true } = {}) {
  const rows = cards.map(getCells);
  return hasHeader ? Papa.BYTE_ORDER_MARK + formatRows([COLUMN_NAMES, ...rows]) : formatRows(rows);
}
