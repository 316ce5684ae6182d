import noop from 'lodash/noop';
import { v4 as createUuid } from 'uuid';
import { FreeSpaceError } from './backupErrors';

const RESERVED_BYTES = 20e6;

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

/** Rejects with FreeSpaceError unless writing `requiredBytes` leaves RESERVED_BYTES free. */
export async function assertFreeSpace(deviceStorage, requiredBytes) {
  const missingBytes = requiredBytes + RESERVED_BYTES - (await deviceStorage.getFreeBytes());
  if (missingBytes > 0) {
    throw new FreeSpaceError(missingBytes);
  }
}
