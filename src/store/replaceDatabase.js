import { KEY_PREFIX } from 'redux-persist';
import { FORMAT_VERSION } from './formatVersion';
import { createPersistConfig } from './persistConfig';

/** Overwrites all stored data with `database` in one transaction. No store may be open. */
export async function replaceDatabase(asyncStorage, database) {
  const { key, storage } = createPersistConfig(asyncStorage);
  await storage.invalidatePages();
  await storage.setItem(KEY_PREFIX + key, {
    ...database,
    _persist: { version: FORMAT_VERSION, rehydrated: true },
  });
}
