const { expect, test } = require('@playwright/test');
const { addCard, fillFields, getText, pressButton, pressTab } = require('./actions');

const MIN_TARGET_SIZE = 44;

const getMinWidth = (locator) =>
  locator.evaluateAll((elements) =>
    Math.min(...elements.map((element) => element.getBoundingClientRect().width)),
  );

const getBars = (page) => page.getByRole('button', { name: / sales?$/ });

test('8. Status filter', async ({ page }) => {
  await page.goto('/');
  await addCard(page, { Player: 'J. Rivera' });
  await pressButton(page, 'Back');
  await addCard(page, { Player: 'D. Okafor' });
  await pressButton(page, 'Mark Listed');
  await pressButton(page, 'Back');
  await addCard(page, { Player: 'T. Brandt' });
  await pressButton(page, 'Sell');
  await fillFields(page, { 'Sale price': '50.00' });
  await pressButton(page, 'Confirm Sale');
  await pressButton(page, 'Back');
  await pressTab(page, 'Cards');
  const rows = page.getByRole('button', { name: /, (cost|profit|loss) / });
  await expect(rows).toHaveText([/Sold/, /Listed/, /Inventory/]);

  await pressTab(page, 'Listed');

  await expect(rows).toHaveText([/D\. Okafor/]);
});

test.describe('in a 320-point window', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(({ page }) => page.goto('/?seed=extreme'));

  test('the first and last segments are both fully visible', async ({ page }) => {
    await pressButton(page, 'See all');

    await expect(page.getByRole('tab', { name: 'All' })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('tab', { name: 'Recent Activity' })).toBeInViewport({ ratio: 1 });
  });

  test('each of the six bars is a full touch target', async ({ page }) => {
    await expect(getBars(page)).toHaveCount(6);

    expect(await getMinWidth(getBars(page))).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
  });

  test('a long amount above the last bar is fully visible', async ({ page }) => {
    await getBars(page).last().click();

    await expect(getText(page, '−$132,508.41 · 2 sales')).toBeInViewport({ ratio: 1 });
  });
});
