const { expect, test } = require('@playwright/test');
const { addCard, fillFields, getButton, getField, pressButton, pressTab } = require('./actions');

const WIDTH = 320;
const HEIGHT = 568;
const KEYBOARD_HEIGHT = 253;
const PREVIEW_URL = '/?insets=status-bar&fontScale=1.3';

test.use({ viewport: { width: WIDTH, height: HEIGHT } });

test('Sale price stays visible above the keyboard', async ({ page }) => {
  await page.goto(PREVIEW_URL);
  await addCard(page);
  await pressButton(page, 'Sell');
  await fillFields(page, { 'Sale price': '50.00' });

  await page.setViewportSize({ width: WIDTH, height: HEIGHT - KEYBOARD_HEIGHT });

  await expect(getField(page, 'Sale price')).toBeInViewport({ ratio: 1 });
});

test('a seven-digit amount leaves the player name readable', async ({ page }) => {
  await page.goto(`${PREVIEW_URL}&seed=extreme`);
  await pressTab(page, 'Cards');

  const playerName = getButton(page, /^Maximiliano.*Inventory/).getByText(/^Maximiliano/);

  expect((await playerName.boundingBox()).width).toBeGreaterThan(WIDTH / 2);
});
