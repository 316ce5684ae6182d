import { normalizeSearchText, splitQuery } from '../../utils/text';

// Cards are immutable, so a key stays valid, and it is collected with its card.
const searchKeysByCard = new WeakMap();

/** Returns the normalized player and brand. No term contains the line break between them. */
export function getSearchKey(card) {
  let searchKey = searchKeysByCard.get(card);
  if (searchKey === undefined) {
    searchKey = normalizeSearchText(`${card.playerName}\n${card.brand}`);
    searchKeysByCard.set(card, searchKey);
  }
  return searchKey;
}

/** Returns the cards whose player or brand contains every term of `query`. */
export function searchCards(cards, query) {
  return splitQuery(query).reduce(
    (matches, term) => matches.filter((card) => getSearchKey(card).includes(term)),
    cards,
  );
}
