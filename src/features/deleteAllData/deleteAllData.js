import { createDatabase } from '../../store/databaseReducer';
import { deleteUnreferencedFiles } from '../photos/photoCleanup';

const Step = {
  WriteDatabase: { label: 'Deleting cards', start: 0, end: 0.2 },
  DeleteFiles: { label: 'Deleting photos', start: 0.2, end: 1 },
};

async function emptyPhotoDirectory({ deviceStorage, photoFiles }, emptyDatabase, options) {
  // After a failed load, the photo directory may not exist yet.
  await deviceStorage.prepareDirectories();
  await deleteUnreferencedFiles(photoFiles, emptyDatabase, options);
  const fileCount = (await photoFiles.listFiles()).length;
  if (fileCount > 0) {
    throw new Error(`The photo directory still has ${fileCount} files`);
  }
}

/**
 * Stores the database of a fresh install, then deletes every photo and temporary file. Rejects
 * without deleting anything if `writeDatabase` rejects. If `hasRemainingFiles`, the next launch
 * deletes them.
 *
 * @returns {Promise<{ hasRemainingFiles: boolean }>}
 */
export async function deleteAllData(services, { writeDatabase, startStep }) {
  const emptyDatabase = createDatabase();
  startStep(Step.WriteDatabase);
  await writeDatabase(emptyDatabase);

  const options = startStep(Step.DeleteFiles);
  const results = await Promise.allSettled([
    services.deviceStorage.deleteTemporaryFiles(),
    emptyPhotoDirectory(services, emptyDatabase, options),
  ]);
  return { hasRemainingFiles: results.some(({ status }) => status === 'rejected') };
}
