import { screen } from '@testing-library/react-native';
import { confirmDeleteAllData, pickBackupFile } from '../../../../test/backupActions';
import { createBackupFile, readDeviceContents } from '../../../../test/backupFiles';
import { buildCard, buildCards } from '../../../../test/builders';
import { failWrites } from '../../../../test/fakeStorage';
import { launchApp } from '../../../../test/renderApp';
import { createSeededServices } from '../../../../test/storedData';
import { pressButton, pressSystemBack } from '../../../../test/userActions';

const INVALID_ROOT = '{}';
const NEWER_ROOT = '{"_persist":{"version":2}}';

let services;

async function launchWithRoot(rootJson) {
  services = await createSeededServices({
    cards: [...buildCards(100), buildCard({ photoPath: 'photos/rivera.jpg' })],
  });
  services.storage.values.set('persist:root', rootJson);
  await launchApp(services);
}

const getButtonLabels = () =>
  screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);

test('offers only Try Again after the first failure', async () => {
  await launchWithRoot(INVALID_ROOT);

  expect(getButtonLabels()).toEqual(['Try Again']);
});

describe('with data from a newer version', () => {
  beforeEach(() => launchWithRoot(NEWER_ROOT));

  test('says to update the app', () => {
    expect(screen.getByText(/Update the app to open it/)).toBeVisible();
  });

  test('offers nothing more after Try Again has failed', async () => {
    await pressButton('Try Again');

    expect(getButtonLabels()).toEqual(['Try Again']);
  });

  test('offers nothing more after a later read error', async () => {
    services.storage.getItem.mockRejectedValue(new Error('Injected read error'));

    await pressButton('Try Again');

    expect(getButtonLabels()).toEqual(['Try Again']);
  });
});

describe('after Try Again has failed', () => {
  let file;

  beforeEach(async () => {
    file = await createBackupFile({
      cards: [
        buildCard({ playerName: 'D. Okafor', purchasePrice: '25.00', photoPath: 'photos/a.jpg' }),
      ],
    });
    await launchWithRoot(INVALID_ROOT);
    await pressButton('Try Again');
  });

  async function confirmRestore() {
    await pickBackupFile(services, file);
    await pressButton('Replace and Restore');
  }

  const REPLACEMENTS = [
    ['a restore', confirmRestore],
    ['Delete all data', confirmDeleteAllData],
  ];

  test('a restore opens the restored collection', async () => {
    await confirmRestore();

    expect(screen.getByLabelText('Total Investment, $25.00')).toBeVisible();
  });

  test('Delete all data opens the first-launch Dashboard', async () => {
    await confirmDeleteAllData();

    expect(screen.getByRole('button', { name: 'Add your first card' })).toBeVisible();
  });

  test.each(REPLACEMENTS)('%s leaves no old page or photo', async (name, replaceData) => {
    await replaceData();

    expect(JSON.stringify(readDeviceContents(services))).not.toMatch(/rivera/i);
  });

  test.each(REPLACEMENTS)('%s changes nothing if its write fails', async (name, replaceData) => {
    const initialContents = readDeviceContents(services);
    failWrites(services.storage);

    await replaceData();

    expect(readDeviceContents(services)).toEqual(initialContents);
  });

  test('Android back closes the summary of a backup', async () => {
    await pickBackupFile(services, file);

    await pressSystemBack();

    expect(screen.getByText("Couldn't open your collection")).toBeVisible();
  });
});
