import noop from 'lodash/noop';
import { openStore } from '../../store/openStore';
import { trackCommit } from '../analytics/trackCommit';
import { deleteDroppedPhotos } from '../photos/photoCleanup';

/**
 * Opens the store, connects the effects of a commit, and deletes leftover temporary files.
 * Rejects without touching any file if the stored data cannot be loaded.
 */
export async function openCollection(services) {
  const { analytics, deviceStorage, photoFiles } = services;

  function runCommitEffects(commit) {
    deleteDroppedPhotos(photoFiles, commit.previousDatabase, commit.database);
    trackCommit(analytics, commit);
  }

  const store = await openStore(services, runCommitEffects);

  // Awaited so that no new file is mistaken for a leftover. A failure must not lock the user out
  // of their cards, and the next launch repeats each step.
  await deviceStorage.prepareDirectories().catch(noop);
  await deviceStorage.deleteTemporaryFiles().catch(noop);
  return store;
}
