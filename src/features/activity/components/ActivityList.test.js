import { screen } from '@testing-library/react-native';
import { buildCardAddedAt } from '../../../../test/activityBuilders';
import { buildCard, buildCards, buildSaleTerms, buildSoldCard } from '../../../../test/builders';
import { advanceClock, setClock } from '../../../../test/clock';
import { renderApp } from '../../../../test/renderApp';
import { changeAppState, pressButton, pressTab, typeText } from '../../../../test/userActions';
import { cardsReducer, revertSale, sellCard } from '../../cards/cardsSlice';

async function openRecentActivity(cards) {
  await renderApp({ cards });
  await pressTab('Cards');
  await pressTab('Recent Activity');
}

const getRowLabels = () =>
  screen.queryAllByLabelText(/ [AP]M$/).map((row) => row.props.accessibilityLabel);

const getDayHeadings = () =>
  screen.getAllByText(/^(Today|Yesterday|.*, \d{4})$/).map((heading) => heading.props.children);

test('lists the newest event first', async () => {
  await openRecentActivity([
    buildCardAddedAt('2027-01-09T10:06', { playerName: 'A. Kovač' }),
    buildCardAddedAt('2027-01-08T18:31', { playerName: 'L. Muñoz' }),
  ]);

  expect(getRowLabels()).toEqual([
    'A. Kovač, Added, $10.00, 10:06 AM',
    'L. Muñoz, Added, $10.00, 6:31 PM',
  ]);
});

test('shows one heading per day', async () => {
  await openRecentActivity([
    buildCardAddedAt('2026-12-06T09:00'),
    buildCardAddedAt('2027-01-08T23:59'),
    buildCardAddedAt('2027-01-09T00:00'),
    buildCardAddedAt('2027-01-09T11:00'),
  ]);

  expect(getDayHeadings()).toEqual(['Today', 'Yesterday', 'Dec 6, 2026']);
});

test('says when it shows only the last 50 events', async () => {
  await openRecentActivity(buildCards(51));

  expect(screen.getByText('Last 50 events')).toBeVisible();
});

test('shows the platform and profit only on the sale that was not undone', async () => {
  const soldCard = buildSoldCard();
  const secondTerms = buildSaleTerms({ platformNameAtSale: 'Mercari', shippingCost: '0.00' });
  const actions = [revertSale(soldCard.id), sellCard(soldCard.id, secondTerms)];
  const [cards] = actions.reduce(cardsReducer, [[soldCard]]);

  await openRecentActivity(cards);

  expect(getRowLabels()).toEqual([
    'J. Rivera, Sold on Mercari, +$33.20, 12:00 PM',
    'J. Rivera, Sale reverted, 12:00 PM',
    'J. Rivera, Sold, then undone, 12:00 PM',
    'J. Rivera, Added, $10.00, 12:00 PM',
  ]);
});

test('shows the events of a card that was opened from a row and changed', async () => {
  await openRecentActivity([buildCard()]);

  await pressButton(/^J. Rivera, Added/);
  await pressButton('Mark Listed');
  await pressButton('Back to Inventory');
  await pressButton('Back');

  expect(getRowLabels()).toEqual([
    'J. Rivera, Back to Inventory, 12:00 PM',
    'J. Rivera, Listed, 12:00 PM',
    'J. Rivera, Added, $10.00, 12:00 PM',
  ]);
});

test('search finds events that are older than the last 50', async () => {
  await openRecentActivity([
    buildCardAddedAt('2026-12-06T09:00', { playerName: 'L. Dončić' }),
    ...buildCards(50),
  ]);

  await typeText('Search player or brand', 'doncic');

  expect(getRowLabels()).toEqual(['L. Dončić, Added, $10.00, 9:00 AM']);
  expect(screen.getByText('1 event')).toBeVisible();
});

test('says when a search has no match', async () => {
  await openRecentActivity([buildCard()]);

  await typeText('Search player or brand', 'zzz');

  expect(screen.getByText('No matches')).toBeVisible();
});

test('says when there is no activity', async () => {
  await openRecentActivity([]);

  expect(screen.getByText('No activity yet.')).toBeVisible();
});

test('has no Sort button', async () => {
  await openRecentActivity([buildCard()]);

  expect(screen.queryByRole('button', { name: 'Sort' })).toBeNull();
});

test('Today becomes Yesterday when the app stays open across midnight', async () => {
  setClock('2027-01-09T23:59:00');
  await openRecentActivity([buildCard()]);

  await advanceClock(90 * 1000);

  expect(getDayHeadings()).toEqual(['Yesterday']);
});

test('Today becomes Yesterday when the app resumes on the next day', async () => {
  await openRecentActivity([buildCard()]);

  setClock('2027-01-10T08:00:00');
  await changeAppState('active');

  expect(getDayHeadings()).toEqual(['Yesterday']);
});
