import { useServices } from '../../services/ServicesContext';
import { useCommit } from '../../store/useCommit';
import { updateCard } from '../cards/cardsSlice';
import { deletePhoto } from './photoStorage';
import { usePhotoCapture } from './usePhotoCapture';

/** Returns a usePhotoCapture result that stores its photo directly on the card with `cardId`. */
export function useCardPhotoCapture(cardId) {
  const { photoFiles } = useServices();
  const { commitAction } = useCommit();

  async function attachPhoto(photoPath) {
    if (!(await commitAction(updateCard(cardId, { photoPath })))) {
      await deletePhoto(photoFiles, photoPath);
    }
  }
  return usePhotoCapture({ onPhoto: attachPhoto });
}
