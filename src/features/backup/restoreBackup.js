import noop from 'lodash/noop';
import { createDatabase } from '../../store/databaseReducer';
import { mapSequentially } from '../../utils/mapSequentially';
import { createPhotoPath, getThumbnailPath } from '../photos/photoPaths';
import { deletePhotos, writeThumbnail } from '../photos/photoStorage';
import { countContents } from './contentCounts';
import { extractBackup } from './extractBackup';
import { readBackup } from './readBackup';
import { RestoreStep } from './restoreSteps';
import { runInWorkingDirectory } from './workingDirectory';

/** Moves the photo at `backupPath` of the extracted backup, and its thumbnail, to `photoPath`. */
async function movePhoto(photoFiles, { directory, sizesByPath }, backupPath, photoPath) {
  await photoFiles.moveFromCache(`${directory}/${backupPath}`, photoPath);
  const thumbnailPath = getThumbnailPath(backupPath);
  if (sizesByPath.has(thumbnailPath)) {
    await photoFiles.moveFromCache(`${directory}/${thumbnailPath}`, getThumbnailPath(photoPath));
  } else {
    // Without a thumbnail, lists show the placeholder, as they did before the backup.
    await writeThumbnail(photoFiles, photoFiles.getUri(photoPath), photoPath).catch(noop);
  }
}

function createRestoredDatabase(backup, photoPathsByBackupPath, analyticsEnabled) {
  return createDatabase({
    cards: backup.cards.map((card) =>
      card.photoPath === null
        ? card
        : { ...card, photoPath: photoPathsByBackupPath.get(card.photoPath) ?? null },
    ),
    feeProfiles: backup.feeProfiles,
    settings: { ...backup.settings, analyticsEnabled, lastBackupAt: backup.createdAt },
  });
}

function createSummary({ createdAt, cards }, includedPhotoCount) {
  const counts = countContents(cards);
  return {
    createdAt,
    counts: { ...counts, photoCount: includedPhotoCount },
    missingPhotoCount: counts.photoCount - includedPhotoCount,
  };
}

/**
 * Validates the picked `file` and, once confirmed, replaces all data with its content. Resolves to
 * whether it did. Photos get new names, so the current cards and photos are untouched until
 * `writeDatabase` succeeds; the old photos are then unreferenced, and the store deletes them.
 *
 * @param {object} options
 * @param {boolean} options.analyticsEnabled The phone's own setting, which a restore keeps.
 * @param {(summary: object) => Promise<boolean>} options.requestConfirmation
 * @param {(database: object) => Promise<void>} options.writeDatabase
 * @param {import('../../hooks/useSteppedTask').StartStep} options.startStep
 */
export function restoreBackup(services, file, options) {
  const { cacheFiles, deviceStorage, photoFiles } = services;
  const { analyticsEnabled, requestConfirmation, writeDatabase, startStep } = options;

  return runInWorkingDirectory(cacheFiles, async (workingDirectory) => {
    const extractedBackup = await extractBackup(services, { file, workingDirectory, startStep });
    const backup = await readBackup(cacheFiles, extractedBackup, startStep);
    const backupPaths = backup.cards
      .map((card) => card.photoPath)
      .filter((path) => extractedBackup.sizesByPath.has(path));
    if (!(await requestConfirmation(createSummary(backup, backupPaths.length)))) {
      return false;
    }

    const photoPathsByBackupPath = new Map();
    function restorePhoto(backupPath) {
      const photoPath = createPhotoPath();
      photoPathsByBackupPath.set(backupPath, photoPath);
      return movePhoto(photoFiles, extractedBackup, backupPath, photoPath);
    }

    try {
      const moveOptions = startStep(RestoreStep.MovePhotos);
      // After a failed load, the photo directory may not exist yet.
      await deviceStorage.prepareDirectories();
      await mapSequentially(backupPaths, restorePhoto, moveOptions);
      startStep(RestoreStep.WriteDatabase);
      await writeDatabase(createRestoredDatabase(backup, photoPathsByBackupPath, analyticsEnabled));
      return true;
    } catch (error) {
      await deletePhotos(photoFiles, [...photoPathsByBackupPath.values()]);
      throw error;
    }
  });
}
