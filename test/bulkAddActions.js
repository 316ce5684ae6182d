import { renderApp } from './renderApp';
import { fillFields, openBulkAdd, pressButton } from './userActions';

/** Opens Bulk Add with Hockey and Graded carried over from an earlier visit. */
export async function renderBulkAdd() {
  const services = await renderApp({
    settings: { lastBulkSport: 'Hockey', lastBulkCondition: 'Graded' },
  });
  await openBulkAdd();
  return services;
}

export async function addEntry(playerName, purchasePrice, textsByLabel) {
  await fillFields({ Player: playerName, 'Purchase price': purchasePrice, ...textsByLabel });
  await pressButton('Save & Next');
}

/** Adds one entry per price, named "Player 1", "Player 2" and so on. */
export async function addEntries(purchasePrices) {
  for (const [index, purchasePrice] of purchasePrices.entries()) {
    await addEntry(`Player ${index + 1}`, purchasePrice);
  }
}
