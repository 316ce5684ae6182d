import { weakMapMemoize } from '@reduxjs/toolkit';
import { normalizeSearchTexts, splitQuery } from '../../utils/text';

/** Returns the distinct players and brands of `cards` as `texts`, and their normalized `keys`. */
export const getSearchKeys = weakMapMemoize((cards) => {
  const playerNames = cards.map((card) => card.playerName);
  const texts = [...new Set(playerNames.concat(cards.map((card) => card.brand)))];
  return { texts, keys: normalizeSearchTexts(texts) };
});

function findMatchingTexts(cards, term) {
  const { texts, keys } = getSearchKeys(cards);
  return new Set(texts.filter((text, index) => keys[index].includes(term)));
}

/** Returns the cards whose player or brand contains every term of `query`. */
export function searchCards(cards, query) {
  return splitQuery(query).reduce((matches, term) => {
    const matchingTexts = findMatchingTexts(cards, term);
    return matches.filter(
      (card) => matchingTexts.has(card.playerName) || matchingTexts.has(card.brand),
    );
  }, cards);
}
