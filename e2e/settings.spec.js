const { readFile } = require('node:fs/promises');
const { expect, test } = require('@playwright/test');
const { addCard, fillFields, getButton, getText, pressButton, pressTab } = require('./actions');

/** Exports from any tab and returns the name and the lines of the downloaded file. */
async function exportCsvFile(page) {
  await pressTab(page, 'Settings');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, /^Export CSV/);
  const download = await downloadPromise;
  const text = await readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), lines: text.trimEnd().split('\r\n') };
}

async function addCards(page, playerNames) {
  for (const playerName of playerNames) {
    await addCard(page, { Player: playerName });
    await pressButton(page, 'Back');
  }
}

test('9. CSV export', async ({ page }) => {
  await page.goto('/');
  await addCards(page, ['J. Rivera, Jr.', 'K. Tanaka', 'A. Kovač']);

  const { fileName, lines } = await exportCsvFile(page);

  expect(fileName).toMatch(/^cards-\d{4}-\d{2}-\d{2}\.csv$/);
  expect(lines).toEqual([
    expect.stringMatching(/^\uFEFFid,player,year,/),
    expect.stringContaining(',"J. Rivera, Jr.",2019,'),
    expect.stringContaining(',K. Tanaka,2019,'),
    expect.stringContaining(',A. Kovač,2019,'),
  ]);
});

test('exports one row for each of 5,000 cards', async ({ page }) => {
  await page.goto('/?seed=5000');

  const { lines } = await exportCsvFile(page);

  expect(lines).toHaveLength(5001);
});

test('keeps a custom currency symbol after a reload', async ({ page }) => {
  await page.goto('/');
  await pressTab(page, 'Settings');
  await pressButton(page, /^Currency symbol/);
  await fillFields(page, { 'Your own symbol': 'R$' });
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Currency symbol/)).toContainText('R$');

  await page.reload();

  await expect(getText(page, 'R$0.00')).toBeVisible();
});

test('keeps the usage statistics switch on after a reload', async ({ page }) => {
  await page.goto('/');
  await pressTab(page, 'Settings');
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();

  await page.reload();
  await pressTab(page, 'Settings');

  await expect(page.getByRole('switch')).toBeChecked();
});
