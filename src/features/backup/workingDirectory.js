import noop from 'lodash/noop';
import { v4 as createUuid } from 'uuid';

/**
 * Calls `task(directory)` with a new cache directory and deletes it afterwards. It is named with a
 * UUID, so the next launch deletes it if the app is killed first.
 */
export async function runInWorkingDirectory(cacheFiles, task) {
  const directory = createUuid();
  await cacheFiles.createDirectory(directory);
  try {
    return await task(directory);
  } finally {
    await cacheFiles.deleteEntry(directory).catch(noop);
  }
}
