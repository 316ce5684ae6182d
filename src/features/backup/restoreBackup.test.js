import { strToU8 } from 'fflate';
import mapKeys from 'lodash/mapKeys';
import omitBy from 'lodash/omitBy';
import {
  createBackupFile,
  editJsonEntry,
  mapZipEntries,
  readDeviceContents,
  restoreBackupFile,
} from '../../../test/backupFiles';
import { buildCard } from '../../../test/builders';
import { createPickedFile } from '../../../test/fakeDocumentPicker';
import {
  createSeededServices,
  listPhotoFiles,
  readStoredCards,
  readStoredState,
} from '../../../test/storedData';
import { NewerFormatError } from '../../store/formatVersion';
import { FormId } from '../cardForm/formIds';
import { getPhotoFilePaths, getThumbnailPath } from '../photos/photoPaths';
import {
  FreeSpaceError,
  InvalidBackupError,
  MissingManifestError,
  UnreadableZipError,
} from './backupErrors';

let services;
let file;
let initialContents;

beforeEach(async () => {
  services = await createSeededServices({
    cards: [buildCard({ photoPath: 'photos/first.jpg' })],
    drafts: { [FormId.Add]: { values: { playerName: 'Draft', photoPath: null } } },
  });
  file = await createBackupFile({
    cards: [
      buildCard({ playerName: 'D. Okafor', photoPath: 'photos/first.jpg' }),
      buildCard({ playerName: 'K. Tanaka', photoPath: 'photos/second.jpg' }),
    ],
  });
  initialContents = readDeviceContents(services);
});

const replaceBytes = (bytes) => createPickedFile(file.name, bytes);
const setEntry = (path, text) =>
  mapZipEntries(file, (entries) => ({ ...entries, [path]: strToU8(text) }));
const omitEntries = (prefix) =>
  mapZipEntries(file, (entries) => omitBy(entries, (bytes, path) => path.startsWith(prefix)));
const editManifest = (changes) =>
  editJsonEntry(file, 'flipsleeve-backup.json', (manifest) => Object.assign(manifest, changes));
const editLastCard = (changes) =>
  editJsonEntry(file, 'cards/0.json', (cards) => Object.assign(cards.at(-1), changes));

test('restores photos under new names', async () => {
  await restoreBackupFile(services, file);

  const [card] = await readStoredCards(services);
  expect(card.photoPath).toMatch(/^photos\/[\da-f-]{36}\.jpg$/);
});

test('keeps no file except the restored photos', async () => {
  await restoreBackupFile(services, file);

  const cards = await readStoredCards(services);
  expect(listPhotoFiles(services)).toEqual(
    cards.flatMap((card) => getPhotoFilePaths(card.photoPath)),
  );
  expect(services.cacheFiles.files.size).toBe(0);
});

test('clears drafts', async () => {
  await restoreBackupFile(services, file);

  expect((await readStoredState(services)).committed.drafts).toEqual({});
});

test('restores a card without its photo if the backup lacks the file', async () => {
  await restoreBackupFile(services, omitEntries('photos/first'));

  expect((await readStoredCards(services))[0]).toMatchObject({
    playerName: 'D. Okafor',
    photoPath: null,
  });
});

test('creates a thumbnail that the backup lacks', async () => {
  await restoreBackupFile(services, omitEntries('photos/first.thumb'));

  const [{ photoPath }] = await readStoredCards(services);
  expect(services.photoFiles.files.get(getThumbnailPath(photoPath))).toEqual({
    sourceUri: `file:///documents/${photoPath}`,
    maxEdge: 320,
  });
});

test('restores a backup that was extracted and zipped again with its directory', async () => {
  const nestedFile = mapZipEntries(file, (entries) => ({
    '__MACOSX/My backup/._flipsleeve-backup.json': strToU8('metadata'),
    ...mapKeys(entries, (bytes, path) => `My backup/${path}`),
  }));

  await restoreBackupFile(services, nestedFile);

  expect(await readStoredCards(services)).toHaveLength(2);
  expect(listPhotoFiles(services)).toHaveLength(4);
});

