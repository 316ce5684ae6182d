import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { restoreBackup } from '../src/features/backup/restoreBackup';
import { saveBackup } from '../src/features/backup/saveBackup';
import { openCollection } from '../src/features/startup/openCollection';
import { setDatabase } from '../src/store/databaseReducer';
import { createPickedFile } from './fakeDocumentPicker';
import { createSeededServices, readStoredState } from './storedData';

const startStep = () => ({});

/** Backs up the stored data of `services` and returns the saved file. */
export async function saveBackupFile(services) {
  await saveBackup(services, (await readStoredState(services)).committed, startStep);
  return services.documentPicker.savedFiles.at(-1);
}

/** Returns the backup file of another phone that holds the `data` of createSeededServices. */
export async function createBackupFile(data) {
  return saveBackupFile(await createSeededServices(data));
}

/** Opens the stored data of `services` and restores `file` into it, without rendering. */
export async function restoreBackupFile(services, file) {
  const store = await openCollection(services);
  await restoreBackup(services, file, {
    analyticsEnabled: false,
    requestConfirmation: async () => true,
    writeDatabase: (database) => store.dispatch(setDatabase(database)),
    startStep,
  });
  await jest.runAllTimersAsync();
}

/** Returns a copy of the zip `file` with the entries `mapEntries(bytesByPath)`. */
export function mapZipEntries(file, mapEntries) {
  return createPickedFile(file.name, zipSync(mapEntries(unzipSync(file.bytes))));
}

export const readJsonEntry = (file, path) => JSON.parse(strFromU8(unzipSync(file.bytes)[path]));

/** Returns a copy of the zip `file` in which `editValue` has mutated the JSON entry at `path`. */
export function editJsonEntry(file, path, editValue) {
  const value = readJsonEntry(file, path);
  editValue(value);
  return mapZipEntries(file, (entries) => ({ ...entries, [path]: strToU8(JSON.stringify(value)) }));
}

/** Returns a copy of every stored value, photo file and cache file of `services`. */
export function readDeviceContents({ storage, photoFiles, cacheFiles }) {
  return {
    values: [...storage.values].map(([key, json]) => [key, JSON.parse(json)]),
    photoFiles: [...photoFiles.files],
    cachePaths: [...cacheFiles.files.keys()],
  };
}
