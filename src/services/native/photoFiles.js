import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  moveFile,
  readDir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import sumBy from 'lodash/sumBy';
import { PHOTO_DIRECTORY } from '../../features/photos/photoPaths';
import { getAbsoluteCachePath } from './cacheFiles';

const JPEG_QUALITY = 85;
const ROTATION_DEGREES = 0;
const CACHE_OUTPUT_PATH = null;
const SHOULD_KEEP_METADATA = false;

// The iOS documents path changes with each app update, so it is never stored.
export const getAbsoluteDocumentPath = (path) => `${DocumentDirectoryPath}/${path}`;

export const photoFiles = {
  async writeResizedJpeg(sourceUri, path, maxEdge) {
    const resizedImage = await ImageResizer.createResizedImage(
      sourceUri,
      maxEdge,
      maxEdge,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      CACHE_OUTPUT_PATH,
      SHOULD_KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    await moveFile(resizedImage.path, getAbsoluteDocumentPath(path));
  },

  getUri: (path) => `file://${getAbsoluteDocumentPath(path)}`,

  hasFile: (path) => exists(getAbsoluteDocumentPath(path)),

  async deleteFile(path) {
    // unlink rejects on a missing file, with a different error code on each platform.
    if (await exists(getAbsoluteDocumentPath(path))) {
      await unlink(getAbsoluteDocumentPath(path));
    }
  },

  async listFiles() {
    const fileNames = await readdir(getAbsoluteDocumentPath(PHOTO_DIRECTORY));
    return fileNames.map((fileName) => `${PHOTO_DIRECTORY}/${fileName}`);
  },

  getTotalBytes: async () => sumBy(await readDir(getAbsoluteDocumentPath(PHOTO_DIRECTORY)), 'size'),

  copyToCache: (path, cachePath) =>
    copyFile(getAbsoluteDocumentPath(path), getAbsoluteCachePath(cachePath)),

  moveFromCache: (cachePath, path) =>
    moveFile(getAbsoluteCachePath(cachePath), getAbsoluteDocumentPath(path)),
};
