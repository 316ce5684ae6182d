import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { PHOTO_MAX_EDGE } from '../../features/photos/photoPaths';

const CAMERA_PERMISSION = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_EDGE,
  maxHeight: PHOTO_MAX_EDGE,
  assetRepresentationMode: 'compatible',
  saveToPhotos: false,
};

function convertResponse({ didCancel, errorCode, errorMessage, assets }) {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  if (!assets?.[0]?.uri) {
    throw new Error(`The image picker returned no uri: ${errorCode} ${errorMessage}`);
  }
  return { status: 'picked', uri: assets[0].uri };
}

export const photoPicker = {
  async takePhoto() {
    // The picker never reports a denied camera: iOS shows a black viewfinder, Android "others".
    const permission = await request(CAMERA_PERMISSION);
    if (permission !== RESULTS.GRANTED) {
      return { status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied' };
    }
    return convertResponse(await launchCamera(PICKER_OPTIONS));
  },

  async choosePhoto() {
    return convertResponse(await launchImageLibrary(PICKER_OPTIONS));
  },
};
