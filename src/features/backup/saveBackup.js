import intersection from 'lodash/intersection';
import { FORMAT_VERSION } from '../../store/formatVersion';
import { getTimestamp, getToday } from '../../utils/dates';
import { mapSequentially } from '../../utils/mapSequentially';
import { createCardPages, getCardsOfPages } from '../cards/cardPages';
import { getPhotoFilePaths, PHOTO_DIRECTORY } from '../photos/photoPaths';
import { getPagePath, MANIFEST_PATH, PAGE_DIRECTORY } from './backupFormat';
import { assertFreeSpace } from './freeSpace';
import { runInWorkingDirectory } from './workingDirectory';

const ESTIMATED_CARD_BYTES = 1500;

const Step = {
  WriteCards: { label: 'Collecting cards', start: 0, end: 0.25 },
  CopyPhotos: { label: 'Collecting photos', start: 0.25, end: 0.55 },
  CreateZip: { label: 'Making the backup file', start: 0.55, end: 0.95 },
  SaveFile: { label: 'Saving the backup file', start: 0.95, end: 1, isCancellable: false },
};

async function writeRecords(cacheFiles, { cards, database, createdAt, directory }, options) {
  const pages = createCardPages(cards);
  // These two settings describe the phone, not the collection.
  const { analyticsEnabled, lastBackupAt, ...settings } = database.settings;
  const manifest = {
    version: FORMAT_VERSION,
    createdAt,
    pageCount: pages.length,
    feeProfiles: database.feeProfiles,
    settings,
  };
  const writeJson = (path, value) =>
    cacheFiles.writeText(`${directory}/${path}`, JSON.stringify(value));

  await cacheFiles.createDirectory(`${directory}/${PAGE_DIRECTORY}`);
  await writeJson(MANIFEST_PATH, manifest);
  // react-native-fs encodes text in JavaScript, so one file with every card would block the screen.
  await mapSequentially(pages, (page, index) => writeJson(getPagePath(index), page), options);
}

async function copyPhotos({ cacheFiles, photoFiles }, { cards, directory }, options) {
  const photoPaths = cards.map((card) => card.photoPath).filter(Boolean);
  const filePaths = intersection(
    photoPaths.flatMap(getPhotoFilePaths),
    await photoFiles.listFiles(),
  );

  await cacheFiles.createDirectory(`${directory}/${PHOTO_DIRECTORY}`);
  await mapSequentially(
    filePaths,
    (path) => photoFiles.copyToCache(path, `${directory}/${path}`),
    options,
  );
}

/**
 * Writes `database` and its photos to a zip file and saves it where the user chooses. Resolves to
 * the backup's timestamp, or to null if the user closed the picker without saving.
 *
 * @param {import('../../hooks/useSteppedTask').StartStep} startStep
 */
export function saveBackup(services, database, startStep) {
  const { archive, cacheFiles, deviceStorage, documentPicker, photoFiles } = services;
  const cards = getCardsOfPages(database.cardPages);
  const createdAt = getTimestamp();

  return runInWorkingDirectory(cacheFiles, async (workingDirectory) => {
    const directory = `${workingDirectory}/contents`;
    const zipPath = `${workingDirectory}/flipsleeve-backup-${getToday()}.zip`;

    const writeOptions = startStep(Step.WriteCards);
    const contentBytes = cards.length * ESTIMATED_CARD_BYTES + (await photoFiles.getTotalBytes());
    // Two copies exist at a time: the contents and the zip file, then the zip and the saved file.
    await assertFreeSpace(deviceStorage, 2 * contentBytes);

    await writeRecords(cacheFiles, { cards, database, createdAt, directory }, writeOptions);
    await copyPhotos(services, { cards, directory }, startStep(Step.CopyPhotos));
    await archive.createZip(directory, zipPath, startStep(Step.CreateZip));

    startStep(Step.SaveFile);
    await cacheFiles.deleteEntry(directory);
    return (await documentPicker.saveFile(zipPath, 'application/zip')) ? createdAt : null;
  });
}
