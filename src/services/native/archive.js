import { BEST_SPEED, cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { getAbsoluteCachePath } from './cacheFiles';

async function runOperation(startOperation, { onProgress, signal }) {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  // The library's own `signal` option rejects while the native side is still writing files.
  signal.addEventListener('abort', cancel);
  try {
    await startOperation();
  } finally {
    signal.removeEventListener('abort', cancel);
    subscription.remove();
  }
}

export const archive = {
  createZip: (directory, zipPath, options) =>
    runOperation(
      // iOS can cancel only the array form. JPEG data gains nothing from a higher level.
      () => zip([getAbsoluteCachePath(directory)], getAbsoluteCachePath(zipPath), BEST_SPEED),
      options,
    ),

  listEntries: (zipPath) => listContents(getAbsoluteCachePath(zipPath)),

  extractZip: (zipPath, directory, options) =>
    runOperation(
      () => unzip(getAbsoluteCachePath(zipPath), getAbsoluteCachePath(directory)),
      options,
    ),
};
