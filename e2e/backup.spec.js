const { expect, test } = require('@playwright/test');
const {
  addCard,
  chooseFile,
  createJpegFile,
  getButton,
  pressButton,
  pressTab,
} = require('./actions');
const {
  downloadBackup,
  openBackupScreen,
  openDeleteScreen,
  pickBackupFile,
  typeDeleteConfirmation,
} = require('./backupActions');

async function backUpPhotographedCard(page) {
  await page.goto('/');
  await pressTab(page, 'Add');
  await chooseFile(page, 'Take Photo', await createJpegFile(page, { width: 1000, height: 1400 }));
  await addCard(page);
  await pressButton(page, 'Back');
  await openBackupScreen(page);
  return downloadBackup(page);
}

const getImageWidths = (page) =>
  page.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth));

test('a backup restores a card and its photo after Delete all data', async ({ page }) => {
  const file = await backUpPhotographedCard(page);
  await pressButton(page, 'Back');

  await openDeleteScreen(page);
  await typeDeleteConfirmation(page);
  await pressButton(page, 'Delete');
  await expect(getButton(page, 'Add your first card')).toBeVisible();

  await openBackupScreen(page);
  await pickBackupFile(page, file);
  await pressButton(page, 'Restore');
  await expect(page.getByLabel('Total Investment, $12.50')).toBeVisible();

  await page.reload();
  await pressTab(page, 'Cards');
  await pressButton(page, /^J\. Rivera,/);
  await expect.poll(() => getImageWidths(page)).toContain(1000);
});

test('a truncated backup is refused', async ({ page }) => {
  const file = await backUpPhotographedCard(page);

  await pickBackupFile(page, { ...file, buffer: file.buffer.subarray(0, 2000) });

  await expect(page.getByText(/isn't a complete zip file/)).toBeVisible();
});

test('the recovery screen restores a backup', async ({ page }) => {
  const file = await backUpPhotographedCard(page);
  await page.goto('/?seed=5&storage=read-error');
  await pressButton(page, 'Try Again');

  await pickBackupFile(page, file);
  await pressButton(page, 'Replace and Restore');

  await expect(page.getByLabel('Total Investment, $12.50')).toBeVisible();
});
