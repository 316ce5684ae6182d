import { importCsv } from '../../../test/importPipeline';

const importRow = (cells) =>
  importCsv([
    `Player\t${Object.keys(cells).join('\t')}`,
    `J. Rivera\t${Object.values(cells).join('\t')}`,
  ]);

test.each([
  [{ Cost: '-5' }, 'Cost "-5" is negative'],
  [{ Cost: '1000000.01' }, 'Cost "1000000.01" is over 1,000,000'],
  [{ 'Cost in cents': '18.50' }, 'Cost in cents "18.50" is not an amount in cents'],
  [{ Year: '19' }, 'Year "19" is not valid. Use 1860–2028'],
  [{ Brand: '#REF!' }, 'Brand "#REF!" is a formula error'],
  [{ 'Date Bought': '2027-01-10' }, 'Date Bought "2027-01-10" is in the future'],
  [{ Qty: '0' }, 'Qty "0" is not a whole number from 1 to 50000'],
  [{ Qty: '2.5' }, 'Qty "2.5" is not a whole number from 1 to 50000'],
  [{ Qty: '1e6' }, 'Qty "1e6" is not a whole number from 1 to 50000'],
  [{ Qty: '1000000' }, 'Qty "1000000" is not a whole number from 1 to 50000'],
  [{ Status: 'Traded' }, 'Status "Traded" is not Inventory, Listed or Sold'],
  [{ Status: 'Sold' }, 'Status "Sold" needs a sale price'],
  [{ 'Date Sold': '2026-05-02' }, 'Date Sold "2026-05-02" needs a sale price'],
  [
    { Status: 'Listed', 'Sale Price': '40' },
    'Status "Listed" says unsold, but the row has a sale price or date',
  ],
  [{ 'Sold For': '4', Fees: '5' }, 'Fees "5" is more than the sale price'],
  [
    { 'Date Bought': '2026-05-03', 'Sold For': '4', 'Date Sold': '2026-05-02' },
    'Sold May 2, 2026, before it was bought May 3, 2026',
  ],
])('reports %j', async (cells, cause) => {
  expect(await importRow(cells)).toMatchObject({
    cards: [],
    failedRows: [{ rowNumber: 2, name: 'J. Rivera', cause }],
  });
});

test.each([
  [{ Cost: ' $ -  ' }, { purchasePrice: '0.00' }],
  [{ 'Cost in cents': '1,850' }, { purchasePrice: '18.50' }],
  [{ 'Cost in cents': '1.850' }, { purchasePrice: '18.50' }],
  [{ Year: '2019.0' }, { year: 2019 }],
  [{ Sport: 'nba' }, { sport: 'Basketball', sportOther: '' }],
  [{ Sport: 'Baseball Cards' }, { sport: 'Baseball' }],
  [{ Status: 'for sale' }, { status: 'Listed', events: [{ type: 'Added' }, { type: 'Listed' }] }],
  [{ 'Sold For': '$0.00', Fees: '0.30' }, { status: 'Inventory' }],
  [{ 'Sold For': '0', Status: 'Sold' }, { status: 'Sold' }],
  [{ 'Sold For': '5' }, { sale: { saleDate: '2027-01-01' } }],
])('reads %j as %j', async (cells, expectedCard) => {
  expect((await importRow(cells)).cards).toMatchObject([expectedCard]);
});

test('a sold row keeps its own fee and platform name', async () => {
  const { cards } = await importRow({
    'Sold For': '50',
    Platform: 'Whatnot',
    Fees: '5.75',
    Shipping: '4',
  });

  expect(cards[0].sale).toMatchObject({
    platformId: null,
    platformNameAtSale: 'Whatnot',
    feePercentAtSale: null,
    feeAmount: '5.75',
    profit: '39.25',
  });
});

test.each([
  ['EBAY', '7.03', "1 row sold with no fee: the platform's fee profile is used."],
  ['Card show', '0.00', '1 row sold with no fee and no matching fee profile: the fee is 0.'],
])('a sale on %s without a fee gets the fee %s', async (platform, feeAmount, note) => {
  expect(await importRow({ 'Sold For': '50', Platform: platform })).toMatchObject({
    cards: [{ sale: { feeAmount } }],
    notes: [note],
  });
});

test('shortens a description that is too long for its field', async () => {
  expect(await importCsv(['Title,Cost', `${'🏒'.repeat(81)},5`])).toMatchObject({
    cards: [{ playerName: `${'🏒'.repeat(79)}…` }],
    notes: ['1 row with text too long for its field: shortened to fit.'],
  });
});

test('reports a row without a name', async () => {
  const { failedRows } = await importCsv(['Name,Cost', '-,5']);

  expect(failedRows).toEqual([{ rowNumber: 2, name: '', cause: 'Name is empty' }]);
});

test('skips a row that holds only the results of copied formulas', async () => {
  expect(await importCsv(['Player,Cost,Fees,Profit', ',,$0.00,$0.00'])).toMatchObject({
    failedRows: [],
    skippedRows: [{ rowNumber: 2, cause: 'Has nothing in the matched columns' }],
  });
});

test('accepts a delimiter at the end of every row but the header', async () => {
  expect((await importCsv(['Player,Cost', 'A,5,', 'B,7,'])).totalCost).toBe('12.00');
});

test('reports a row whose unquoted comma moves its cells', async () => {
  const { failedRows } = await importCsv(['Player,Cost,Sold For', 'A,5,', 'B,$1,250.00,', 'C,7,']);

  expect(failedRows).toMatchObject([{ rowNumber: 3, cause: expect.stringMatching(/more cells/) }]);
});

test('reports an unquoted thousands comma in a row with a missing last cell', async () => {
  const { failedRows } = await importCsv(['Player,Cost,Sold For', 'B,$1,250.00']);

  expect(failedRows).toMatchObject([
    { cause: expect.stringContaining('"$1,250.00" could be one amount or two') },
  ]);
});

test.each([
  'Total,,,12',
  'TOTALS:,2,,12',
  ',,Grand total,12',
  'March subtotal,,,12',
  'Grand Total Spent,,,12',
  '2026 Total Cost,,,12',
  'Total,,2026-03-14,12',
])('skips the total row "%s"', async (row) => {
  expect(await importCsv(['Player,Set,Date Bought,Cost', row])).toMatchObject({
    cards: [],
    skippedRows: [{ rowNumber: 2 }],
  });
});

test.each([
  '2005 Topps Total,,,12',
  'Net Marvels M. Hale,,,12',
  'Total,Prizm,,12',
  'J. Rivera,Topps Total,,12',
  'A. Totaller,,,12',
])('imports the card "%s"', async (row) => {
  expect((await importCsv(['Player,Set,Date Bought,Cost', row])).cards).toHaveLength(1);
});
