const { expect, test } = require('@playwright/test');
const {
  addCard,
  fillCardForm,
  getButton,
  getField,
  getText,
  pressButton,
  pressTab,
} = require('./actions');

test.beforeEach(({ page }) => page.goto('/'));

test('1. Empty start', async ({ page }) => {
  await expect(page.getByRole('button', { name: /, (\$0\.00|0|—)$/ })).toHaveCount(7);
  await expect(getButton(page, 'Add your first card')).toBeVisible();
});

test('2. Add a card', async ({ page }) => {
  await addCard(page);

  await page.reload();

  await pressButton(page, 'Inventory Value, $12.50');
  await expect(getButton(page, 'J. Rivera, 2019 Topps, Inventory, cost $12.50')).toBeVisible();
});

test('3. Missing price', async ({ page }) => {
  await pressTab(page, 'Add');
  await fillCardForm(page, { 'Purchase price': '' });

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Enter what you paid. 0 is OK.');
  await pressTab(page, 'Cards');
  await expect(getText(page, 'No cards here yet.')).toBeVisible();
});

test('Save scrolls to an error below the viewport', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await pressTab(page, 'Add');
  await getField(page, 'Player').fill('J. Rivera');

  await pressButton(page, 'Save');

  await expect(getText(page, 'Choose a sport.')).toBeInViewport();
});

test('a wide window shows the app in a phone frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();

  await page.getByLabel('Data').selectOption('sample');

  await expect(page.frameLocator('iframe').getByText('40 cards · 16 sold')).toBeVisible();
});

test('a list of 5,000 cards mounts only the rows near the viewport', async ({ page }) => {
  await page.goto('/?seed=5000');
  await pressTab(page, 'Cards');
  const rows = page.getByLabel(/, (cost|profit|loss) /);
  await rows.first().hover();

  await page.mouse.wheel(0, 2000);
  await page.waitForTimeout(1500);

  expect(await rows.count()).toBeLessThan(60);
});
