const { test } = require('@playwright/test');
const { getText, pressButton, pressTab } = require('../actions');
const { captureScreen, openApp } = require('./capture');

test('Cards, empty', async ({ page }) => {
  await openApp(page);
  await pressTab(page, 'Cards');
  await pressTab(page, 'Listed');
  await captureScreen(page, 'cards-empty');
});

test('Cards and Card Detail', async ({ page }) => {
  await openApp(page, { seed: 'sample' });
  await pressTab(page, 'Cards');
  await captureScreen(page, 'cards-all');
  await pressTab(page, 'Sold');
  await captureScreen(page, 'cards-sold');
  await pressTab(page, 'Inventory');
  await pressButton(page, 'Sort');
  await captureScreen(page, 'cards-sort');
  await pressButton(page, 'Cancel');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'cards-no-match');
  await pressButton(page, 'Clear search');
  await pressTab(page, 'Listed');
  await page
    .getByRole('button', { name: /Listed, cost/ })
    .first()
    .click();
  await captureScreen(page, 'detail-listed');
  await getText(page, 'Added').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-history');
  await pressButton(page, 'View photo');
  await captureScreen(page, 'detail-photo-viewer');
});

test('Cards and Card Detail, extreme content', async ({ page }) => {
  await openApp(page, { seed: 'extreme' });
  await pressTab(page, 'Cards');
  await captureScreen(page, 'cards-extreme');
  await pressButton(page, /^Maximiliano.*Inventory/);
  await captureScreen(page, 'detail-extreme');
  await getText(page, 'Paid').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'detail-extreme-scrolled');
  await pressButton(page, 'Delete card');
  await captureScreen(page, 'detail-delete');
});
