const { test } = require('@playwright/test');
const { getButton, pressButton } = require('../actions');
const { downloadBackup, openBackupScreen, pickBackupFile } = require('../backupActions');
const { captureScreen, openApp } = require('./capture');

/** Runs in the page. Breaks a method that the Dashboard's chart calls while it renders. */
function failChartRender() {
  Object.assign(Array.prototype, {
    findLastIndex() {
      throw new Error('Injected render error');
    },
  });
}

test('Render error', async ({ page }) => {
  await page.addInitScript(failChartRender);
  await openApp(page, { seed: 'one-sale' });
  await getButton(page, 'Try Again').waitFor();
  await captureScreen(page, 'startup-render-error');
});

test('Loading', async ({ page }) => {
  await page.goto('/?storage=slow');
  await page.getByLabel('Opening your collection').waitFor();
  await captureScreen(page, 'startup-loading');
});

test('Recovery', async ({ page }) => {
  await openApp(page, { seed: 'sample' });
  await openBackupScreen(page);
  const file = await downloadBackup(page);

  await openApp(page, { storage: 'read-error' });
  await captureScreen(page, 'startup-recovery');
  await pressButton(page, 'Try Again');
  await captureScreen(page, 'startup-recovery-options');
  await pressButton(page, 'Delete All Data');
  await captureScreen(page, 'startup-recovery-delete');
  await pressButton(page, 'Cancel');
  await pickBackupFile(page, file);
  await getButton(page, 'Replace and Restore').waitFor();
  await captureScreen(page, 'startup-recovery-restore');
});
