import { mapSequentially } from '../../utils/mapSequentially';
import {
  createPhotoPath,
  getPhotoFilePaths,
  getThumbnailPath,
  PHOTO_MAX_EDGE,
  THUMBNAIL_MAX_EDGE,
} from './photoPaths';

/** Deletes a photo and its thumbnail. Never rejects: the next launch deletes any leftover. */
export async function deletePhoto(photoFiles, photoPath) {
  await Promise.allSettled(getPhotoFilePaths(photoPath).map((path) => photoFiles.deleteFile(path)));
}

export function deletePhotos(photoFiles, photoPaths) {
  return mapSequentially(photoPaths, (photoPath) => deletePhoto(photoFiles, photoPath));
}

export function writeThumbnail(photoFiles, sourceUri, photoPath) {
  return photoFiles.writeResizedJpeg(sourceUri, getThumbnailPath(photoPath), THUMBNAIL_MAX_EDGE);
}

/** Writes the image at `sourceUri` as a new photo with its thumbnail, and returns the photo path. */
export async function writePhoto(photoFiles, sourceUri) {
  const photoPath = createPhotoPath();
  try {
    await photoFiles.writeResizedJpeg(sourceUri, photoPath, PHOTO_MAX_EDGE);
    await writeThumbnail(photoFiles, sourceUri, photoPath);
  } catch (error) {
    await deletePhoto(photoFiles, photoPath);
    throw error;
  }
  return photoPath;
}
