const path = require('node:path');
const { test } = require('@playwright/test');
const {
  chooseFile,
  fillFields,
  getButton,
  getText,
  openPicker,
  pressButton,
  pressTab,
  selectOption,
} = require('../actions');
const { captureAboveKeyboard, captureScreen, openApp } = require('./capture');

const getFixturePath = (name) => path.join(__dirname, '../../test/fixtures', name);

function createFile(name, lines, encoding = 'utf8') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n'), encoding) };
}

function createExtremeFile() {
  const rows = Array.from({ length: 50000 }, (element, index) => {
    const cost = index % 10 === 9 ? 'traded for two boxes and a signed jersey' : '1000000';
    return `Maximiliano Featherstonehaugh-Castellanos ${index},${cost},2026-03-14,Racing,BGS 9.5,0,2026-04-01,Card show`;
  });
  return createFile('every-card-i-have-bought-since-1998-final-v2.csv', [
    'Player,Purchase Price (USD),Acquisition Date,Classification,Grade,Sold For,Date Sold,Platform',
    ...rows,
  ]);
}

async function openImport(page, options) {
  await openApp(page, options);
  await pressTab(page, 'Settings');
  await pressButton(page, /^Import CSV/);
}

async function captureSection(page, title, name) {
  await getText(page, title).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test('Import CSV from intro to done', async ({ page }) => {
  await openImport(page);
  await captureScreen(page, 'import-intro');
  await chooseFile(page, 'Choose File', getFixturePath('personal-sheet.csv'));
  await captureScreen(page, 'import-question');
  await selectOption(page, 'Condition for 2 rows', 'Raw · Near Mint');
  await captureSection(page, 'Columns', 'import-ready');
  await captureSection(page, 'First cards', 'import-first-cards');
  await pressButton(page, 'Show all columns');
  await captureSection(page, 'Columns', 'import-all-columns');
  await openPicker(page, 'Purchase price');
  await captureScreen(page, 'import-column-picker');
  await page.getByRole('menuitem', { name: 'Cost', exact: true }).click();
  await pressButton(page, 'Import 3 cards');
  await captureScreen(page, 'import-done');

  await openImport(page);
  await chooseFile(page, 'Choose File', getFixturePath('personal-sheet.csv'));
  await captureScreen(page, 'import-nothing-new');
});

test('Import CSV questions', async ({ page }) => {
  await openImport(page);
  const lines = ['Name;Cost;Date Bought;Sold For', 'J. Rivera;1.250;03/04/2026;', 'A. Kovač;;;20'];
  await chooseFile(page, 'Choose File', createFile('my-cards.csv', lines));
  await pressButton(page, 'Answer 7 questions to import');
  await captureScreen(page, 'import-open-questions');
  await fillFields(page, { 'Purchase price for 1 row': '1,234' });
  await captureAboveKeyboard(page, 'import-typing-price');
  await chooseFile(page, 'Change', createFile('karten.csv', ['Spieler;Preis', 'A. Kovač;12']));
  await captureScreen(page, 'import-unknown-columns');
});

test('Import CSV refusals', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, 'Choose File', createFile('my-cards.xlsx', ['PK\u0003\u0004']));
  await captureScreen(page, 'import-not-csv');
  const lines = ['Player,Cost', 'L. Muñoz,64'];
  await chooseFile(page, 'Choose Another File', createFile('my-cards.csv', lines, 'latin1'));
  await captureScreen(page, 'import-not-utf8');
  const bulkLines = ['Player,Qty', 'Commons,40000', 'Inserts,20000'];
  await chooseFile(page, 'Choose Another File', createFile('bulk.csv', bulkLines));
  await captureScreen(page, 'import-too-many-cards');
});

test('Import CSV progress and extreme content', async ({ page }) => {
  test.slow();
  await openImport(page, { storage: 'slow' });
  await chooseFile(page, 'Choose File', createExtremeFile());
  await captureScreen(page, 'import-reading');
  await getButton(page, 'Import 45,000 cards').waitFor();
  await captureScreen(page, 'import-extreme');
  await captureSection(page, 'How it was read', 'import-extreme-cards');
  await pressButton(page, 'Show all 5,000 rows');
  await captureScreen(page, 'import-all-failed-rows');
  await pressButton(page, 'Close');
  await pressButton(page, 'Import 45,000 cards');
  await captureScreen(page, 'import-importing');
  await getButton(page, 'View Cards').waitFor();
  await captureScreen(page, 'import-extreme-done');
});
