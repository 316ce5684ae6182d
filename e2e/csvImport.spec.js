const path = require('node:path');
const { expect, test } = require('@playwright/test');
const {
  chooseFile,
  getButton,
  getText,
  pressButton,
  pressTab,
  selectOption,
} = require('./actions');

const FILE_PATH = path.join(__dirname, '../test/fixtures/personal-sheet.csv');

async function openPreview(page) {
  await page.goto('/');
  await pressTab(page, 'Settings');
  await pressButton(page, /^Import CSV/);
  await chooseFile(page, 'Choose File', FILE_PATH);
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await selectOption(page, 'Condition for 2 rows', 'Raw · Near Mint');
  await pressButton(page, 'Import 3 cards');
  await expect(getText(page, '3 cards imported')).toBeVisible();
});

test('imported cards appear in Cards', async ({ page }) => {
  await pressButton(page, 'View Cards');

  await expect(getText(page, '3 cards · $1,314.00 invested')).toBeVisible();
  await expect(getButton(page, /^Alvarez, Jr\..*Sold, profit \+\$137\.60/)).toBeVisible();
});

test('the same file adds nothing after a reload', async ({ page }) => {
  await openPreview(page);

  await expect(page.getByLabel('Already here, 3')).toBeVisible();
  await expect(getText(page, 'Nothing new to import from this file.')).toBeVisible();
});
