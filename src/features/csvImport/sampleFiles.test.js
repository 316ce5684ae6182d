import { format } from 'date-fns/format';
import omit from 'lodash/omit';
import Papa from 'papaparse';
import { importCsv, planCsv, readFixture } from '../../../test/importPipeline';
import { parseDate } from '../../utils/dates';

const DATES_BY_SPELLING = {
  '3/14/2026': '2026-03-14',
  '5/2/2026': '2026-05-02',
  '10/25/26': '2026-10-25',
  '4/1/2026': '2026-04-01',
  'Oct 5, 2026': '2026-10-05',
  '24.11.2026': '2026-11-24',
  '03.12.2026': '2026-12-03',
  '08/12/2026': '2026-08-12',
  '09/10/2026': '2026-09-10',
  '1/22/2026': '2026-01-22',
  '3/2/2026': '2026-03-02',
  '2/3/2026': '2026-02-03',
  '2026-06-01': '2026-06-01',
  '2026-12-06': '2026-12-06',
};

const importFixture = (fileName) =>
  importCsv(readFixture(fileName), { answers: { dateOrder: 'monthFirst' } });

function rewriteFile(text, { rewriteCell = (cell) => cell, ...unparseOptions }) {
  const rows = Papa.parse(text, { skipEmptyLines: true }).data;
  return Papa.unparse(
    rows.map((cells) => cells.map((cell) => rewriteCell(cell))),
    unparseOptions,
  );
}

const respellDates = (pattern) => (cell) =>
  DATES_BY_SPELLING[cell] ? format(parseDate(DATES_BY_SPELLING[cell]), pattern) : cell;

/** Returns the imported values in lower case, without the ids that each import generates. */
async function getComparableResult(text, dateOrder = 'monthFirst') {
  const { cards, failedRows, skippedRows } = await importCsv(text, { answers: { dateOrder } });
  const values = cards.map((card) => omit(card, ['id', 'events', 'sale.id', 'sale.cardId']));
  return {
    cards: JSON.parse(JSON.stringify(values).toLowerCase()),
    failedRowNumbers: failedRows.map((row) => row.rowNumber),
    skippedRowNumbers: skippedRows.map((row) => row.rowNumber),
  };
}

test('reads a personal sheet with title, blank and total rows', async () => {
  expect(await importFixture('personal-sheet.csv')).toMatchObject({
    totalCost: '1314.00',
    cards: [
      {
        playerName: 'Alvarez, Jr.',
        year: 2019,
        sport: 'Basketball',
        condition: 'Graded',
        gradeLabel: 'PSA 10',
        sale: {
          platformNameAtSale: 'eBay',
          feeAmount: '212.40',
          profit: '137.60',
          saleDate: '2026-05-02',
        },
      },
      { playerName: 'L. Muñoz', condition: 'Raw-Played', purchaseDate: '2026-10-25' },
      { playerName: 'T. Brandt', status: 'Inventory', sale: null },
    ],
    failedRows: [{ rowNumber: 7, name: 'K. Tanaka', cause: 'Cost "trade" is not an amount' }],
    skippedRows: [{ rowNumber: 9 }],
  });
});

test('reads a sheet with semicolons, decimal commas and day-first dates', async () => {
  const copy = { playerName: 'A. Kovač', purchasePrice: '110.70', purchaseDate: '2026-12-03' };

  expect(await importFixture('semicolon-sheet.csv')).toMatchObject({
    totalCost: '1411.05',
    cards: [{ purchasePrice: '1078.95', purchaseDate: '2026-11-24' }, copy, copy, copy],
  });
});

test('reads a portfolio export', async () => {
  expect(await importFixture('portfolio-export.csv')).toMatchObject({
    totalCost: '205.00',
    cards: [
      { playerName: 'D. Okafor', cardType: 'Panini Prizm Silver #11', gradeLabel: 'PSA 10' },
      { playerName: 'R. Castillo', sport: 'Baseball' },
      { playerName: 'R. Castillo', sport: 'Baseball' },
      { playerName: 'V. Moreau', sport: 'Other', sportOther: 'Racing' },
    ],
  });
});

test("reads a grading company's export", async () => {
  expect(await importFixture('grading-export.csv')).toMatchObject({
    totalCost: '107.00',
    cards: [
      { playerName: 'M. HALE', gradeLabel: 'PSA 9', sale: { profit: '50.67' } },
      { playerName: '2020 TOPPS 7 S. DUBOIS', gradeLabel: 'PSA 8.5', sale: null },
    ],
    failedRows: [{ rowNumber: 4, cause: 'Date Acquired "########" is not a date' }],
  });
});

test('reads a tab-separated export with amounts in pennies', async () => {
  expect(await importFixture('pennies-export.tsv')).toMatchObject({
    totalCost: '31.00',
    cards: [
      { playerName: 'T. Brandt [Holo] #9', sport: 'Hockey', gradeLabel: 'PSA 9' },
      { playerName: 'J. Rivera #27', condition: 'Raw-Played' },
    ],
  });
});

describe.each([
  ['personal-sheet.csv', ['condition']],
  ['semicolon-sheet.csv', ['condition']],
  ['portfolio-export.csv', ['dateOrder', 'condition']],
  ['grading-export.csv', ['sport']],
  ['pennies-export.tsv', ['sport', 'condition']],
])('%s', (fileName, expectedQuestions) => {
  const text = readFixture(fileName);

  test(`asks for ${expectedQuestions.join(' and ')}`, async () => {
    const { openQuestions } = await planCsv(text, { answers: {} });

    expect(openQuestions.map((question) => question.name)).toEqual(expectedQuestions);
  });

  test.each([
    ['LF line ends', { newline: '\n' }],
    ['CR line ends', { newline: '\r' }],
    ['commas and CRLF line ends', { delimiter: ',', newline: '\r\n' }],
    ['semicolons', { delimiter: ';' }],
    ['tabs', { delimiter: '\t' }],
    ['a space before each quoted cell', { delimiter: ', ', quotes: true }],
    ['upper case', { rewriteCell: (cell) => cell.toUpperCase() }],
    ['lower case', { rewriteCell: (cell) => cell.toLowerCase() }],
    ['ISO timestamps', { rewriteCell: respellDates("yyyy-MM-dd'T'HH:mm:ss") }],
    ['short month names', { rewriteCell: respellDates('d-MMM-yy') }],
    ['long dates', { rewriteCell: respellDates('EEEE, MMMM do, yyyy') }],
    ['day-first dates', { rewriteCell: respellDates('dd/MM/yyyy'), dateOrder: 'dayFirst' }],
  ])('gives the same cards and import keys with %s', async (title, { dateOrder, ...options }) => {
    const result = await getComparableResult(rewriteFile(text, options), dateOrder);

    expect(result).toEqual(await getComparableResult(text));
  });
});
