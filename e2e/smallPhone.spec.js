const { expect, test } = require('@playwright/test');
const { addCard, fillFields, getButton, getField, pressButton, pressTab } = require('./actions');

const WIDTH = 320;
const HEIGHT = 568;
const KEYBOARD_HEIGHT = 253;

test.use({ viewport: { width: WIDTH, height: HEIGHT } });

for (const fontScale of [1, 1.3]) {
  test(`Sale price stays visible above the keyboard at font scale ${fontScale}`, async ({
    page,
  }) => {
    await page.goto(`/?insets=status-bar&fontScale=${fontScale}`);
    await addCard(page);
    await pressButton(page, 'Sell');
    await fillFields(page, { 'Sale price': '15000.00' });

    await page.setViewportSize({ width: WIDTH, height: HEIGHT - KEYBOARD_HEIGHT });

    await expect(getField(page, 'Sale price')).toBeInViewport({ ratio: 1 });
  });
}

test('a seven-digit amount leaves the player name readable at font scale 1.3', async ({ page }) => {
  await page.goto('/?seed=extreme&fontScale=1.3');
  await pressTab(page, 'Cards');

  const playerName = getButton(page, /^Maximiliano.*Inventory/).getByText(/^Maximiliano/);

  expect((await playerName.boundingBox()).width).toBeGreaterThan(WIDTH / 2);
});
