const { test } = require('@playwright/test');
const { fillFields, getButton, pressButton, pressTab, selectOption } = require('../actions');
const { openFeeProfiles } = require('../saleActions');
const { captureScreen, openApp } = require('./capture');

async function openWithLongSymbol(page) {
  await openApp(page, { seed: 'extreme' });
  await pressTab(page, 'Settings');
  await pressButton(page, /^Currency symbol/);
  await fillFields(page, { 'Your own symbol': 'MXN$' });
  await pressButton(page, 'Save');
}

test('A four-character symbol in totals and lists', async ({ page }) => {
  await openWithLongSymbol(page);
  await pressTab(page, 'Dashboard');
  await captureScreen(page, 'currency-dashboard');
  await pressButton(page, 'See all');
  await captureScreen(page, 'currency-activity');
  await pressTab(page, 'All');
  await captureScreen(page, 'currency-cards');
  await openFeeProfiles(page);
  await captureScreen(page, 'currency-fees');
  await pressButton(page, /^eBay,/);
  await captureScreen(page, 'currency-fees-edit');
});

test('A four-character symbol in Edit Card and the Sell sheet', async ({ page }) => {
  await openWithLongSymbol(page);
  await pressTab(page, 'Cards');
  await pressButton(page, /^Maximiliano.*Inventory/);
  await pressButton(page, 'Edit card');
  await getButton(page, 'Purchase date').scrollIntoViewIfNeeded();
  await captureScreen(page, 'currency-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sell');
  await fillFields(page, { 'Shipping cost': '1250', 'Sale price': '1000000.00' });
  await captureScreen(page, 'currency-sale');
});

test('A four-character symbol in Bulk Add', async ({ page }) => {
  await openWithLongSymbol(page);
  await pressTab(page, 'Add');
  await pressButton(page, 'Bulk Add');
  await pressButton(page, 'Lot price');
  await fillFields(page, { 'Lot price': '1000000' });
  await pressButton(page, 'Set Price');
  await selectOption(page, 'Sport', 'Other');
  await selectOption(page, 'Condition', 'Graded');
  await fillFields(page, { Player: 'Maximiliano Featherstonehaugh', 'Sport name': 'Racing' });
  await pressButton(page, 'Save & Next');
  await fillFields(page, { 'Purchase price': '125000.00' });
  await captureScreen(page, 'currency-bulk');
  await getButton(page, /^Undo /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'currency-bulk-entries');
});
