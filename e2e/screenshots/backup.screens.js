const { test } = require('@playwright/test');
const { unzipSync, zipSync } = require('fflate');
const { getButton, getText, pressButton } = require('../actions');
const {
  downloadBackup,
  openBackupScreen,
  openDeleteScreen,
  pickBackupFile,
  typeDeleteConfirmation,
} = require('../backupActions');
const { captureAboveKeyboard, captureScreen, openApp } = require('./capture');

function omitPhotos(file) {
  const entries = unzipSync(file.buffer, { filter: ({ name }) => name.endsWith('.json') });
  return { ...file, buffer: Buffer.from(zipSync(entries)) };
}

test('Backup, then the summary and progress of a restore', async ({ page }) => {
  await openApp(page, { seed: 'sample' });
  await openBackupScreen(page);
  await captureScreen(page, 'backup-none');
  const file = await downloadBackup(page);
  await captureScreen(page, 'backup-saved');

  await openApp(page, { seed: 'sample', storage: 'slow' });
  await openBackupScreen(page);
  await pickBackupFile(page, { ...file, buffer: file.buffer.subarray(0, 2000) });
  await captureScreen(page, 'restore-error');
  await pressButton(page, 'Back');
  await pickBackupFile(page, file);
  await getButton(page, 'Replace and Restore').waitFor();
  await captureScreen(page, 'restore-summary');
  await pressButton(page, 'Replace and Restore');
  await captureScreen(page, 'restore-busy');

  await openApp(page);
  await openBackupScreen(page);
  await captureScreen(page, 'backup-empty');
  await pickBackupFile(page, { ...omitPhotos(file), name: `${'Copy of '.repeat(12)}${file.name}` });
  await getButton(page, 'Restore').waitFor();
  await captureScreen(page, 'restore-missing-photos');
});

test('Backup and restore of a large collection', async ({ page }) => {
  test.slow();
  await openApp(page, { seed: '50000' });
  await openBackupScreen(page);
  const filePromise = downloadBackup(page);
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'backup-busy');
  await pickBackupFile(page, await filePromise);
  await captureScreen(page, 'restore-checking');
  await getButton(page, 'Replace and Restore').waitFor();
  await captureScreen(page, 'restore-summary-large');
});

test('Backup without free space', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.estimate = async () => ({ quota: 0, usage: 0 });
  });
  await openApp(page, { seed: '5000' });
  await openBackupScreen(page);
  await pressButton(page, 'Back Up Now');
  await captureScreen(page, 'backup-error');
});

test('Delete all data', async ({ page }) => {
  await openApp(page, { seed: 'sample', storage: 'slow' });
  await openDeleteScreen(page);
  await captureScreen(page, 'delete-all');
  await typeDeleteConfirmation(page);
  await captureScreen(page, 'delete-all-confirm');
  await captureAboveKeyboard(page, 'delete-all-typing');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'delete-all-busy');
});

test('Delete all data with a failed write', async ({ page }) => {
  await openApp(page, { seed: '5000', storage: 'write-error' });
  await openDeleteScreen(page);
  await typeDeleteConfirmation(page);
  await pressButton(page, 'Delete');
  await getText(page, "Couldn't save").waitFor();
  await captureScreen(page, 'delete-all-error');
});
