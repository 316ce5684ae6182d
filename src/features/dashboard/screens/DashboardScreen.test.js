import { screen, within } from '@testing-library/react-native';
import { buildCard, buildListedCard, buildSoldCard } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { getCardRowNames } from '../../../../test/screenQueries';
import { getField, openCard, pressButton, pressTab, typeText } from '../../../../test/userActions';
import { selectDashboard } from '../dashboardSelectors';

const SEARCH_LABEL = 'Search player or brand';

const renderDashboard = () =>
  renderApp({
    cards: [
      buildCard({ purchasePrice: '12.50', photoPath: 'photos/rivera.jpg' }),
      buildListedCard({ playerName: 'D. Okafor', purchasePrice: '180.00' }),
      buildSoldCard({ playerName: 'T. Brandt' }),
    ],
  });

test.each([
  ['Profit/Loss, +$29.20', 'Sold', ['T. Brandt']],
  ['Total Investment, $202.50', 'All', ['T. Brandt', 'D. Okafor', 'J. Rivera']],
  ['Revenue, $50.00', 'Sold', ['T. Brandt']],
  ['ROI %, 292%', 'Sold', ['T. Brandt']],
  ['Avg Profit per Sold Card, +$29.20', 'Sold', ['T. Brandt']],
  ['Inventory Count, 2', 'Inventory', ['J. Rivera']],
  ['Inventory Value, $192.50', 'Inventory', ['J. Rivera']],
])('"%s" opens the %s segment with search cleared', async (tileLabel, segment, expectedNames) => {
  await renderDashboard();
  await pressTab('Cards');
  await pressTab('Listed');
  await typeText(SEARCH_LABEL, 'zzz');
  await pressTab('Dashboard');

  await pressButton(tileLabel);

  expect(screen.getByRole('tab', { name: segment })).toBeSelected();
  expect(getField(SEARCH_LABEL)).toHaveDisplayValue('');
  expect(getCardRowNames()).toEqual(expectedNames);
});

test('counts all cards and sold cards in the subtitle', async () => {
  await renderDashboard();

  expect(screen.getByText('3 cards · 1 sold')).toBeVisible();
});

test('Inventory Count says how many cards are listed', async () => {
  await renderDashboard();

  expect(screen.getByLabelText('Inventory Count, 2')).toHaveTextContent(/1 listed/);
});

test('Inventory Count shows the photo of an unsold card', async () => {
  await renderDashboard();

  const tile = screen.getByLabelText('Inventory Count, 2');

  expect(within(tile).getByTestId('card-thumbnail')).toBeVisible();
});

test('lists the latest three events', async () => {
  await renderDashboard();

  const rows = screen.getAllByLabelText(/12:00 PM$/);

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'T. Brandt, Sold on eBay, +$29.20, 12:00 PM',
    'T. Brandt, Added, $10.00, 12:00 PM',
    'D. Okafor, Listed, 12:00 PM',
  ]);
});

test('an event opens its card', async () => {
  await renderDashboard();

  await pressButton(/^D. Okafor, Listed/);

  expect(screen.getByRole('heading', { name: 'D. Okafor' })).toBeVisible();
});

test('See all opens Recent Activity', async () => {
  await renderDashboard();

  await pressButton('See all');

  expect(screen.getByRole('tab', { name: 'Recent Activity' })).toBeSelected();
});

test('shows a change made on Card Detail after going back', async () => {
  await renderDashboard();

  await pressButton(/^D. Okafor, Listed/);
  await pressButton('Back to Inventory');
  await pressButton('Back');

  expect(screen.getByLabelText('Inventory Count, 2')).toHaveTextContent(/0 listed/);
});

test('does not recompute while another screen is focused', async () => {
  await renderDashboard();
  await openCard('J. Rivera');
  selectDashboard.resetRecomputations();

  await pressButton('Mark Listed');

  expect(selectDashboard.recomputations()).toBe(0);
});

test('Import a spreadsheet opens Import CSV on first launch', async () => {
  await renderApp();

  await pressButton('Import a spreadsheet');

  expect(screen.getByRole('heading', { name: 'Import CSV' })).toBeVisible();
});
