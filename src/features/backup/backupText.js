import { NewerFormatError } from '../../store/formatVersion';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/formatText';
import {
  FreeSpaceError,
  InvalidBackupError,
  MissingManifestError,
  UnreadableZipError,
} from './backupErrors';

/** Formats `bytes` as "120 MB" or "1.3 GB", rounded up. */
function formatSize(bytes) {
  const megabytes = Math.ceil(bytes / 1e6);
  return megabytes < 1000 ? `${megabytes}\u00A0MB` : `${Math.ceil(megabytes / 100) / 10}\u00A0GB`;
}

function getFreeSpaceMessage({ missingBytes }) {
  return `This phone is short of space. Free up ${formatSize(missingBytes)} and try again.`;
}

export function getBackupErrorMessage(error) {
  const remedy =
    error instanceof FreeSpaceError
      ? getFreeSpaceMessage(error)
      : 'Try again, or choose another place for it.';
  return `The backup wasn't saved. ${remedy}`;
}

export function getRestoreErrorMessage(error) {
  if (error instanceof UnreadableZipError) {
    return "This isn't a complete zip file. If it's your backup, download or copy it again.";
  }
  if (error instanceof MissingManifestError) {
    return 'This isn\'t a FlipSleeve backup. Look for a file that starts with "flipsleeve-backup".';
  }
  if (error instanceof NewerFormatError) {
    return 'This backup was made by a newer version of FlipSleeve. Update the app to restore it.';
  }
  if (error instanceof InvalidBackupError) {
    return 'This backup is damaged or was edited. Try another copy, or an earlier backup.';
  }
  return error instanceof FreeSpaceError
    ? getFreeSpaceMessage(error)
    : 'Check that the file is downloaded and this phone has free space, then try again.';
}

export function getMissingPhotosMessage(photoCount) {
  const consequence = photoCount === 1 ? 'Its card gets' : 'Their cards get';
  return `This backup is missing ${formatCount(photoCount, 'photo')}. ${consequence} a placeholder.`;
}

export function formatLastBackup(lastBackupAt) {
  return lastBackupAt ? `Last backup ${formatDate(lastBackupAt)}` : 'Not backed up yet';
}
