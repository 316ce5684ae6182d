import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildCard, buildSoldCard } from '../../../../test/builders';
import { advanceClock, setClock } from '../../../../test/clock';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';
import { colors } from '../../../theme/theme';

const renderOctoberLossAndDecemberGain = () =>
  renderApp({
    cards: [
      buildSoldCard(
        { purchasePrice: '100.00', purchaseDate: '2026-09-01' },
        { saleDate: '2026-10-15' },
      ),
      buildSoldCard({}, { saleDate: '2026-12-20' }),
    ],
  });

const getBarMonths = () =>
  screen.getAllByLabelText(/ sales?$/).map((bar) => bar.props.accessibilityLabel.split(' ')[0]);

const setWindow = (overrides) =>
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1, ...overrides } });

beforeEach(() => setWindow());

test.each([
  [390, 1, 40],
  [320, 1, 36],
  [320, 1.3, 28],
])(
  'at window width %d and font scale %d, a six-digit loss has font size %d',
  async (width, fontScale, fontSize) => {
    setWindow({ width, fontScale });

    await renderApp({ cards: [buildSoldCard({ purchasePrice: '1000000.00' }), buildSoldCard()] });

    const hero = screen.getByLabelText('Profit/Loss, −$999,931.60');
    expect(within(hero).getByText('−$999,931.60')).toHaveStyle({ fontSize });
  },
);

test('shows a net loss with a minus sign, in red', async () => {
  await renderOctoberLossAndDecemberGain();

  expect(screen.getByText('−$31.60')).toHaveStyle({ color: colors.loss });
});

test('starts with the amount of the last month that has a sale', async () => {
  await renderOctoberLossAndDecemberGain();

  expect(screen.getByLabelText('December 2026, +$29.20, 1 sale')).toBeSelected();
  expect(screen.getByText('+$29.20 · 1 sale')).toBeVisible();
});

test.each([
  ['October 2026, −$60.80, 1 sale', '−$60.80 · 1 sale'],
  ['November 2026, $0.00, 0 sales', '$0.00 · no sales'],
])('pressing the bar "%s" shows "%s"', async (barLabel, expected) => {
  await renderOctoberLossAndDecemberGain();

  await pressButton(barLabel);

  expect(screen.getByText(expected)).toBeVisible();
});

test('says when no card has been sold', async () => {
  await renderApp({ cards: [buildCard()] });

  expect(screen.getByText('No sales yet')).toBeVisible();
});

test('counts a sale older than six months in Profit/Loss but not in the chart', async () => {
  await renderApp({
    cards: [buildSoldCard({ purchaseDate: '2026-07-01' }, { saleDate: '2026-07-31' })],
  });

  expect(screen.getByLabelText('Profit/Loss, +$29.20')).toBeVisible();
  expect(screen.getByText('No sales in the last six months')).toBeVisible();
});

test('advances the months when the app stays open across the end of a month', async () => {
  setClock('2027-01-31T23:59:00');
  await renderOctoberLossAndDecemberGain();

  await advanceClock(90 * 1000);

  expect(getBarMonths()).toEqual([
    'September',
    'October',
    'November',
    'December',
    'January',
    'February',
  ]);
});
