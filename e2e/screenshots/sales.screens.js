const { test } = require('@playwright/test');
const {
  addCard,
  fillFields,
  getButton,
  openPicker,
  pressButton,
  pressTab,
  selectOption,
} = require('../actions');
const { EXTREME_PROFILE, openFeeProfiles, saveFeeProfile } = require('../saleActions');
const { captureAboveKeyboard, captureScreen, openApp } = require('./capture');

async function openSellSheet(page) {
  await pressTab(page, 'Cards');
  await page
    .getByRole('button', { name: /Inventory.*, cost/ })
    .first()
    .click();
  await pressButton(page, 'Sell');
}

test('Sell sheet and the sale on Card Detail', async ({ page }) => {
  await openApp(page);
  await addCard(page);
  await captureScreen(page, 'sale-detail-unsold');
  await pressButton(page, 'Sell');
  await captureScreen(page, 'sale-empty');
  await fillFields(page, { 'Shipping cost': '4', 'Sale price': '50.00' });
  await captureScreen(page, 'sale-filled');
  await captureAboveKeyboard(page, 'sale-keyboard');
  await openPicker(page, 'Platform');
  await captureScreen(page, 'sale-picker');
  await page.getByRole('menuitem', { name: /^eBay/ }).click();
  await pressButton(page, 'Confirm Sale');
  await getButton(page, 'Confirm Sale').waitFor({ state: 'hidden' });
  await captureScreen(page, 'sale-detail-sold');
  await pressButton(page, 'Edit sale');
  await pressButton(page, /^eBay fee/);
  await fillFields(page, { 'Fee from your statement': '8.20' });
  await captureScreen(page, 'sale-typed-fee');
  await captureAboveKeyboard(page, 'sale-typed-fee-keyboard');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Undo sale');
  await captureScreen(page, 'sale-undo');
});

test('Sell sheet, errors', async ({ page }) => {
  await openApp(page, { seed: 'sample', storage: 'write-error' });
  await openSellSheet(page);
  await fillFields(page, { 'Shipping cost': '1,234' });
  await pressButton(page, 'Confirm Sale');
  await captureScreen(page, 'sale-invalid');
  await page.mouse.click(5, 5);
  await captureScreen(page, 'sale-discard');
  await pressButton(page, 'Keep Editing');
  await getButton(page, 'Keep Editing').waitFor({ state: 'hidden' });
  await fillFields(page, { 'Sale price': '5', 'Shipping cost': '4' });
  await pressButton(page, 'Confirm Sale');
  await captureScreen(page, 'sale-write-error');
});

test('Sell sheet, busy', async ({ page }) => {
  await openApp(page, { seed: 'sample', storage: 'slow' });
  await openSellSheet(page);
  await fillFields(page, { 'Sale price': '450' });
  await pressButton(page, 'Confirm Sale');
  await captureScreen(page, 'sale-busy');
});

test('Sell sheet, extreme content', async ({ page }) => {
  await openApp(page, { seed: 'extreme' });
  await openFeeProfiles(page);
  await saveFeeProfile(page, 'Add custom platform', EXTREME_PROFILE);
  await pressButton(page, 'Back');
  await openSellSheet(page);
  await fillFields(page, { 'Sale price': '1000000', 'Shipping cost': '1000000' });
  await selectOption(page, 'Platform', /^Worldwide/);
  await captureScreen(page, 'sale-extreme');
  await pressButton(page, 'Confirm Sale');
  await getButton(page, 'Confirm Sale').waitFor({ state: 'hidden' });
  await page.getByLabel(/^Loss, /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sale-detail-extreme');
});
