import {
  CachesDirectoryPath,
  getFSInfo,
  LibraryDirectoryPath,
  mkdir,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { PHOTO_DIRECTORY } from '../../features/photos/photoPaths';
import { deleteMatchingEntries } from './deleteMatchingEntries';
import { getAbsoluteDocumentPath } from './photoFiles';

const BUNDLE_ID = 'com.flipsleeve.app';
const EXCLUDED_FROM_ICLOUD = { NSURLIsExcludedFromBackupKey: true };

// The pickers, the resizer and the app name each temporary file or directory with a UUID.
const TEMPORARY_NAME = /^(rn_image_picker_lib_temp_)?[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;
// iOS copies each picked document into this directory.
const PICKER_INBOX_NAME = `${BUNDLE_ID}-Inbox`;

const isTemporaryEntry = ({ name }) => TEMPORARY_NAME.test(name) || name === PICKER_INBOX_NAME;

export const deviceStorage = {
  async prepareDirectories() {
    await mkdir(getAbsoluteDocumentPath(PHOTO_DIRECTORY), EXCLUDED_FROM_ICLOUD);
    if (Platform.OS === 'ios') {
      // AsyncStorage keeps its database under this directory.
      await mkdir(`${LibraryDirectoryPath}/Application Support/${BUNDLE_ID}`, EXCLUDED_FROM_ICLOUD);
    }
  },

  async deleteTemporaryFiles() {
    await deleteMatchingEntries(CachesDirectoryPath, isTemporaryEntry);
    await deleteMatchingEntries(TemporaryDirectoryPath, isTemporaryEntry);
  },

  async getFreeBytes() {
    return (await getFSInfo()).freeSpace;
  },
};
