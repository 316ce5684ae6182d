const { expect, test } = require('@playwright/test');
const {
  fillFields,
  getButton,
  getField,
  getText,
  pressButton,
  pressTab,
  selectOption,
} = require('./actions');

async function saveEntry(page, expectedCount) {
  await pressButton(page, 'Save & Next');
  await expect(getText(page, `${expectedCount} added`)).toBeVisible();
  await expect(getField(page, 'Player')).toHaveValue('');
}

/** Logs each card with the keyboard focus that the previous save left, and two taps. */
async function addFurtherCards(page, lastNumber) {
  for (let number = 2; number <= lastNumber; number++) {
    await expect(getField(page, 'Player')).toBeFocused();
    await page.keyboard.insertText(`Player ${number}`);
    await getButton(page, /^Same as last/).click();
    await saveEntry(page, number);
  }
}

test.beforeEach(async ({ page }) => {
  await page.goto('/?insets=notch');
  await pressTab(page, 'Add');
  await pressButton(page, 'Bulk Add');
  await selectOption(page, 'Sport', 'Hockey');
  await selectOption(page, 'Condition', 'Graded');
});

test('7. Bulk Add carry-over', async ({ page }) => {
  await fillFields(page, { Player: 'A. Kovač', 'Purchase price': '10' });
  await saveEntry(page, 1);
  await fillFields(page, { Player: 'S. Dubois', 'Purchase price': '5' });
  await saveEntry(page, 2);

  await expect(page.getByRole('combobox')).toContainText(['Hockey', 'Graded']);
});

test('the whole form fits above the keyboard at 390×844', async ({ page }) => {
  const keyboardHeight = 336;
  const bottomInset = 34;
  await selectOption(page, 'Sport', 'Other');

  await page.setViewportSize({ width: 390, height: 844 - keyboardHeight + bottomInset });

  await expect(page.getByRole('combobox', { name: 'Sport' })).toBeInViewport({ ratio: 1 });
  await expect(getField(page, 'Purchase price')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save & Next')).toBeInViewport({ ratio: 1 });
});

test('a 60-card lot for 300.00 still costs 300.00 after one Undo', async ({ page }) => {
  test.slow();
  await pressButton(page, 'Lot price');
  await fillFields(page, { 'Lot price': '300' });
  await pressButton(page, 'Set Price');
  await expect(getField(page, 'Lot price')).toBeHidden();
  await fillFields(page, { Player: 'Player 1', Year: '2021', Brand: 'Upper Deck' });
  await saveEntry(page, 1);

  await addFurtherCards(page, 60);
  await pressButton(page, 'Undo Player 59');
  await pressButton(page, 'Done');
  await pressTab(page, 'Dashboard');

  await expect(getButton(page, 'Total Investment, $300.00')).toBeVisible();
  await expect(getText(page, '59 cards · 0 sold')).toBeVisible();
});
