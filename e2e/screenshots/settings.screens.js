const { test } = require('@playwright/test');
const { fillFields, getText, pressButton, pressTab } = require('../actions');
const { captureAboveKeyboard, captureScreen, openApp } = require('./capture');

async function openSettings(page, options) {
  await openApp(page, options);
  await pressTab(page, 'Settings');
}

/** Runs in the page. Leaves the write of every export chunk after `chunkCount` pending. */
function suspendExportAfter(chunkCount) {
  let writeCount = 0;
  Blob.prototype.arrayBuffer = async () =>
    writeCount++ < chunkCount ? new ArrayBuffer(0) : new Promise(() => {});
}

/** Runs in the page. Rejects the write of every export chunk. */
function failExport() {
  Blob.prototype.arrayBuffer = () => Promise.reject(new Error('Injected export error'));
}

test('Settings with no cards', async ({ page }) => {
  await openSettings(page);
  await captureScreen(page, 'settings-empty');
  await pressButton(page, /^Export CSV/);
  await captureScreen(page, 'settings-export-header-only');
});

test('Settings with cards and a custom currency symbol', async ({ page }) => {
  await openSettings(page, { seed: 'sample' });
  await captureScreen(page, 'settings');
  await pressButton(page, /^Currency symbol/);
  await captureScreen(page, 'settings-currency');
  await fillFields(page, { 'Your own symbol': '-1' });
  await pressButton(page, 'Save');
  await captureAboveKeyboard(page, 'settings-currency-error');
  await fillFields(page, { 'Your own symbol': 'WWWW' });
  await captureScreen(page, 'settings-currency-custom');
  await pressButton(page, 'Save');
  await page.getByRole('switch').click();
  await getText(page, /^FlipSleeve \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-statistics-on');
});

test('Settings during a failed and a large export', async ({ page }) => {
  await openSettings(page, { seed: 5000 });
  await page.evaluate(failExport);
  await pressButton(page, /^Export CSV/);
  await captureScreen(page, 'settings-export-error');
  await getText(page, "Couldn't export").waitFor({ state: 'hidden' });
  await page.evaluate(suspendExportAfter, 15);
  await pressButton(page, /^Export CSV/);
  await captureScreen(page, 'settings-export-progress');
});
