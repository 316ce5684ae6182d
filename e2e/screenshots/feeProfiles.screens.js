const { test } = require('@playwright/test');
const { fillFields, getButton, pressButton } = require('../actions');
const { EXTREME_PROFILE, openFeeProfiles, saveFeeProfile } = require('../saleActions');
const { captureAboveKeyboard, captureScreen, openApp } = require('./capture');

test('Fee profiles', async ({ page }) => {
  await openApp(page, { storage: 'slow' });
  await openFeeProfiles(page);
  await captureScreen(page, 'fees-list');
  await pressButton(page, 'Add custom platform');
  await captureAboveKeyboard(page, 'fees-add-keyboard');
  await fillFields(page, { Name: 'ebay', Percent: '60', 'Fixed amount': '101' });
  await pressButton(page, 'Save');
  await captureScreen(page, 'fees-invalid');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^eBay,/);
  await captureScreen(page, 'fees-edit');
  await fillFields(page, { Percent: '13' });
  await pressButton(page, 'Save');
  await captureScreen(page, 'fees-busy');
});

test('Fee profiles, archived and extreme content', async ({ page }) => {
  await openApp(page);
  await openFeeProfiles(page);
  await pressButton(page, /^StockX,/);
  await pressButton(page, 'Archive');
  await saveFeeProfile(page, 'Add custom platform', EXTREME_PROFILE);
  await getButton(page, /^StockX,/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'fees-extreme');
  await pressButton(page, /^Worldwide/);
  await captureScreen(page, 'fees-edit-custom');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'fees-delete');
});
