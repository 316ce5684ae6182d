import { createMigrate, getStoredState } from 'redux-persist';
import { assertDatabaseShape } from './databaseShape';
import { FORMAT_VERSION, migrations } from './formatVersion';
import { createPagedStorage } from './pagedStorage';

const runMigrations = createMigrate(migrations);

/** Resolves to `database`, which has the format `version`, in the current format. */
export function migrateDatabase(database, version) {
  return runMigrations({ ...database, _persist: { version } }, FORMAT_VERSION);
}

export function createPersistConfig(asyncStorage) {
  return {
    key: 'root',
    version: FORMAT_VERSION,
    storage: createPagedStorage(asyncStorage),
    // The engine compares pages by reference, so it receives objects instead of JSON.
    serialize: false,
    deserialize: false,
    // The default of 5000 ms treats a slow read as a failed read.
    timeout: 0,
    // flush() rejects only if this handler throws.
    writeFailHandler(error) {
      throw error;
    },
    async getStoredState(config) {
      const storedState = await getStoredState(config);
      if (storedState === undefined) {
        return undefined;
      }
      const database = await migrateDatabase(storedState, storedState._persist.version);
      assertDatabaseShape(database);
      return database;
    },
  };
}
