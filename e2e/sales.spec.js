const { expect, test } = require('@playwright/test');
const {
  addCard,
  fillFields,
  getButton,
  getField,
  getText,
  pressButton,
  pressTab,
} = require('./actions');
const { openFeeProfiles, saveFeeProfile } = require('./saleActions');

const FEE_LABEL = 'eBay fee · 13% + $0.30, −$6.80';
const KEYBOARD_HEIGHT = 260;
const DONE_BAR_HEIGHT = 44;

async function setEbayRate(page, percent) {
  await openFeeProfiles(page);
  await saveFeeProfile(page, /^eBay,/, { Percent: percent, 'Fixed amount': '0.30' });
  await pressButton(page, 'Back');
}

async function confirmSale(page) {
  await pressButton(page, 'Confirm Sale');
  await expect(getButton(page, 'Confirm Sale')).toBeHidden();
}

async function expectVisibleAboveKeyboard(page, label) {
  const { width, height } = page.viewportSize();
  await expect(getField(page, label)).toBeFocused();

  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT - DONE_BAR_HEIGHT });

  await expect(getButton(page, 'Confirm Sale')).toBeInViewport({ ratio: 1 });
  await expect(getText(page, '+$29.20')).toBeInViewport({ ratio: 1 });
  await expect(getField(page, label)).toBeInViewport({ ratio: 1 });
}

test.use({ viewport: { width: 375, height: 667 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/?insets=status-bar');
  await setEbayRate(page, '13');
  await addCard(page, { 'Purchase price': '10.00' });
  await pressButton(page, 'Sell');
  await fillFields(page, { 'Sale price': '50.00', 'Shipping cost': '4.00' });
});

test('4. Live sale preview', async ({ page }) => {
  await expect(page.getByLabel(FEE_LABEL)).toBeVisible();
  await expect(page.getByLabel('Profit, +$29.20, 292% ROI')).toBeVisible();
});

test('5. Confirm a sale', async ({ page }) => {
  await confirmSale(page);

  await expect(getText(page, 'Sold')).toBeVisible();
  await pressButton(page, 'Back');
  await pressTab(page, 'Dashboard');
  await expect(getButton(page, 'Revenue, $50.00')).toBeVisible();
  await expect(getButton(page, 'Profit/Loss, +$29.20')).toBeVisible();
  await expect(getButton(page, 'ROI %, 292%')).toBeVisible();
});

test('6. Past sales keep their fees', async ({ page }) => {
  await confirmSale(page);
  await pressButton(page, 'Back');

  await setEbayRate(page, '20');

  await pressTab(page, 'Cards');
  await pressButton(page, /^J\. Rivera,/);
  await expect(page.getByLabel(FEE_LABEL)).toBeVisible();
});

test('11. Undo sale', async ({ page }) => {
  await confirmSale(page);

  await pressButton(page, 'Undo sale');
  await pressButton(page, 'Undo Sale');

  await expect(getText(page, 'Inventory')).toBeVisible();
  await pressButton(page, 'Back');
  await pressTab(page, 'Cards');
  await pressTab(page, 'Recent Activity');
  await expect(getButton(page, /Sale reverted/)).toBeVisible();
  await pressTab(page, 'Dashboard');
  await expect(getButton(page, 'Revenue, $0.00')).toBeVisible();
});

for (const label of ['Sale price', 'Shipping cost']) {
  test(`the profit, Confirm Sale and ${label} fit above the keyboard`, async ({ page }) => {
    await getField(page, label).focus();

    await expectVisibleAboveKeyboard(page, label);
  });
}

test('the profit, Confirm Sale and the typed fee fit above the keyboard', async ({ page }) => {
  await pressButton(page, FEE_LABEL);

  await expectVisibleAboveKeyboard(page, 'Fee from your statement');
});

test('Reset fee restores the calculated fee while the field has focus', async ({ page }) => {
  await pressButton(page, FEE_LABEL);
  await fillFields(page, { 'Fee from your statement': '8.2' });

  await pressButton(page, 'Reset fee');

  await expect(getButton(page, FEE_LABEL)).toBeVisible();
});

test('a backdrop tap asks before discarding the typed price', async ({ page }) => {
  await page.mouse.click(5, 5);

  await pressButton(page, 'Keep Editing');

  await expect(getField(page, 'Sale price')).toHaveValue('50.00');
});
