const { test } = require('@playwright/test');
const { getButton, pressButton, pressTab } = require('../actions');
const { captureScreen, openApp } = require('./capture');

const SEEDS = ['sample', 'unsold', 'one-sale', 'net-loss', 'old-sales', 'extreme', '5000'];

const scrollToInventoryValue = (page) =>
  getButton(page, /^Inventory Value/).evaluate((element) => element.scrollIntoView());

test('Dashboard and Recent Activity, first launch', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'dashboard-empty');
  await scrollToInventoryValue(page);
  await captureScreen(page, 'dashboard-empty-scrolled');
  await pressTab(page, 'Cards');
  await pressTab(page, 'Recent Activity');
  await captureScreen(page, 'activity-empty');
});

for (const seed of SEEDS) {
  test(`Dashboard and Recent Activity, seed ${seed}`, async ({ page }) => {
    await openApp(page, { seed });
    await captureScreen(page, `dashboard-${seed}`);
    await scrollToInventoryValue(page);
    await captureScreen(page, `dashboard-${seed}-scrolled`);
    await pressButton(page, 'See all');
    await captureScreen(page, `activity-${seed}`);
  });
}

test('Dashboard, selected month', async ({ page }) => {
  await openApp(page, { seed: 'sample' });
  await page
    .getByRole('button', { name: / sales?$/ })
    .nth(2)
    .click();
  await captureScreen(page, 'dashboard-selected-month');
});

test('Recent Activity, no match', async ({ page }) => {
  await openApp(page, { seed: 'one-sale' });
  await pressButton(page, 'See all');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'activity-no-match');
});
