import { v4 as createUuid } from 'uuid';

export const PHOTO_DIRECTORY = 'photos';
export const PHOTO_MAX_EDGE = 1600;
export const THUMBNAIL_MAX_EDGE = 320;

const PHOTO_PATH = new RegExp(`^${PHOTO_DIRECTORY}/[\\w-]+\\.jpg$`);

export function createPhotoPath() {
  return `${PHOTO_DIRECTORY}/${createUuid()}.jpg`;
}

/** Returns whether `value` names a full-size photo directly inside the photo directory. */
export function isPhotoPath(value) {
  return typeof value === 'string' && PHOTO_PATH.test(value);
}

export function getThumbnailPath(photoPath) {
  return photoPath.replace(/\.jpg$/, '.thumb.jpg');
}

/** Returns the paths of both files that make up a photo. */
export function getPhotoFilePaths(photoPath) {
  return [photoPath, getThumbnailPath(photoPath)];
}
