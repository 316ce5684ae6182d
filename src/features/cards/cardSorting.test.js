import { buildCard } from '../../../test/builders';
import { sortCards } from './cardSorting';

const CARDS = [
  buildCard({ playerName: 'J. Rivera', purchasePrice: '9.00' }),
  buildCard({ playerName: 'Dončić', purchasePrice: '100.00' }),
  buildCard({ playerName: "O'Neal", purchasePrice: '20.00' }),
  buildCard({ playerName: 'émile (RC)', purchasePrice: '0.00' }),
];

const getNames = (cards) => cards.map((card) => card.playerName);

test.each([
  ['newest', ['émile (RC)', "O'Neal", 'Dončić', 'J. Rivera']],
  ['oldest', ['J. Rivera', 'Dončić', "O'Neal", 'émile (RC)']],
  ['player', ['Dončić', 'émile (RC)', 'J. Rivera', "O'Neal"]],
  ['price', ['Dončić', "O'Neal", 'J. Rivera', 'émile (RC)']],
])('sorts by %s', (sortOrder, expected) => {
  expect(getNames(sortCards(CARDS, sortOrder))).toEqual(expected);
});
