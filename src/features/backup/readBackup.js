import times from 'lodash/times';
import { createDatabase } from '../../store/databaseReducer';
import { assertReadableVersion, NewerFormatError } from '../../store/formatVersion';
import { migrateDatabase } from '../../store/persistConfig';
import { mapSequentially } from '../../utils/mapSequentially';
import { getCardsOfPages } from '../cards/cardPages';
import { InvalidBackupError } from './backupErrors';
import { getPagePath, MANIFEST_PATH } from './backupFormat';
import { RestoreStep } from './restoreSteps';
import { validateBackup } from './validateBackup';

// A file is read into memory whole. A typical page takes under 0.1 MB.
const MAX_JSON_BYTES = 20e6;

async function readJson(cacheFiles, { directory, sizesByPath }, path) {
  if (!sizesByPath.has(path) || sizesByPath.get(path) > MAX_JSON_BYTES) {
    throw new Error(`${path} is missing or is larger than ${MAX_JSON_BYTES} bytes`);
  }
  return JSON.parse(await cacheFiles.readText(`${directory}/${path}`));
}

function assertPageCount(pageCount, { sizesByPath }) {
  let fileCount = 0;
  while (sizesByPath.has(getPagePath(fileCount))) {
    fileCount++;
  }
  if (pageCount !== fileCount) {
    throw new Error(`pageCount is ${pageCount}, but the backup has ${fileCount} page files`);
  }
}

async function readRecords(cacheFiles, extractedBackup, options) {
  const readFile = (path) => readJson(cacheFiles, extractedBackup, path);
  const { version, createdAt, pageCount, feeProfiles, settings } = await readFile(MANIFEST_PATH);
  // A newer format may store its cards differently, so the version is checked first.
  assertReadableVersion(version);
  assertPageCount(pageCount, extractedBackup);

  const cardPages = await mapSequentially(times(pageCount, getPagePath), readFile, options);
  const database = await migrateDatabase(
    { ...createDatabase(), cardPages, feeProfiles, settings },
    version,
  );
  return {
    createdAt,
    cards: getCardsOfPages(database.cardPages),
    feeProfiles: database.feeProfiles,
    settings: database.settings,
  };
}

/**
 * Resolves to the validated `{ createdAt, cards, feeProfiles, settings }` of `extractedBackup`, in
 * the current format. Rejects with NewerFormatError or InvalidBackupError.
 */
export async function readBackup(cacheFiles, extractedBackup, startStep) {
  try {
    const backup = await readRecords(cacheFiles, extractedBackup, startStep(RestoreStep.ReadCards));
    await validateBackup(backup, startStep(RestoreStep.ValidateCards));
    return backup;
  } catch (error) {
    throw error instanceof NewerFormatError ? error : new InvalidBackupError(error.message);
  }
}
