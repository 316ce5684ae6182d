import { unzipSync } from 'fflate';
import { createBackupFile, readJsonEntry, saveBackupFile } from '../../../test/backupFiles';
import { buildCard, buildCards } from '../../../test/builders';
import { setClock } from '../../../test/clock';
import { createSeededServices } from '../../../test/storedData';
import { BUILT_IN_PROFILES } from '../feeProfiles/builtInProfiles';
import { FreeSpaceError } from './backupErrors';

const listEntryPaths = (file) => Object.keys(unzipSync(file.bytes));

const seedPhotographedCard = () =>
  createSeededServices({ cards: [buildCard({ photoPath: 'photos/rivera.jpg' })] });

test('names the file with the local date', async () => {
  setClock('2026-12-31T20:00:00', 'America/Los_Angeles');

  expect((await createBackupFile()).name).toBe('flipsleeve-backup-2026-12-31.zip');
});

test('writes a versioned manifest', async () => {
  const file = await createBackupFile({
    cards: buildCards(101),
    settings: { currencySymbol: '€', analyticsEnabled: true },
  });

  expect(readJsonEntry(file, 'flipsleeve-backup.json')).toEqual({
    version: 1,
    createdAt: '2027-01-09T17:00:00.000Z',
    pageCount: 2,
    feeProfiles: BUILT_IN_PROFILES,
    settings: {
      currencySymbol: '€',
      lastBulkSport: null,
      lastBulkCondition: null,
      lastPlatformId: null,
    },
  });
});

test("includes each card's photo and thumbnail, and no other photo file", async () => {
  const services = await seedPhotographedCard();
  services.photoFiles.files.set('photos/draft.jpg', {});

  expect(listEntryPaths(await saveBackupFile(services))).toEqual([
    'flipsleeve-backup.json',
    'cards/0.json',
    'photos/rivera.jpg',
    'photos/rivera.thumb.jpg',
  ]);
});

test('skips a photo whose file is missing', async () => {
  const services = await seedPhotographedCard();
  services.photoFiles.files.clear();

  expect(listEntryPaths(await saveBackupFile(services))).toEqual([
    'flipsleeve-backup.json',
    'cards/0.json',
  ]);
});

test('writes nothing without space for two copies of the photos', async () => {
  const services = await seedPhotographedCard();
  services.photoFiles.getTotalBytes.mockResolvedValue(1e9);
  services.deviceStorage.getFreeBytes.mockResolvedValue(1.5e9);

  await expect(saveBackupFile(services)).rejects.toThrow(FreeSpaceError);

  expect(services.cacheFiles.writeText).not.toHaveBeenCalled();
});

test('deletes its temporary files after saving', async () => {
  const services = await seedPhotographedCard();

  await saveBackupFile(services);

  expect(services.cacheFiles.files.size).toBe(0);
});

test.each([
  ['photoFiles', 'copyToCache'],
  ['archive', 'createZip'],
  ['documentPicker', 'saveFile'],
])('deletes its temporary files when %s.%s fails', async (serviceName, methodName) => {
  const services = await seedPhotographedCard();
  services[serviceName][methodName].mockRejectedValue(new Error('Injected error'));

  await expect(saveBackupFile(services)).rejects.toThrow('Injected error');

  expect(services.cacheFiles.files.size).toBe(0);
});
