import { screen } from '@testing-library/react-native';
import { advanceClock, delayCalls } from '../../../../test/clock';
import { failWrites } from '../../../../test/fakeStorage';
import { readFixture } from '../../../../test/importPipeline';
import { relaunchApp, renderApp } from '../../../../test/renderApp';
import { getCardRowNames, getFocusedFieldLabel } from '../../../../test/screenQueries';
import { readStoredCards } from '../../../../test/storedData';
import {
  fillFields,
  pressButton,
  pressSystemBack,
  pressTab,
  selectDate,
  selectOption,
} from '../../../../test/userActions';

const HEADER = 'Player,Sport,Condition,Cost,Date Bought';
const COMPLETE_FILE = `${HEADER}\nJ. Rivera,Baseball,NM,12.50,2026-03-14`;

let services;

async function openImport() {
  await pressTab('Settings');
  await pressButton(/Import CSV/);
}

async function chooseFile(text, buttonName = 'Choose File') {
  services.documentPicker.pickFile.mockResolvedValueOnce({ name: 'cards.csv', size: text.length });
  services.documentPicker.readText.mockResolvedValueOnce(text);
  await pressButton(buttonName);
}

beforeEach(async () => {
  services = await renderApp();
  services.storage.setMany.mockClear();
  await openImport();
});

test('previews the counts and the total cost', async () => {
  await chooseFile(readFixture('personal-sheet.csv'));

  expect(screen.getByLabelText('Total cost, $1,314.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Need a fix, 1')).toBeOnTheScreen();
});

test('lists the rows left out with their causes', async () => {
  await chooseFile(readFixture('personal-sheet.csv'));

  expect(screen.getByText('Row 7 · K. Tanaka')).toBeOnTheScreen();
  expect(screen.getByText('Cost "trade" is not an amount')).toBeOnTheScreen();
  expect(screen.getByText('Row 9 · Total')).toBeOnTheScreen();
});

test('previews a card as it will be stored', async () => {
  await chooseFile(COMPLETE_FILE);

  expect(
    screen.getByLabelText(/^J\. Rivera.*cost \$12\.50.*Near Mint\sBought Mar 14, 2026$/),
  ).toBeOnTheScreen();
});

test('stores nothing before the user confirms', async () => {
  await chooseFile(COMPLETE_FILE);
  await pressButton('Back');

  expect(services.storage.setMany).not.toHaveBeenCalled();
});

test('stores several pages of cards in one commit', async () => {
  await chooseFile(`${HEADER},Qty\nJ. Rivera,Baseball,NM,1,2026-03-14,250`);
  await pressButton('Import 250 cards');

  expect(services.storage.setMany).toHaveBeenCalledTimes(1);
  expect(await readStoredCards(services)).toHaveLength(250);
});

test('View Cards lists the imported cards', async () => {
  await chooseFile(COMPLETE_FILE);
  await pressButton('Import 1 card');
  await pressButton('View Cards');

  expect(getCardRowNames()).toEqual(['J. Rivera']);
});

test('stores the answers for the values that a row lacks', async () => {
  await chooseFile('Player,Sold For\nJ. Rivera,20');
  await selectOption('Sport for 1 row', 'Soccer');
  await selectOption('Condition for 1 row', 'Raw · Mint');
  await fillFields({ 'Purchase price for 1 row': '2,5' });
  await selectDate('Purchase date for 1 row', '2026-02-01');
  await selectDate('Sale date for 1 row', '2026-02-09');
  await pressButton('Import 1 card');

  expect(await readStoredCards(services)).toMatchObject([
    {
      sport: 'Soccer',
      condition: 'Raw-Mint',
      purchasePrice: '2.50',
      purchaseDate: '2026-02-01',
      sale: { saleDate: '2026-02-09', profit: '17.50' },
    },
  ]);
});

