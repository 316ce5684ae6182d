import { DEFAULT_ANSWERS, importCsv, planCsv } from '../../../test/importPipeline';
import { createImportedCards } from './createImportedCards';

const createColumnFile = (header, texts) => [
  `Player;${header}`,
  ...texts.map((text) => `A;${text}`),
];
const getNames = (questions) => questions.map((question) => question.name);

test.each([
  ['$1,250', '12.50', '1250.00'],
  ['$1,250', '12,50', '1.25'],
  ['1.250', '1.078,95 €', '1250.00'],
  ['1.250', '0.5', '1.25'],
])('reads the cost "%s" beside "%s" as %s', async (text, otherText, expectedPrice) => {
  const { cards, notes } = await importCsv(createColumnFile('Cost', [text, otherText]));

  expect(cards[0].purchasePrice).toBe(expectedPrice);
  expect(notes).toEqual([`"${text}" is read as ${expectedPrice}, to match "${otherText}".`]);
});

test.each([
  ['Cost', ['$1,250', '64'], ['decimalSeparator']],
  ['Cost', ['1.250', '12.50', '12,50'], ['decimalSeparator']],
  ['Cost', ['1.250', 'traded 3.12.'], ['decimalSeparator']],
  ['Cost', ['12.50', '12,50'], []],
  ['Date Bought', ['3/4/2026'], ['dateOrder']],
  ['Date Bought', ['3/4/2026', '3/14/2026', '14/3/2026'], ['dateOrder']],
  ['Date Bought', ['3/4/2026', '3/14/2026'], []],
  ['Date Bought', ['4/4/2026'], []],
])('%s cells %j raise the questions %j', async (header, texts, expectedNames) => {
  const { openQuestions } = await planCsv(createColumnFile(header, texts));

  expect(getNames(openQuestions)).toEqual(expectedNames);
});

test('applies the chosen decimal separator', async () => {
  const answers = { decimalSeparator: ',' };

  const { totalCost } = await importCsv(createColumnFile('Cost', ['1.250']), { answers });

  expect(totalCost).toBe('1250.00');
});

test('has no total cost until the decimal separator is chosen', async () => {
  expect((await planCsv(createColumnFile('Cost', ['1.250']))).totalCost).toBeNull();
});

test('a sale date determines the order of the purchase dates', async () => {
  const { cards } = await importCsv([
    'Player,Date Bought,Sold For,Date Sold',
    'A,3/4/26,5,25/4/26',
  ]);

  expect(cards[0].purchaseDate).toBe('2026-04-03');
});

test('asks for every value that a row lacks', async () => {
  const { openQuestions } = await planCsv(['Player,Sold For', 'A,5'], { answers: {} });

  expect(getNames(openQuestions)).toEqual([
    'sport',
    'condition',
    'purchasePrice',
    'purchaseDate',
    'saleDate',
  ]);
});

test('an answer applies only to the rows that lack the value', async () => {
  const { cards } = await importCsv(createColumnFile('Cost', ['0', '']));

  expect(cards.map((card) => card.purchasePrice)).toEqual(['0.00', '1.00']);
});

test('reports a picked purchase date that is after the sale', async () => {
  const { failedRows } = await planCsv(['Player,Sold For,Date Sold', 'A,5,2025-12-31']);

  expect(failedRows[0].cause).toBe(
    'Sold Dec 31, 2025, before it was bought Jan 1, 2026 (the date you picked)',
  );
});

test.each([
  [['49999', '1'], false],
  [['49999', '2'], true],
])('quantities %j set hasTooManyCards to %s', async (quantities, hasTooManyCards) => {
  expect(await planCsv(createColumnFile('Qty', quantities))).toMatchObject({ hasTooManyCards });
});

test('creates no cards while a question is open', async () => {
  const plan = await planCsv(createColumnFile('Date Bought', ['3/4/2026']));

  await expect(createImportedCards(plan, DEFAULT_ANSWERS)).rejects.toThrow('answers.dateOrder');
});
