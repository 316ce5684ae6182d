const { test } = require('@playwright/test');
const {
  fillCardForm,
  fillFields,
  getButton,
  pressButton,
  pressTab,
  selectOption,
} = require('../actions');
const { captureAboveKeyboard, captureScreen, openApp } = require('./capture');

async function openBulkAdd(page, options) {
  await openApp(page, options);
  await pressTab(page, 'Add');
  await pressButton(page, 'Bulk Add');
}

test('Bulk Add with a lot', async ({ page }) => {
  await openBulkAdd(page);
  await captureScreen(page, 'bulk-empty');
  await pressButton(page, 'Lot price');
  await fillFields(page, { 'Lot price': '100' });
  await captureAboveKeyboard(page, 'bulk-lot-price');
  await pressButton(page, 'Set Price');
  await selectOption(page, 'Sport', 'Basketball');
  await selectOption(page, 'Condition', 'Raw · Near Mint');
  await pressButton(page, 'Date');
  await page.getByLabel('Calendar').fill('2025-11-28');
  await pressButton(page, 'Set Date');
  await page.getByLabel('Calendar').waitFor({ state: 'hidden' });
  for (const playerName of ['S. Dubois', 'A. Kovač', 'E. Lindqvist', 'M. Tremblay']) {
    await fillFields(page, {
      Player: playerName,
      Year: '2021',
      Brand: 'Panini',
      'Card type or set': 'Prizm Silver',
    });
    await pressButton(page, 'Save & Next');
  }
  await captureAboveKeyboard(page, 'bulk-typing');
  await getButton(page, 'Show all').scrollIntoViewIfNeeded();
  await captureScreen(page, 'bulk-entries');
  await pressButton(page, 'Show all');
  await captureScreen(page, 'bulk-all-entries');
  await pressButton(page, 'Close');
  await pressButton(page, 'Lot $100.00');
  await captureScreen(page, 'bulk-lot-summary');
});

test('Bulk Add while saving', async ({ page }) => {
  await openBulkAdd(page, { storage: 'slow' });
  await fillCardForm(page);
  await pressButton(page, 'Save & Next');
  await captureScreen(page, 'bulk-busy');
});

test('Bulk Add errors and extreme content', async ({ page }) => {
  await openBulkAdd(page, { camera: 'denied' });
  await pressButton(page, 'Lot price');
  await fillFields(page, { 'Lot price': '1000000' });
  await pressButton(page, 'Set Price');
  await selectOption(page, 'Sport', 'Other');
  await selectOption(page, 'Condition', 'Graded');
  await fillFields(page, { Year: '219', 'Purchase price': '1,234' });
  await pressButton(page, 'Save & Next');
  await captureScreen(page, 'bulk-errors');
  await pressButton(page, 'Add photo');
  await captureScreen(page, 'bulk-photo-options');
  await pressButton(page, 'Take Photo');
  await getButton(page, 'Open Settings').waitFor();
  await captureScreen(page, 'bulk-camera-denied');
  await pressButton(page, 'Done');
  await captureScreen(page, 'bulk-discard');
});
