import { chooseFile } from './fileInput';

async function choosePhoto() {
  const file = await chooseFile('image/*');
  return file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' };
}

/** Implements the PhotoPicker service. `cameraStatus` is undefined, 'denied' or 'unavailable'. */
export function createPhotoPicker(cameraStatus) {
  let errorStatus = cameraStatus;
  return {
    takePhoto: async () => (errorStatus ? { status: errorStatus } : choosePhoto()),
    choosePhoto,
    grantCameraAccess() {
      errorStatus = undefined;
    },
  };
}
