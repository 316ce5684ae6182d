import { useRef, useState } from 'react';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useServices } from '../../services/ServicesContext';
import { writePhoto } from './photoStorage';

// The picker and the resizer report a full disk and an unreadable image with the same errors.
const LOW_SPACE_BYTES = 20 * 1024 * 1024;

async function diagnoseFailure(deviceStorage) {
  const freeBytes = await deviceStorage.getFreeBytes().catch(() => Infinity);
  return freeBytes < LOW_SPACE_BYTES ? 'diskFull' : 'unreadable';
}

/**
 * Takes or chooses a photo and writes its files. `errorCode` is null, 'denied', 'unavailable',
 * 'unreadable' or 'diskFull'.
 *
 * @param {(photoPath: string) => Promise<void>} callbacks.onPhoto
 * @param {() => Promise<void>} [callbacks.onBeforeLeave] Awaited before the camera, the library or
 *   Settings opens, because the system may then kill the app.
 * @param {() => void} [callbacks.onNoPhoto] Called after a cancellation or an error.
 */
export function usePhotoCapture({ onPhoto, onBeforeLeave, onNoPhoto }) {
  const { photoPicker, photoFiles, deviceStorage, systemSettings } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState(null);
  const isBusyRef = useRef(false);

  async function pickAndWritePhoto(pickPhoto) {
    try {
      const { status, uri } = await pickPhoto();
      if (status === 'picked') {
        setErrorCode(null);
        return await writePhoto(photoFiles, uri);
      }
      if (status !== 'cancelled') {
        setErrorCode(status);
      }
    } catch {
      setErrorCode(await diagnoseFailure(deviceStorage));
    }
    return null;
  }

  async function capturePhoto(pickPhoto) {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    await onBeforeLeave?.();
    const photoPath = await pickAndWritePhoto(pickPhoto);
    await (photoPath ? onPhoto(photoPath) : onNoPhoto?.());
    isBusyRef.current = false;
    setIsBusy(false);
  }

  const clearError = () => setErrorCode(null);

  // The user may grant camera access or free up space while the app is in the background.
  useAppStateListener('background', clearError);

  async function openSettings() {
    await onBeforeLeave?.();
    await systemSettings.open();
    clearError();
  }

  return {
    isBusy,
    errorCode,
    takePhoto: () => capturePhoto(photoPicker.takePhoto),
    choosePhoto: () => capturePhoto(photoPicker.choosePhoto),
    openSettings,
    clearError,
  };
}
