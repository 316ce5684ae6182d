import { useSelector } from 'react-redux';
import { selectCardById } from './cardSelectors';

const isSameOrDeleted = (previousCard, card) => card === previousCard || card === null;

/** Returns the card with `cardId`. A deleted card keeps its last value while its screen closes. */
export function useCard(cardId) {
  return useSelector((state) => selectCardById(state, cardId), {
    equalityFn: isSameOrDeleted,
  });
}
