const fs = require('node:fs/promises');
const { expect } = require('@playwright/test');
const { chooseFile, fillFields, getText, pressButton, pressTab } = require('./actions');

async function openSettingsRow(page, name) {
  await pressTab(page, 'Settings');
  await pressButton(page, name);
}

const openBackupScreen = (page) => openSettingsRow(page, /^Back up and restore/);
const openDeleteScreen = (page) => openSettingsRow(page, /^Delete all data/);

/** Presses Back Up Now and returns the saved file as a file payload. */
async function downloadBackup(page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Back Up Now');
  // The toast can expire before the browser has stored the download.
  await expect(getText(page, 'Backup saved')).toBeVisible();
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/zip',
    buffer: await fs.readFile(await download.path()),
  };
}

const pickBackupFile = (page, file) => chooseFile(page, /^Restore from a backup/i, file);

async function typeDeleteConfirmation(page) {
  await pressButton(page, 'Delete All Data');
  await fillFields(page, { 'Type DELETE to confirm': 'DELETE' });
}

module.exports = {
  downloadBackup,
  openBackupScreen,
  openDeleteScreen,
  pickBackupFile,
  typeDeleteConfirmation,
};
