import { buildCard } from '../../../test/builders';
import { importCsv } from '../../../test/importPipeline';

const HEADER = 'Player,Cost,Date Bought,Sold For';
const ROW = 'J. Rivera,12.50,2026-03-14,';
const SOLD_ROW = `${ROW}40`;

/** Imports `firstRows`, then resolves to the result of importing `secondRows`. */
async function importTwice(firstRows, secondRows, { header = HEADER, answers } = {}) {
  const { cards } = await importCsv([header, ...firstRows], {
    answers: { dateOrder: 'monthFirst' },
  });
  return importCsv([header, ...secondRows], { storedCards: cards, answers });
}

test('identical rows are separate cards with consecutive import keys', async () => {
  const { cards } = await importCsv([HEADER, ROW, ROW]);

  expect(cards.map((card) => card.importKey)).toEqual([
    'j. rivera\n\n\n\n12.50\n2026-03-14:0',
    'j. rivera\n\n\n\n12.50\n2026-03-14:1',
  ]);
});

test('adds only the copy that the file has gained', async () => {
  expect(await importTwice([ROW, ROW], [ROW, ROW, ROW])).toMatchObject({
    existingCount: 2,
    cards: [{ importKey: expect.stringMatching(/:2$/) }],
  });
});

test('recognizes a row whose text contains a colon', async () => {
  const row = 'Rookie Stars: Rivera,12.50,2026-03-14,';

  expect(await importTwice([row], [row])).toMatchObject({ existingCount: 1, cards: [] });
});

test('adds the difference of a raised quantity', async () => {
  const result = await importTwice(['A,2'], ['A,5'], { header: 'Player,Qty' });

  expect(result).toMatchObject({ existingCount: 2, cardCount: 3 });
});

test('adds a fixed row that now repeats the purchase of a later row', async () => {
  const { cards } = await importTwice(['J. Rivera,trade,2026-03-14,40', ROW], [SOLD_ROW, ROW]);

  expect(cards).toMatchObject([{ status: 'Sold' }]);
});

test.each([
  ['sorted', [SOLD_ROW, ROW, 'A,1,,'], ['A,1,,', ROW, SOLD_ROW]],
  ['saved with other spellings', [ROW], ['j. rivera ,$12.5,3/14/26,']],
  ['given a missing cost', ['J. Rivera,,2026-03-14,'], [ROW]],
  ['given a missing cost and date', ['J. Rivera,,,'], [ROW]],
  ['given a sale', [ROW], [SOLD_ROW]],
])('adds nothing after the rows are %s', async (title, firstRows, secondRows) => {
  expect((await importTwice(firstRows, secondRows)).cards).toEqual([]);
});

test('adds nothing with other answers', async () => {
  const rows = ['A,,,', 'B,5,3/4/2026,'];
  const answers = {
    sport: 'Soccer',
    purchasePrice: '9.00',
    purchaseDate: '2026-06-06',
    dateOrder: 'dayFirst',
  };

  expect((await importTwice(rows, rows, { answers })).cards).toEqual([]);
});

test('adds nothing after an imported card is edited', async () => {
  const { cards } = await importCsv([HEADER, ROW]);
  const storedCards = [{ ...cards[0], playerName: 'Jo Rivera', purchasePrice: '99.00' }];

  expect((await importCsv([HEADER, ROW], { storedCards })).cards).toEqual([]);
});

test('ignores ids that are not UUIDs', async () => {
  const { cards } = await importTwice(['1,A'], ['1,B'], { header: 'id,Player' });

  expect(cards).toMatchObject([{ playerName: 'B', id: expect.stringMatching(/^[\da-f-]{36}$/) }]);
});

test('matches a stored card by its id', async () => {
  const card = buildCard();

  const result = await importCsv(['id,Player', `${card.id},Renamed`], { storedCards: [card] });

  expect(result).toMatchObject({ existingCount: 1, cards: [] });
});

test('adds a card with a new id that repeats a stored purchase', async () => {
  const [firstRow, secondRow] = [buildCard(), buildCard()].map((card) => `${card.id},A`);

  const { cards } = await importTwice([firstRow], [secondRow], { header: 'id,Player' });

  expect(cards).toHaveLength(1);
});

test('gives an id to only the first card of a quantity', async () => {
  const { id } = buildCard();

  const { cards } = await importCsv(['id,Player,Qty', `${id},A,2`]);

  expect(cards.map((card) => card.id === id)).toEqual([true, false]);
});

test('reports a row that repeats an id', async () => {
  const { id } = buildCard();

  expect(await importCsv(['id,Player', `${id},A`, `${id},B`])).toMatchObject({
    cards: [{ id, playerName: 'A' }],
    failedRows: [{ rowNumber: 3, cause: expect.stringContaining('repeats row 2') }],
  });
});
