import difference from 'lodash/difference';
import noop from 'lodash/noop';
import { mapSequentially } from '../../utils/mapSequentially';
import { getCardsOfChangedPages, getCardsOfPages } from '../cards/cardPages';
import { getPhotoFilePaths } from './photoPaths';
import { deletePhotos } from './photoStorage';

function getPhotoPaths(cards, drafts) {
  const owners = cards.concat(Object.values(drafts).map((draft) => draft.values));
  return owners.map((owner) => owner.photoPath).filter(Boolean);
}

function getReferencedPhotoPaths({ cardPages, drafts }) {
  return getPhotoPaths(getCardsOfPages(cardPages), drafts);
}

/** Returns the photo paths in the drafts of `database` and the pages that `otherDatabase` lacks. */
function getChangedPhotoPaths(database, otherDatabase) {
  return getPhotoPaths(
    getCardsOfChangedPages(database.cardPages, otherDatabase.cardPages),
    database.drafts,
  );
}

/** Deletes the photos that `previousDatabase` refers to and the committed `database` does not. */
export function deleteDroppedPhotos(photoFiles, previousDatabase, database) {
  // Most commits drop no photo, and comparing only the changed pages proves it without a full scan.
  const candidatePaths = difference(
    getChangedPhotoPaths(previousDatabase, database),
    getChangedPhotoPaths(database, previousDatabase),
  );
  if (candidatePaths.length === 0) {
    return;
  }
  deletePhotos(photoFiles, difference(candidatePaths, getReferencedPhotoPaths(database)));
}

/** Deletes each file in the photo directory that no card or draft of `database` refers to. */
export async function deleteUnreferencedFiles(photoFiles, database, { onProgress } = {}) {
  const storedPaths = await photoFiles.listFiles();
  const referencedPaths = getReferencedPhotoPaths(database).flatMap(getPhotoFilePaths);
  const unreferencedPaths = difference(storedPaths, referencedPaths);
  await mapSequentially(unreferencedPaths, (path) => photoFiles.deleteFile(path).catch(noop), {
    onProgress,
  });
}

/**
 * Starts deleteUnreferencedFiles in the background, because listing thousands of files would delay
 * the launch. Returns a `photoFiles` whose writes wait for it, so that it deletes no new photo.
 */
export function startPhotoCleanup(photoFiles, database) {
  const cleanup = deleteUnreferencedFiles(photoFiles, database).catch(noop);
  return {
    ...photoFiles,
    writeResizedJpeg: (...args) => cleanup.then(() => photoFiles.writeResizedJpeg(...args)),
    moveFromCache: (...args) => cleanup.then(() => photoFiles.moveFromCache(...args)),
  };
}
