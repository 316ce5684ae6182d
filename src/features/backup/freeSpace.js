import { FreeSpaceError } from './backupErrors';

const RESERVED_BYTES = 20e6;

/** Rejects with FreeSpaceError unless writing `requiredBytes` leaves RESERVED_BYTES free. */
export async function assertFreeSpace(deviceStorage, requiredBytes) {
  const missingBytes = requiredBytes + RESERVED_BYTES - (await deviceStorage.getFreeBytes());
  if (missingBytes > 0) {
    throw new FreeSpaceError(missingBytes);
  }
}
