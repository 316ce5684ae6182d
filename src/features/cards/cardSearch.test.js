import { buildCard } from '../../../test/builders';
import { searchCards, sortCards } from './cardSearch';

const CARDS = [
  buildCard({ playerName: 'J. Rivera', brand: 'Topps', purchasePrice: '9.00' }),
  buildCard({ playerName: 'Dončić', brand: 'Panini', purchasePrice: '100.00' }),
  buildCard({ playerName: "O'Neal", brand: 'Topps', purchasePrice: '20.00' }),
  buildCard({ playerName: 'émile (RC)', brand: '', purchasePrice: '0.00' }),
];

const getNames = (cards) => cards.map((card) => card.playerName);

test.each([
  ['doncic', ['Dončić']],
  ['O’Neal', ["O'Neal"]],
  ['rivera topps', ['J. Rivera']],
  [' TOPPS ', ['J. Rivera', "O'Neal"]],
  ['(', ['émile (RC)']],
  ['.*', []],
])('searching for "%s" finds %j', (query, expected) => {
  expect(getNames(searchCards(CARDS, query))).toEqual(expected);
});

test.each([
  ['newest', ['émile (RC)', "O'Neal", 'Dončić', 'J. Rivera']],
  ['oldest', ['J. Rivera', 'Dončić', "O'Neal", 'émile (RC)']],
  ['player', ['Dončić', 'émile (RC)', 'J. Rivera', "O'Neal"]],
  ['price', ['Dončić', "O'Neal", 'J. Rivera', 'émile (RC)']],
])('sorts by %s', (sortOrder, expected) => {
  expect(getNames(sortCards(CARDS, sortOrder))).toEqual(expected);
});
