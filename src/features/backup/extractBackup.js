import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';
import { InvalidBackupError, MissingManifestError, UnreadableZipError } from './backupErrors';
import { MANIFEST_PATH } from './backupFormat';
import { assertFreeSpace } from './freeSpace';
import { RestoreStep } from './restoreSteps';

// An absolute path, or a path with a ".." segment.
const ESCAPING_PATH = /^[/\\]|(^|[/\\])\.\.([/\\]|$)/;

/**
 * @typedef {object} ExtractedBackup
 * @property {string} directory The cache directory that holds the manifest.
 * @property {Map<string, number>} sizesByPath Bytes of each file, by path relative to `directory`.
 */

function throwUnreadableZip(error) {
  throw new UnreadableZipError(error.message);
}

async function copyPickedFile({ deviceStorage, documentPicker }, file, zipPath) {
  try {
    if (file.size === 0) {
      throw new UnreadableZipError(`${file.name} has a size of 0 bytes`);
    }
    await assertFreeSpace(deviceStorage, file.size ?? 0);
    await documentPicker.copyToCache(file, zipPath);
  } catch (error) {
    // The picker's own copy, complete on iOS and partial on Android, is in another directory.
    await deviceStorage.deleteTemporaryFiles().catch(noop);
    throw error;
  }
}

/** Returns '' or, for a backup that was extracted and zipped again, "<directory>/". */
function findRootPrefix(entries) {
  const manifestEntry = entries.find(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifestEntry) {
    throw new MissingManifestError(`The zip file has no entry named ${MANIFEST_PATH}`);
  }
  return manifestEntry.path.slice(0, -MANIFEST_PATH.length);
}

function assertContainedPaths(entries) {
  const escapingEntry = entries.find(({ path }) => ESCAPING_PATH.test(path));
  if (escapingEntry) {
    throw new InvalidBackupError(`Entry ${escapingEntry.path} is outside the target directory`);
  }
}

/** JSON is written three times: extracted, to the database's write-ahead log, and to the database. */
const getRequiredBytes = ({ path, size }) => (path.endsWith('.json') ? 3 * size : size);

/**
 * Extracts the picked `file` into `workingDirectory`, after checking its list of entries.
 *
 * @returns {Promise<ExtractedBackup>}
 */
export async function extractBackup(services, { file, workingDirectory, startStep }) {
  const { archive, cacheFiles, deviceStorage } = services;
  const zipPath = `${workingDirectory}/backup.zip`;
  const outputDirectory = `${workingDirectory}/contents`;

  startStep(RestoreStep.CopyFile);
  await copyPickedFile(services, file, zipPath);
  const entries = await archive.listEntries(zipPath).catch(throwUnreadableZip);
  const rootPrefix = findRootPrefix(entries);
  assertContainedPaths(entries);
  await assertFreeSpace(deviceStorage, sumBy(entries, getRequiredBytes));

  const options = startStep(RestoreStep.ExtractZip);
  await archive.extractZip(zipPath, outputDirectory, options).catch(throwUnreadableZip);
  await cacheFiles.deleteEntry(zipPath);

  const rootEntries = entries.filter(({ path }) => path.startsWith(rootPrefix));
  return {
    directory: `${outputDirectory}/${rootPrefix}`.replace(/\/$/, ''),
    sizesByPath: new Map(
      rootEntries.map(({ path, size }) => [path.slice(rootPrefix.length), size]),
    ),
  };
}
