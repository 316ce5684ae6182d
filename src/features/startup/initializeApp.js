import { startPhotoCleanup } from '../photos/photoCleanup';
import { openCollection } from './openCollection';

const resultsByServices = new WeakMap();

/**
 * Resolves to the open `store` and the `services` for the screens. The result is cached: Android
 * can remount the app in the same process while the camera is open, and a second store would
 * overwrite the photo that the first one commits.
 */
export async function initializeApp(services) {
  if (!resultsByServices.has(services)) {
    const store = await openCollection(services);
    const photoFiles = startPhotoCleanup(services.photoFiles, store.getState().committed);
    resultsByServices.set(services, { store, services: { ...services, photoFiles } });
  }
  return resultsByServices.get(services);
}
