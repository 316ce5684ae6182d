import { createAnalytics } from '../../src/services/analytics';
import DatePicker from './DatePicker';
import { documentPicker } from './documentPicker';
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
  return {
    storage: injectStorageFault(openStorage(seed), storage),
    photoPicker,
    photoFiles: await openPhotoFiles(seed),
    deviceStorage: {
      prepareDirectories: async () => {},
      deleteTemporaryFiles: async () => {},
      async getFreeBytes() {
        const { quota, usage } = await navigator.storage.estimate();
        return quota - usage;
      },
    },
    documentPicker,
    fileSharing,
    analytics: createAnalytics(null),
    // A browser has no Settings app, so opening it stands for granting camera access there.
    systemSettings: { open: async () => photoPicker.grantCameraAccess() },
    DatePicker,
    SafeAreaProvider: createSafeAreaProvider(insets),
  };
}
