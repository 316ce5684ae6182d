import { createAnalytics } from '../../src/services/analytics';
import { createArchive } from './archive';
import { createCacheFiles } from './cacheFiles';
import DatePicker from './DatePicker';
import { createDocumentPicker } from './documentPicker';
import { fileSharing } from './fileSharing';
import { openPhotoFiles } from './photoFiles';
import { createPhotoPicker } from './photoPicker';
import { createSafeAreaProvider } from './safeAreaProvider';
import { injectStorageFault, openStorage } from './storage';

/**
 * Creates the browser's services for the preview options in the query string.
 *
 * @returns {Promise<import('../../src/services/ServicesContext').Services>}
 */
export async function createBrowserServices({ seed, camera, storage, insets }) {
  const photoPicker = createPhotoPicker(camera);
  const cache = new Map();
  return {
    storage: injectStorageFault(openStorage(seed), storage),
    photoPicker,
    photoFiles: await openPhotoFiles(seed, cache),
    cacheFiles: createCacheFiles(cache),
    archive: createArchive(cache),
    deviceStorage: {
      prepareDirectories: async () => {},
      deleteTemporaryFiles: async () => cache.clear(),
      async getFreeBytes() {
        const { quota, usage } = await navigator.storage.estimate();
        return quota - usage;
      },
    },
    documentPicker: createDocumentPicker(cache),
    fileSharing,
    analytics: createAnalytics(null),
    // A browser has no Settings app, so opening it simulates granting camera access there.
    systemSettings: { open: async () => photoPicker.grantCameraAccess() },
    DatePicker,
    SafeAreaProvider: createSafeAreaProvider(insets),
  };
}
