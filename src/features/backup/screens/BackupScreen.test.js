import { fireEvent, screen } from '@testing-library/react-native';
import { openBackupScreen } from '../../../../test/backupActions';
import { buildCard } from '../../../../test/builders';
import { advanceClock, delayCalls } from '../../../../test/clock';
import { failWrites } from '../../../../test/fakeStorage';
import { relaunchApp, renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';

let services;

beforeEach(async () => {
  services = await renderApp({ cards: [buildCard({ photoPath: 'photos/rivera.jpg' })] });
  await openBackupScreen();
});

test('saves one file and says so', async () => {
  await pressButton('Back Up Now');

  expect(services.documentPicker.savedFiles).toHaveLength(1);
  expect(screen.getByText('Backup saved')).toBeOnTheScreen();
});

test('shows the date of the last backup after a relaunch', async () => {
  await pressButton('Back Up Now');

  await relaunchApp(services);
  await openBackupScreen();

  expect(screen.getByLabelText('Last backup, Jan 9, 2027')).toBeVisible();
});

test('records no backup when the picker is closed without saving', async () => {
  services.documentPicker.saveFile.mockResolvedValue(false);

  await pressButton('Back Up Now');

  expect(screen.getByLabelText('Last backup, None yet')).toBeVisible();
});

describe('a failed save', () => {
  beforeEach(async () => {
    services.documentPicker.saveFile.mockRejectedValue(new Error('Injected save error'));
    await pressButton('Back Up Now');
  });

  test('is reported', () => {
    expect(screen.getByText(/^The backup wasn't saved/)).toBeVisible();
  });

  test('records no backup', () => {
    expect(screen.getByLabelText('Last backup, None yet')).toBeVisible();
  });
});

test('says how much space to free', async () => {
  services.photoFiles.getTotalBytes.mockResolvedValue(1e9);
  services.deviceStorage.getFreeBytes.mockResolvedValue(0.8e9);

  await pressButton('Back Up Now');

  expect(screen.getByText(/Free up 1.3\sGB and try again/)).toBeVisible();
});

test('reports a saved file whose date could not be stored', async () => {
  failWrites(services.storage);

  await pressButton('Back Up Now');

  expect(screen.getByText("Its date couldn't be stored on this phone.")).toBeOnTheScreen();
});

test("maps a step's progress into its share of the bar", async () => {
  services.archive.createZip.mockImplementation(
    (directory, zipPath, { onProgress }) => new Promise(() => onProgress(0.5)),
  );

  await pressButton('Back Up Now');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 75 });
});

describe('a slow backup', () => {
  beforeEach(() => delayCalls(services.archive.createZip, 5000));

  test('shows progress', async () => {
    await pressButton('Back Up Now');

    expect(screen.getByRole('progressbar', { name: 'Making the backup file' })).toBeVisible();
  });

  test('keeps the screen open', async () => {
    await pressButton('Back Up Now');

    await pressButton('Back');

    expect(screen.getByText("Your backup isn't saved yet")).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  test('leaves no file once cancelled', async () => {
    await pressButton('Back Up Now');

    await pressButton('Cancel');
    await advanceClock(5000);

    expect(services.documentPicker.savedFiles).toEqual([]);
    expect(services.cacheFiles.files.size).toBe(0);
  });

  test('shows no error once cancelled', async () => {
    await pressButton('Back Up Now');

    await pressButton('Cancel');
    await advanceClock(5000);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('saves one file after a double tap', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Back Up Now' }));
    await advanceClock(100);
    await pressButton('Cancel');
    await advanceClock(5000);

    expect(services.documentPicker.savedFiles).toHaveLength(1);
  });
});
