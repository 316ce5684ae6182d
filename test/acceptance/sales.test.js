import { screen } from '@testing-library/react-native';
import { buildCard, buildListedCard } from '../builders';
import { renderApp } from '../renderApp';
import { openFeeProfiles, saveFeeProfile } from '../saleActions';
import { readStoredCards } from '../storedData';
import { fillFields, openCard, pressButton, pressTab } from '../userActions';

async function setEbayRate(percent) {
  await openFeeProfiles();
  await saveFeeProfile(/^eBay,/, { Percent: percent, 'Fixed amount': '0.30' });
  await pressButton('Back');
}

async function enterSale(card = buildCard()) {
  const services = await renderApp({ cards: [card] });
  await setEbayRate('13');
  await openCard();
  await pressButton('Sell');
  await fillFields({ 'Sale price': '50.00', 'Shipping cost': '4.00' });
  return services;
}

test('4. Live sale preview', async () => {
  await enterSale();

  expect(screen.getByLabelText('eBay fee · 13% + $0.30, −$6.80')).toBeVisible();
  expect(screen.getByLabelText('Profit, +$29.20, 292% ROI')).toBeVisible();
});

test('5. Confirm a sale', async () => {
  await enterSale();

  await pressButton('Confirm Sale');
  await pressButton('Back');

  expect(screen.getByLabelText(/^J\. Rivera, .*Sold/)).toBeVisible();
  await pressTab('Dashboard');
  expect(screen.getByLabelText('Revenue, $50.00')).toBeVisible();
  expect(screen.getByLabelText('Profit/Loss, +$29.20')).toBeVisible();
  expect(screen.getByLabelText('ROI %, 292%')).toBeVisible();
});

test('6. Past sales keep their fees', async () => {
  await enterSale();
  await pressButton('Confirm Sale');
  await pressButton('Back');

  await setEbayRate('20');

  await openCard();
  expect(screen.getByLabelText('eBay fee · 13% + $0.30, −$6.80')).toBeVisible();
});

test('11. Undo sale', async () => {
  const services = await enterSale(buildListedCard());
  await pressButton('Confirm Sale');

  await pressButton('Undo sale');
  await pressButton('Undo Sale');

  expect(await readStoredCards(services)).toMatchObject([{ status: 'Listed', sale: null }]);
  await pressButton('Back');
  await pressTab('Recent Activity');
  expect(screen.getByText(/^Sale reverted/)).toBeVisible();
  await pressTab('Dashboard');
  expect(screen.getByLabelText('Revenue, $0.00')).toBeVisible();
});
