import { createMigrate, getStoredState } from 'redux-persist';
import { assertDatabaseShape } from './databaseShape';
import { FORMAT_VERSION, migrations } from './formatVersion';
import { createPagedStorage } from './pagedStorage';

const runMigrations = createMigrate(migrations);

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
      const database = await runMigrations(storedState, FORMAT_VERSION);
      assertDatabaseShape(database);
      return database;
    },
  };
}
