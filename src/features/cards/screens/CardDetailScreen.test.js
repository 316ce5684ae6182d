import { fireEvent, screen } from '@testing-library/react-native';
import { buildCard, buildListedCard, buildSoldCard } from '../../../../test/builders';
import { settleApp } from '../../../../test/clock';
import { renderApp } from '../../../../test/renderApp';
import { readStoredCards } from '../../../../test/storedData';
import { openCard, pressButton } from '../../../../test/userActions';

async function openDetail(card) {
  const services = await renderApp({ cards: [card] });
  await openCard();
  return services;
}

test.each([
  'Paid, $10.00',
  'Held, 34 days',
  'eBay break-even, $11.99',
  'Sport, Racing',
  'Condition, Graded',
  'Grade, PSA 9',
  'Purchased, Dec 6, 2026',
])('shows "%s"', async (label) => {
  await openDetail(
    buildCard({ sport: 'Other', sportOther: 'Racing', condition: 'Graded', gradeLabel: 'PSA 9' }),
  );

  expect(screen.getByLabelText(label)).toBeVisible();
});

test.each([
  'Sale price, $50.00',
  'eBay fee · 13% + $0.30, −$6.80',
  'Shipping, −$4.00',
  'Purchase price, −$10.00',
  'Profit, +$29.20, 292% ROI',
])('shows "%s" for a sold card', async (label) => {
  await openDetail(buildSoldCard());

  expect(screen.getByLabelText(label)).toBeVisible();
});

test.each([
  ['Fee as entered, −$8.20', { feePercentAtSale: null, feeFixedAtSale: null, feeAmount: '8.20' }],
  ['No platform fee, $0.00', { feePercentAtSale: '0', feeFixedAtSale: '0.00' }],
])('shows "%s" instead of a rate', async (label, terms) => {
  await openDetail(buildSoldCard({}, terms));

  expect(screen.getByLabelText(label)).toBeVisible();
});

test('stops counting days held at the sale', async () => {
  await openDetail(buildSoldCard({}, { saleDate: '2026-12-07' }));

  expect(screen.getByLabelText('Held, 1 day')).toBeVisible();
});

test('Mark Listed shows in the status and in the history', async () => {
  await openDetail(buildCard());

  await pressButton('Mark Listed');

  expect(screen.getAllByText('Listed')).toHaveLength(2);
});

test('Back to Inventory unlists the card', async () => {
  const services = await openDetail(buildListedCard());

  await pressButton('Back to Inventory');

  expect(await readStoredCards(services)).toMatchObject([{ status: 'Inventory' }]);
});

test('cancelling the confirmation keeps the card', async () => {
  const services = await openDetail(buildCard());

  await pressButton('Delete card');
  await pressButton('Cancel');

  expect(await readStoredCards(services)).toHaveLength(1);
});

test('warns that deleting a sold card changes the totals', async () => {
  await openDetail(buildSoldCard());

  await pressButton('Delete card');

  expect(screen.getByText(/your totals will change/)).toBeOnTheScreen();
});

test('ignores Delete while the cancelled dialog is closing', async () => {
  const services = await openDetail(buildCard());
  await pressButton('Delete card');

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await settleApp();

  expect(await readStoredCards(services)).toHaveLength(1);
});
