import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { confirmDeleteAllData } from '../../../../test/backupActions';
import { readDeviceContents } from '../../../../test/backupFiles';
import { buildCards, buildSoldCard } from '../../../../test/builders';
import { advanceClock, delayCalls } from '../../../../test/clock';
import { failWrites } from '../../../../test/fakeStorage';
import { relaunchApp, renderApp } from '../../../../test/renderApp';
import {
  createSeededServices,
  listPhotoFiles,
  readStoredCards,
  readStoredState,
} from '../../../../test/storedData';
import {
  changeAppState,
  fillFields,
  getField,
  pressButton,
  pressTab,
  typeText,
} from '../../../../test/userActions';
import { BUILT_IN_PROFILES } from '../../feeProfiles/builtInProfiles';

let services;

beforeEach(async () => {
  services = await renderApp({
    cards: [...buildCards(100), buildSoldCard({ photoPath: 'photos/rivera.jpg' })],
    feeProfiles: BUILT_IN_PROFILES.map((profile) => ({ ...profile, percent: '20' })),
    settings: { currencySymbol: '€', analyticsEnabled: true },
  });
});

async function openDeleteScreen() {
  await pressTab('Settings');
  await pressButton(/^Delete all data/);
}

async function createDraft() {
  await pressTab('Add');
  await fillFields({ Player: 'K. Tanaka' });
  await pressButton('Take Photo');
}

test('shows the card, sale and photo counts', async () => {
  await openDeleteScreen();

  expect(screen.getByLabelText('Cards, 101')).toBeVisible();
  expect(screen.getByLabelText('Sales, 1')).toBeVisible();
  expect(screen.getByLabelText('Photos, 1')).toBeVisible();
});

test('offers a backup first', async () => {
  await openDeleteScreen();

  await pressButton(/^Back up first/);

  expect(screen.getByRole('button', { name: 'Back Up Now' })).toBeVisible();
});

test.each([
  ['', 101],
  ['DELET', 101],
  ['DELETE', 0],
  ['delete ', 0],
])('typing "%s" leaves %i cards', async (text, expectedCount) => {
  await openDeleteScreen();

  await confirmDeleteAllData(text);

  expect(await readStoredCards(services)).toHaveLength(expectedCount);
});

test('needs DELETE typed again after Cancel', async () => {
  await openDeleteScreen();
  await pressButton('Delete All Data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Cancel');

  await pressButton('Delete All Data');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('leaves no card content in any stored value or file', async () => {
  const freshContents = readDeviceContents(await createSeededServices());
  await createDraft();
  services.photoFiles.files.set('photos/unreferenced.jpg', {});
  services.cacheFiles.files.set('export/cards-2027-01-09.csv', strToU8('J. Rivera'));
  await openDeleteScreen();

  await confirmDeleteAllData();
  await changeAppState('background');

  expect(readDeviceContents(services)).toEqual({
    values: [...freshContents.values, ['cards:0', []], ['cards:1', []]],
    photoFiles: [],
    cachePaths: [],
  });
});

test('returns to the first-launch Dashboard', async () => {
  await openDeleteScreen();

  await confirmDeleteAllData();

  expect(screen.getByRole('button', { name: 'Add your first card' })).toBeVisible();
});

test('clears the text typed into the Add tab', async () => {
  await createDraft();
  await openDeleteScreen();

  await confirmDeleteAllData();
  await pressTab('Add');

  expect(getField('Player')).toHaveDisplayValue('');
});

test('deletes nothing after a failed write', async () => {
  services.cacheFiles.files.set('export/cards-2027-01-09.csv', strToU8('J. Rivera'));
  const initialContents = readDeviceContents(services);
  await openDeleteScreen();
  failWrites(services.storage);

  await confirmDeleteAllData();

  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  expect(readDeviceContents(services)).toEqual(initialContents);
});

describe('when a photo cannot be deleted', () => {
  beforeEach(async () => {
    const { deleteFile } = services.photoFiles;
    const implementation = deleteFile.getMockImplementation();
    deleteFile.mockRejectedValue(new Error('Injected delete error'));
    await openDeleteScreen();
    await confirmDeleteAllData();
    deleteFile.mockImplementation(implementation);
  });

  test('says that files remain', () => {
    expect(screen.getByText('Cards deleted, but some files remain')).toBeOnTheScreen();
  });

  test('the next launch deletes it', async () => {
    await relaunchApp(services);

    expect(listPhotoFiles(services)).toEqual([]);
  });
});

describe('during a slow write', () => {
  beforeEach(async () => {
    await createDraft();
    await openDeleteScreen();
    delayCalls(services.storage.setMany, 5000);
    await confirmDeleteAllData();
  });

  test('keeps the screen open and shows progress', async () => {
    await pressButton('Back');

    expect(screen.getByRole('progressbar', { name: 'Deleting cards' })).toBeVisible();
  });

  test('keeps no draft that the Add tab writes when the app enters the background', async () => {
    await changeAppState('background');
    await advanceClock(15000);

    expect((await readStoredState(services)).committed.drafts).toEqual({});
  });
});
