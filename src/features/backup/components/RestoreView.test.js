import { screen } from '@testing-library/react-native';
import { openBackupScreen, pickBackupFile } from '../../../../test/backupActions';
import {
  createBackupFile,
  editJsonEntry,
  mapZipEntries,
  readDeviceContents,
} from '../../../../test/backupFiles';
import { buildCard, buildSoldCard } from '../../../../test/builders';
import { advanceClock, delayCalls, setClock } from '../../../../test/clock';
import { failWrites } from '../../../../test/fakeStorage';
import { renderApp } from '../../../../test/renderApp';
import { readStoredSettings } from '../../../../test/storedData';
import { fillFields, getField, pressButton, pressTab } from '../../../../test/userActions';

let services;
let file;

beforeEach(async () => {
  setClock('2026-12-28T12:00:00');
  file = await createBackupFile({
    cards: [buildSoldCard({ photoPath: 'photos/a.jpg' }), buildCard({ purchasePrice: '25.00' })],
  });
  setClock('2027-01-09T12:00:00');
  services = await renderApp({ cards: [buildCard({ photoPath: 'photos/rivera.jpg' })] });
});

async function openRestore(pickedFile = file) {
  await openBackupScreen();
  await pickBackupFile(services, pickedFile);
}

const editManifest = (editValue) => editJsonEntry(file, 'flipsleeve-backup.json', editValue);

test('says what the backup holds', async () => {
  await openRestore();

  expect(screen.getByText('Backup of Dec 28, 2026')).toBeVisible();
  expect(screen.getByLabelText('Cards, 2')).toBeVisible();
  expect(screen.getByLabelText('Sales, 1')).toBeVisible();
  expect(screen.getByLabelText('Photos, 1')).toBeVisible();
});

test('says what the backup replaces', async () => {
  await openRestore();

  expect(screen.getByText('1 card · 1 photo')).toBeVisible();
});

test('says how many photos the backup lacks', async () => {
  await openRestore(mapZipEntries(file, ({ 'photos/a.jpg': photo, ...entries }) => entries));

  expect(screen.getByText(/^This backup is missing 1 photo/)).toBeVisible();
});

test('changes nothing when the user goes back instead of confirming', async () => {
  const initialContents = readDeviceContents(services);
  await openRestore();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Back Up Now' })).toBeVisible();
  expect(readDeviceContents(services)).toEqual(initialContents);
});

test('stays on the Backup screen when no file is picked', async () => {
  await openRestore(null);

  expect(screen.getByRole('button', { name: 'Back Up Now' })).toBeVisible();
});

test('opens the Dashboard with the restored totals', async () => {
  await openRestore();

  await pressButton('Replace and Restore');

  expect(screen.getByLabelText('Total Investment, $35.00')).toBeVisible();
});

test('clears the text typed into the Add tab', async () => {
  await pressTab('Add');
  await fillFields({ Player: 'K. Tanaka' });
  await openRestore();

  await pressButton('Replace and Restore');
  await pressTab('Add');

  expect(getField('Player')).toHaveDisplayValue('');
});

test('does not turn analytics on', async () => {
  await openRestore(
    editManifest(({ settings }) => Object.assign(settings, { analyticsEnabled: true })),
  );

  await pressButton('Replace and Restore');

  expect((await readStoredSettings(services)).analyticsEnabled).toBe(false);
});

test("records the restored file's date as the last backup", async () => {
  await openRestore();

  await pressButton('Replace and Restore');

  expect((await readStoredSettings(services)).lastBackupAt).toBe('2026-12-28T17:00:00.000Z');
});

test.each([
  [/isn't a complete zip file/, () => ({ ...file, bytes: file.bytes.slice(0, 500) })],
  [/isn't a FlipSleeve backup/, () => mapZipEntries(file, () => ({}))],
  [/Update the app/, () => editManifest((manifest) => Object.assign(manifest, { version: 2 }))],
  [/is damaged/, () => editJsonEntry(file, 'cards/0.json', (cards) => cards.push(cards[0]))],
  [/Free up 120\sMB/, () => ({ ...file, size: 2 ** 33 + 100e6 })],
])('explains a refusal with %s', async (expectedText, createFile) => {
  await openRestore(createFile());

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('accepts another file after a refusal', async () => {
  await openRestore({ ...file, size: 0 });
  services.documentPicker.pickFile.mockResolvedValueOnce(file);

  await pressButton('Choose a File');

  expect(screen.getByText('Backup of Dec 28, 2026')).toBeVisible();
});

test('reports a failed write', async () => {
  await openRestore();
  failWrites(services.storage);

  await pressButton('Replace and Restore');

  expect(screen.getByText(/Nothing has been changed or deleted/)).toBeVisible();
});

test('stops a slow check when the user goes back', async () => {
  delayCalls(services.archive.extractZip, 5000);
  await openRestore();

  await pressButton('Back');
  await advanceClock(5000);

  expect(screen.getByRole('button', { name: 'Back Up Now' })).toBeVisible();
  expect(services.cacheFiles.files.size).toBe(0);
});

test('shows progress and no Back button during a slow write', async () => {
  await openRestore();
  delayCalls(services.storage.setMany, 5000);

  await pressButton('Replace and Restore');

  expect(screen.getByRole('progressbar', { name: 'Restoring cards' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('changes nothing when the app unmounts while photos are being restored', async () => {
  const initialContents = readDeviceContents(services);
  await openRestore();
  delayCalls(services.photoFiles.moveFromCache, 2000);
  await pressButton('Replace and Restore');

  screen.unmount();
  await advanceClock(5000);

  expect(readDeviceContents(services)).toEqual(initialContents);
});
