import Papa from 'papaparse';
import { buildCard, buildListedCard, buildSoldCard } from '../../../test/builders';
import { formatCardsCsv } from './cardsCsv';

const formatRow = (card) => formatCardsCsv([card], { hasHeader: false });
const exportCells = (card) => Papa.parse(formatCardsCsv([card]), { header: true }).data[0];

test('writes a byte order mark and the 17 column names for no cards', () => {
  expect(formatCardsCsv([])).toBe(
    '\uFEFFid,player,year,brand,sport,cardType,condition,grade,purchasePrice,purchaseDate,' +
      'status,salePrice,platform,fee,shipping,profit,saleDate\r\n',
  );
});

test('writes every cell of a sold card', () => {
  const card = buildSoldCard({
    id: 'card-1',
    cardType: 'Chrome',
    condition: 'Graded',
    gradeLabel: 'PSA 9',
  });

  expect(formatRow(card)).toBe(
    'card-1,J. Rivera,2019,Topps,Baseball,Chrome,Graded,PSA 9,10.00,2026-12-06,' +
      'Sold,50.00,eBay,6.80,4.00,29.20,2027-01-05\r\n',
  );
});

test('leaves the cells of absent values empty', () => {
  const card = buildListedCard({ id: 'card-1', year: null, brand: '' });

  expect(formatRow(card)).toBe(
    'card-1,J. Rivera,,,Baseball,,Raw-NearMint,,10.00,2026-12-06,Listed,,,,,,\r\n',
  );
});

test.each([
  ['Racing', 'Racing'],
  ['', 'Other'],
])('writes sport Other with sportOther %j as %j', (sportOther, expectedCell) => {
  expect(exportCells(buildCard({ sport: 'Other', sportOther })).sport).toBe(expectedCell);
});

test.each([
  ['Rivera, Jr.', ',"Rivera, Jr.",'],
  ['J. "Rocket" Rivera', ',"J. ""Rocket"" Rivera",'],
  ['J.\nRivera', ',"J.\nRivera",'],
])('quotes the player %j', (playerName, expectedText) => {
  expect(formatRow(buildCard({ playerName }))).toContain(expectedText);
});

test('writes an amount without a thousands separator', () => {
  expect(formatRow(buildCard({ purchasePrice: '1078.95' }))).toContain(',1078.95,');
});

test('keeps a negative profit a number', () => {
  expect(formatRow(buildSoldCard({ purchasePrice: '47.65' }))).toContain(',-8.45,');
});

test.each(['=1+1', '+1', '-8.45', '@SUM(A1)', '\tRivera', '\rRivera', '=1\n+2', "'=1+1"])(
  'prefixes the text %j with an apostrophe',
  (playerName) => {
    expect(exportCells(buildCard({ playerName })).player).toBe(`'${playerName}`);
  },
);

test.each(["'89 Rookie", 'A-Rod', 'Dončić'])('leaves the text %j unchanged', (playerName) => {
  expect(exportCells(buildCard({ playerName })).player).toBe(playerName);
});

test('escapes a formula in every text column', () => {
  const card = buildSoldCard(
    { id: '=1', playerName: '=2', brand: '=3', sportOther: '=4', cardType: '=5', gradeLabel: '=6' },
    { platformNameAtSale: '=7' },
  );

  expect(exportCells(card)).toMatchObject({
    id: "'=1",
    player: "'=2",
    brand: "'=3",
    sport: "'=4",
    cardType: "'=5",
    grade: "'=6",
    platform: "'=7",
  });
});
