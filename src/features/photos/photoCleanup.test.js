import { screen } from '@testing-library/react-native';
import { buildCard } from '../../../test/builders';
import { advanceClock, delayCalls } from '../../../test/clock';
import { failWrites } from '../../../test/fakeStorage';
import { launchApp } from '../../../test/renderApp';
import { createSeededServices, listPhotoFiles, readStoredCards } from '../../../test/storedData';
import { openCard, pressButton, pressTab } from '../../../test/userActions';
import { createDatabase } from '../../store/databaseReducer';
import { startPhotoCleanup } from './photoCleanup';
import { getPhotoFilePaths } from './photoPaths';

const OLD_PATHS = ['photos/old.jpg', 'photos/old.thumb.jpg'];

let services;

beforeEach(async () => {
  services = await createSeededServices({ cards: [buildCard({ photoPath: 'photos/old.jpg' })] });
});

describe('editing a card with a photo', () => {
  beforeEach(async () => {
    await launchApp(services);
    await openCard();
    await pressButton('Edit card');
  });

  test('saving a retake leaves only the new files', async () => {
    await pressButton('Retake Photo');
    await pressButton('Save');

    const [{ photoPath }] = await readStoredCards(services);
    expect(photoPath).not.toBe('photos/old.jpg');
    expect(listPhotoFiles(services)).toEqual(getPhotoFilePaths(photoPath));
  });

  test('a removed photo is deleted only after the commit', async () => {
    await pressButton('Remove Photo');
    delayCalls(services.storage.setMany, 5000);

    await pressButton('Save');
    expect(listPhotoFiles(services)).toEqual(OLD_PATHS);

    await advanceClock(5000);
    expect(listPhotoFiles(services)).toEqual([]);
  });

  test('a failed save keeps the old photo', async () => {
    await pressButton('Retake Photo');
    failWrites(services.storage);

    await pressButton('Save');

    expect(await readStoredCards(services)).toMatchObject([{ photoPath: 'photos/old.jpg' }]);
    expect(listPhotoFiles(services)).toEqual(expect.arrayContaining(OLD_PATHS));
  });

  test('a discarded retake leaves only the old files', async () => {
    await pressButton('Retake Photo');

    await pressButton('Back');
    await pressButton('Discard');

    expect(listPhotoFiles(services)).toEqual(OLD_PATHS);
  });

  test("dropping a draft that refers to the card's photo keeps that photo", async () => {
    services.photoPicker.takePhoto.mockResolvedValue({ status: 'cancelled' });

    await pressButton('Retake Photo');

    expect(listPhotoFiles(services)).toEqual(OLD_PATHS);
  });
});

describe('launching with an unreferenced file', () => {
  beforeEach(() => {
    services.photoFiles.files.set('photos/unreferenced.jpg', {});
  });

  test('deletes it after a successful load', async () => {
    await launchApp(services);

    expect(listPhotoFiles(services)).toEqual(OLD_PATHS);
  });

  test('deletes nothing after a failed load', async () => {
    services.storage.getItem.mockRejectedValue(new Error('Injected read error'));

    await launchApp(services);

    expect(listPhotoFiles(services)).toEqual([...OLD_PATHS, 'photos/unreferenced.jpg']);
  });
});

describe('launching while listFiles takes 60 seconds', () => {
  beforeEach(async () => {
    delayCalls(services.photoFiles.listFiles, 60000);
    await launchApp(services);
  });

  test('shows the Dashboard before the cleanup ends', () => {
    expect(screen.getByLabelText('Total Investment, $10.00')).toBeOnTheScreen();
  });

  test('keeps a photo that is taken before the cleanup ends', async () => {
    await pressTab('Add');
    await pressButton('Take Photo');

    await advanceClock(60000);

    expect(listPhotoFiles(services)).toHaveLength(4);
  });
});

test('keeps a photo that is restored before the cleanup ends', async () => {
  await services.cacheFiles.createDirectory('work');
  await services.cacheFiles.writeText('work/new.jpg', '{}');
  delayCalls(services.photoFiles.listFiles, 60000);
  const photoFiles = startPhotoCleanup(services.photoFiles, createDatabase());

  photoFiles.moveFromCache('work/new.jpg', 'photos/new.jpg');
  await jest.runAllTimersAsync();

  expect(listPhotoFiles(services)).toEqual(['photos/new.jpg']);
});
