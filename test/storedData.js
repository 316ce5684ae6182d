import { selectCards } from '../src/features/cards/cardSelectors';
import { getPhotoFilePaths } from '../src/features/photos/photoPaths';
import { selectSettings } from '../src/features/settings/settingsSlice';
import { createDatabase } from '../src/store/databaseReducer';
import { openStore } from '../src/store/openStore';
import { replaceDatabase } from '../src/store/replaceDatabase';
import { createFakeServices } from './fakeServices';
import { createFakeStorage } from './fakeStorage';

/** Creates fake services that hold `cards` with their photo files, `settings` and other slices. */
export async function createSeededServices({ cards = [], settings, ...slices } = {}) {
  const services = createFakeServices();
  const database = createDatabase({ cards, ...slices });
  await replaceDatabase(services.storage, {
    ...database,
    settings: { ...database.settings, ...settings },
  });
  services.storage.setMany.mockClear();

  const photoPaths = cards.map((card) => card.photoPath).filter(Boolean);
  for (const path of photoPaths.flatMap(getPhotoFilePaths)) {
    services.photoFiles.files.set(path, { sourceUri: `seed:${path}` });
  }
  return services;
}

/** Returns the Redux state that a new launch would load from the storage of `services`. */
export async function readStoredState(services) {
  const store = await openStore({ storage: createFakeStorage(services.storage.values) });
  return store.getState();
}

export async function readStoredCards(services) {
  return selectCards(await readStoredState(services));
}

export const listPhotoFiles = (services) => [...services.photoFiles.files.keys()];

export async function readStoredSettings(services) {
  return selectSettings(await readStoredState(services));
}