test.each([
  ['an empty file', () => replaceBytes(new Uint8Array()), UnreadableZipError],
  ['a CSV file', () => replaceBytes(strToU8('player,price')), UnreadableZipError],
  ['a truncated file', () => replaceBytes(file.bytes.slice(0, 900)), UnreadableZipError],
  ["another app's zip", () => omitEntries('flipsleeve'), MissingManifestError],
  ['a newer version', () => editManifest({ version: 2, pageCount: undefined }), NewerFormatError],
  ['a missing version', () => editManifest({ version: undefined }), InvalidBackupError],
  ['a null manifest', () => setEntry('flipsleeve-backup.json', 'null'), InvalidBackupError],
  ['a missing page', () => omitEntries('cards/'), InvalidBackupError],
  ['an uncounted page', () => editManifest({ pageCount: 0 }), InvalidBackupError],
  ['a truncated page', () => setEntry('cards/0.json', '[{"id":'), InvalidBackupError],
  ['a null page', () => setEntry('cards/0.json', 'null'), InvalidBackupError],
  ['a page over 20 MB', () => editLastCard({ importKey: 'x'.repeat(20e6) }), InvalidBackupError],
  [
    'a photo path outside the photo directory',
    () => editLastCard({ photoPath: 'photos/../a.jpg' }),
    InvalidBackupError,
  ],
])('refuses %s and changes nothing', async (description, createFile, ExpectedError) => {
  await expect(restoreBackupFile(services, createFile())).rejects.toThrow(ExpectedError);

  expect(readDeviceContents(services)).toEqual(initialContents);
});

test.each(['../a.jpg', 'photos/../../a.jpg', '..\\a.jpg', '/a.jpg'])(
  'extracts nothing from a zip file with the entry %s',
  async (path) => {
    await expect(restoreBackupFile(services, setEntry(path, ''))).rejects.toThrow(
      InvalidBackupError,
    );

    expect(services.archive.extractZip).not.toHaveBeenCalled();
  },
);

test("deletes the picker's copy of a file that does not fit", async () => {
  services.deviceStorage.getFreeBytes.mockImplementation(async () => {
    services.cacheFiles.files.set('inbox/picked.zip', file.bytes);
    return 0;
  });

  await expect(restoreBackupFile(services, file)).rejects.toThrow(FreeSpaceError);

  expect(readDeviceContents(services)).toEqual(initialContents);
});

test('extracts nothing if the uncompressed entries do not fit', async () => {
  services.deviceStorage.getFreeBytes.mockResolvedValue(21e6);

  await expect(
    restoreBackupFile(services, setEntry('photos/large.jpg', '0'.repeat(2e6))),
  ).rejects.toThrow(FreeSpaceError);

  expect(services.archive.extractZip).not.toHaveBeenCalled();
});

test.each([
  ['documentPicker', 'copyToCache'],
  ['archive', 'extractZip'],
  ['cacheFiles', 'readText'],
  ['storage', 'setMany'],
])('changes nothing when %s.%s fails', async (serviceName, methodName) => {
  services[serviceName][methodName].mockRejectedValue(new Error('Injected error'));

  await expect(restoreBackupFile(services, file)).rejects.toThrow('Injected error');

  expect(readDeviceContents(services)).toEqual(initialContents);
});

test('changes nothing when the last photo file cannot be moved', async () => {
  const { moveFromCache } = services.photoFiles;
  const moveFile = moveFromCache.getMockImplementation();
  moveFromCache
    .mockImplementationOnce(moveFile)
    .mockImplementationOnce(moveFile)
    .mockImplementationOnce(moveFile)
    .mockRejectedValueOnce(new Error('Injected error'));

  await expect(restoreBackupFile(services, file)).rejects.toThrow('Injected error');

  expect(readDeviceContents(services)).toEqual(initialContents);
});
