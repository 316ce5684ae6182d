const { test } = require('@playwright/test');
const {
  chooseFile,
  createJpegFile,
  fillCardForm,
  fillFields,
  getButton,
  openPicker,
  pressButton,
  pressTab,
} = require('../actions');
const { captureAboveKeyboard, captureScreen, openApp } = require('./capture');

async function openAddCard(page, options) {
  await openApp(page, options);
  await pressTab(page, 'Add');
}

test('Add Card', async ({ page }) => {
  await openAddCard(page);
  await captureScreen(page, 'add-empty');
  await fillFields(page, { Year: '219', Brand: 'To' });
  await captureAboveKeyboard(page, 'add-typing', { hasTabBar: true });
  await pressButton(page, 'Save');
  await captureScreen(page, 'add-errors');
  await fillCardForm(page);
  await chooseFile(page, 'Take Photo', await createJpegFile(page, { width: 1400, height: 1000 }));
  await getButton(page, 'Retake Photo').waitFor();
  await captureScreen(page, 'add-filled');
  await pressButton(page, 'Clear form');
  await captureScreen(page, 'add-clear');
  await pressButton(page, 'Keep Editing');
  await pressButton(page, 'Save');
  await captureScreen(page, 'detail-landscape-photo');
});

test('Add Card pickers', async ({ page }) => {
  await openAddCard(page);
  await pressButton(page, 'Purchase date');
  await captureScreen(page, 'add-date-picker');
  await pressButton(page, 'Cancel');
  await openPicker(page, 'Sport');
  await captureScreen(page, 'add-sport-picker');
});

test('Add Card errors from the device', async ({ page }) => {
  await openAddCard(page, { camera: 'denied', storage: 'write-error' });
  await pressButton(page, 'Take Photo');
  await captureScreen(page, 'add-camera-denied');
  await chooseFile(page, 'Choose from Library', 'package.json');
  await fillCardForm(page);
  await pressButton(page, 'Save');
  await captureScreen(page, 'add-save-failed');
});

test('Add Card while saving', async ({ page }) => {
  await openAddCard(page, { storage: 'slow' });
  await pressButton(page, 'Take Photo');
  await captureScreen(page, 'add-busy');
});

test('Edit Card', async ({ page }) => {
  await openApp(page, { seed: 'extreme' });
  await pressTab(page, 'Cards');
  await pressButton(page, /^Maximiliano.*Inventory/);
  await pressButton(page, 'Edit card');
  await captureScreen(page, 'edit-extreme');
  await fillFields(page, { Year: '2020' });
  await pressButton(page, 'Back');
  await captureScreen(page, 'edit-discard');
});
