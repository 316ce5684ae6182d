import { buildCard } from '../../../test/builders';
import { searchCards } from './cardSearch';

const CARDS = [
  buildCard({ playerName: 'J. Rivera', brand: 'Topps' }),
  buildCard({ playerName: 'Dončić', brand: 'Panini' }),
  buildCard({ playerName: "O'Neal", brand: 'Topps' }),
  buildCard({ playerName: 'émile (RC)', brand: '' }),
];

const getNames = (cards) => cards.map((card) => card.playerName);

test.each([
  ['doncic', ['Dončić']],
  ['O’Neal', ["O'Neal"]],
  ['oneal', ["O'Neal"]],
  ['rivera topps', ['J. Rivera']],
  [' TOPPS ', ['J. Rivera', "O'Neal"]],
  ['(', ['émile (RC)']],
  ['.*', []],
])('searching for "%s" finds %j', (query, expected) => {
  expect(getNames(searchCards(CARDS, query))).toEqual(expected);
});
