import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import noop from 'lodash/noop';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { PHOTO_MAX_EDGE } from '../../features/photos/photoPaths';
import { deleteMatchingEntries } from './deleteMatchingEntries';

const CAMERA_PERMISSION = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});

// The names of the picker's files in the temporary directory.
const COPY_NAME = Platform.select({
  ios: /^[\dA-F-]{36}\.\w+$/,
  android: /^rn_image_picker_lib_temp_/,
});

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_EDGE,
  maxHeight: PHOTO_MAX_EDGE,
  // Below 1, the picker also re-encodes a small image, which removes its GPS data.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
  saveToPhotos: false,
};

/** Deletes earlier picks, and the copy of the original that Android leaves beside each result. */
function deleteOtherCopies(pickedUri) {
  const isOtherCopy = ({ name }) => COPY_NAME.test(name) && !pickedUri.endsWith(name);
  return deleteMatchingEntries(TemporaryDirectoryPath, isOtherCopy);
}

async function runPicker(launchPicker) {
  const { didCancel, errorCode, errorMessage, assets } = await launchPicker(PICKER_OPTIONS);
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(`The image picker returned no uri: ${errorCode} ${errorMessage}`);
  }
  await deleteOtherCopies(uri).catch(noop);
  return { status: 'picked', uri };
}

export const photoPicker = {
  async takePhoto() {
    // The picker never reports a denied camera: iOS shows a black viewfinder, Android "others".
    const permission = await request(CAMERA_PERMISSION);
    if (permission !== RESULTS.GRANTED) {
      return { status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied' };
    }
    return runPicker(launchCamera);
  },

  choosePhoto: () => runPicker(launchImageLibrary),
};
