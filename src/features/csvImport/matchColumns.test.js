import omitBy from 'lodash/omitBy';
import { assignColumn, matchColumns } from './matchColumns';

function getMatches(headers, cells = []) {
  return omitBy(matchColumns({ headers, rows: [{ cells }] }), (index) => index === null);
}

test.each([
  ['PLAYER_NAME', 'playerName'],
  ['Player / Athlete', 'playerName'],
  ['Cost (USD)', 'purchasePrice'],
  ['Your cost, $', 'purchasePrice'],
  ['cost-basis-in-pennies', 'purchasePrice'],
  ['purchased_at', 'purchaseDate'],
  ['Card #', 'cardNumber'],
  ['Qty.', 'quantity'],
])('matches "%s" to %s', (header, field) => {
  expect(getMatches([header])).toEqual({ [field]: 0 });
});

test.each([
  'Price',
  'price-in-pennies',
  'Market Value',
  'Current Value',
  'Asking Price',
  'Start Price',
  'Sold Proceeds',
  'Total Price',
  'Count',
  'Population',
  'Source',
  'Fee %',
  'Item #',
  '#',
  '',
])('does not match "%s"', (header) => {
  expect(getMatches([header])).toEqual({});
});

test('prefers Player to Name', () => {
  expect(getMatches(['Name', 'Player'])).toEqual({ playerName: 1 });
});

test.each([
  ['eBay', 'platform'],
  ['5/2/2026', 'saleDate'],
])('matches a Sold On column that holds "%s" to %s', (cell, field) => {
  expect(getMatches(['Sold On'], [cell])).toEqual({ [field]: 0 });
});

test('assigning a column removes it from its previous field', () => {
  const columns = assignColumn({ purchasePrice: null, salePrice: 3 }, 'purchasePrice', 3);

  expect(columns).toEqual({ purchasePrice: 3, salePrice: null });
});