test('reads ambiguous amounts and dates as the user answers', async () => {
  await chooseFile(`${HEADER}\nJ. Rivera,Baseball,NM,1.250,03/04/2026`);
  await selectOption('How much is "1.250"?', '$1,250.00');
  await selectOption('Date order', 'Day first: Apr 3, 2026');
  await pressButton('Import 1 card');

  expect(await readStoredCards(services)).toMatchObject([
    { purchasePrice: '1250.00', purchaseDate: '2026-04-03' },
  ]);
});

test('the main button focuses an open question', async () => {
  await chooseFile(`${HEADER}\nJ. Rivera,Baseball,NM,,2026-03-14`);
  await pressButton('Answer 1 question to import');

  expect(getFocusedFieldLabel()).toBe('Purchase price for 1 row');
  expect(screen.getByText('Answer this to import.')).toBeOnTheScreen();
});

test('a changed column match updates the preview', async () => {
  await chooseFile(`${HEADER},Count\nJ. Rivera,Baseball,NM,12.50,2026-03-14,4`);
  await pressButton('Show all columns');
  await selectOption('Quantity', 'Count');

  expect(screen.getByLabelText('Total cost, $50.00')).toBeOnTheScreen();
});

test('a column match can be removed', async () => {
  await chooseFile(COMPLETE_FILE);
  await selectOption('Sport', 'No column');

  expect(screen.getByText('Not imported: Sport')).toBeOnTheScreen();
});

test('Show all lists the failed rows beyond the first few', async () => {
  await chooseFile(`Player,Cost\n${'K. Tanaka,trade\n'.repeat(3000)}`);
  await pressButton('Show all 3,000 rows');

  expect(screen.getByText('Row 9 · K. Tanaka')).toBeOnTheScreen();
});

test('an imported file has nothing new after a relaunch', async () => {
  await chooseFile(COMPLETE_FILE);
  await pressButton('Import 1 card');
  await relaunchApp(services);
  await openImport();
  await chooseFile(COMPLETE_FILE);

  expect(screen.getByText('Nothing new to import from this file.')).toBeOnTheScreen();
});

test('says why a file is refused', async () => {
  await chooseFile('');

  expect(screen.getByText('This file is empty')).toBeOnTheScreen();
});

test('another file can be chosen after a refusal', async () => {
  await chooseFile('');

  await chooseFile(COMPLETE_FILE, 'Choose Another File');

  expect(screen.getByLabelText('Ready, 1')).toBeOnTheScreen();
});

test('a second file gets its own column matches', async () => {
  await chooseFile(COMPLETE_FILE);
  await chooseFile('Cost,Player\n7,L. Muñoz', 'Change');

  expect(screen.getByLabelText('Total cost, $7.00')).toBeOnTheScreen();
});

test('cancelling the picker keeps the preview', async () => {
  await chooseFile(COMPLETE_FILE);
  await pressButton('Change');

  expect(screen.getByLabelText('Ready, 1')).toBeOnTheScreen();
});

test('says so when the file cannot be read', async () => {
  services.documentPicker.readText.mockRejectedValueOnce(new Error('Injected read error'));
  await chooseFile(COMPLETE_FILE);

  expect(screen.getByText("Couldn't open this file")).toBeOnTheScreen();
});

describe('a failed write', () => {
  beforeEach(async () => {
    await chooseFile(COMPLETE_FILE);
    failWrites(services.storage);
    await pressButton('Import 1 card');
  });

  test('is reported', () => {
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  test('keeps the preview', () => {
    expect(screen.getByRole('button', { name: 'Import 1 card' })).toBeOnTheScreen();
  });

  test('stores nothing', async () => {
    expect(await readStoredCards(services)).toEqual([]);
  });
});

test('stays on the screen until a slow write ends', async () => {
  await chooseFile(COMPLETE_FILE);
  delayCalls(services.storage.setMany, 5000);
  await pressButton('Import 1 card');
  await pressSystemBack();
  await advanceClock(5000);

  expect(screen.getByText('1 card imported')).toBeOnTheScreen();
});
