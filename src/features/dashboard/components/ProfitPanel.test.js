import { screen } from '@testing-library/react-native';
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
