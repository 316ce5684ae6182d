import { screen } from '@testing-library/react-native';
import { buildCard, buildListedCard, buildSoldCard } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { getCardRowNames } from '../../../../test/screenQueries';
import { openCard, pressButton, pressTab, typeText } from '../../../../test/userActions';

async function openCardsWithEachStatus() {
  await renderApp({
    cards: [
      buildCard({ playerName: 'J. Rivera', purchasePrice: '12.50' }),
      buildListedCard({ playerName: 'D. Okafor', brand: 'Panini', purchasePrice: '180.00' }),
      buildSoldCard({ playerName: 'T. Brandt' }),
    ],
  });
  await pressTab('Cards');
}

test('lists the newest card first', async () => {
  await openCardsWithEachStatus();

  expect(getCardRowNames()).toEqual(['T. Brandt', 'D. Okafor', 'J. Rivera']);
});

test('shows the profit on a sold row', async () => {
  await openCardsWithEachStatus();

  expect(screen.getByLabelText('T. Brandt, 2019 Topps, Sold, profit +$29.20')).toBeVisible();
});

test.each([
  ['All', '3 cards · $202.50 invested'],
  ['Inventory', '1 card · $12.50. With 1 listed: 2 · $192.50'],
  ['Listed', '1 card · $180.00'],
  ['Sold', '1 card · $50.00 revenue · +$29.20 profit'],
])('the %s header reads "%s"', async (segment, expected) => {
  await openCardsWithEachStatus();

  await pressTab(segment);

  expect(screen.getByText(expected)).toBeVisible();
});

test('search narrows the rows and the header', async () => {
  await openCardsWithEachStatus();

  await typeText('Search player or brand', 'panini');

  expect(getCardRowNames()).toEqual(['D. Okafor']);
  expect(screen.getByText('1 card · $180.00 invested')).toBeVisible();
});

test('sorts by the chosen order', async () => {
  await openCardsWithEachStatus();

  await pressButton('Sort');
  await pressButton('Player, A to Z');

  expect(getCardRowNames()).toEqual(['D. Okafor', 'J. Rivera', 'T. Brandt']);
});

test('shows a change made on Card Detail after going back', async () => {
  await openCardsWithEachStatus();

  await openCard('J. Rivera');
  await pressButton('Mark Listed');
  await pressButton('Back');

  expect(screen.getByLabelText('J. Rivera, 2019 Topps, Listed, cost $12.50')).toBeVisible();
});

test('says when a search has no match', async () => {
  await openCardsWithEachStatus();

  await typeText('Search player or brand', 'zzz');

  expect(screen.getByText('No matches')).toBeVisible();
});

test('says when a filter is empty', async () => {
  await renderApp({ cards: [buildCard()] });

  await pressTab('Cards');
  await pressTab('Sold');

  expect(screen.getByText('No cards here yet.')).toBeVisible();
});
