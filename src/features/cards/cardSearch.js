import { weakMapMemoize } from '@reduxjs/toolkit';
import { normalizeSearchText, splitQuery } from '../../utils/text';

// A Unicode noncharacter, which cleanText removes from all input.
const KEY_SEPARATOR = '\uFFFF';

/**
 * Returns the normalized player and brand of each of `cards`. Normalizing them as one string is
 * several times faster than one by one.
 */
export const getSearchKeys = weakMapMemoize((cards) => {
  const texts = cards.map((card) => `${card.playerName}\t${card.brand}`);
  return normalizeSearchText(texts.join(KEY_SEPARATOR)).split(KEY_SEPARATOR);
});

/** Returns the cards whose player or brand contains every term of `query`. */
export function searchCards(cards, query) {
  const terms = splitQuery(query);
  if (terms.length === 0) {
    return cards;
  }
  const searchKeys = getSearchKeys(cards);
  return cards.filter((card, index) => terms.every((term) => searchKeys[index].includes(term)));
}
