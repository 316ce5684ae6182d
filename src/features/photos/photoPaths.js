import { v4 as createUuid } from 'uuid';

export const PHOTO_DIRECTORY = 'photos';
export const PHOTO_MAX_EDGE = 1600;
export const THUMBNAIL_MAX_EDGE = 320;

export function createPhotoPath() {
  return `${PHOTO_DIRECTORY}/${createUuid()}.jpg`;
}

export function getThumbnailPath(photoPath) {
  return photoPath.replace(/\.jpg$/, '.thumb.jpg');
}

/** Returns the paths of both files that make up a photo. */
export function getPhotoFilePaths(photoPath) {
  return [photoPath, getThumbnailPath(photoPath)];
}
