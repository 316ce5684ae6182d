import { fireEvent, screen } from '@testing-library/react-native';
import { buildCard } from './builders';
import { settleApp } from './clock';
import { renderApp } from './renderApp';
import { getPicker } from './screenQueries';
import { readStoredCards } from './storedData';
import { fillFields, openCard, pressButton, pressTab } from './userActions';

/** Launches the app on the stored `data`, by default one card that cost 10.00, and taps Sell. */
export async function renderSellSheet(data) {
  const services = await renderApp({ cards: [buildCard()], ...data });
  await openCard();
  await pressButton('Sell');
  return services;
}

export async function renderFilledSheet(salePrice, shippingCost = '') {
  const services = await renderSellSheet();
  await fillFields({ 'Sale price': salePrice, 'Shipping cost': shippingCost });
  return services;
}

export async function openFeeProfiles() {
  await pressTab('Settings');
  await pressButton(/^Fee profiles/);
}

/** Opens the profile sheet with the button `name` and saves `textsByLabel`. */
export async function saveFeeProfile(name, textsByLabel) {
  await pressButton(name);
  await fillFields(textsByLabel);
  await pressButton('Save');
}

/** Opens the platform picker and returns the accessibility label of each option. */
export async function readPlatformOptions() {
  fireEvent.press(getPicker('Platform'));
  await settleApp();
  return screen.getAllByRole('menuitem').map((option) => option.props.accessibilityLabel);
}

export async function readStoredSale(services) {
  const [card] = await readStoredCards(services);
  return card.sale;
}
