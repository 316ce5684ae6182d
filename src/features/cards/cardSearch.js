import sortBy from 'lodash/sortBy';
import { normalizeText, splitQuery } from '../../utils/text';

// Names repeat across cards and across keystrokes, and normalizing costs far more than a lookup.
const searchKeysByText = new Map();

export function getSearchKey(text) {
  let searchKey = searchKeysByText.get(text);
  if (searchKey === undefined) {
    searchKey = normalizeText(text);
    searchKeysByText.set(text, searchKey);
  }
  return searchKey;
}

/** Returns the cards whose player or brand contains every term of `query`. */
export function searchCards(cards, query) {
  return splitQuery(query).reduce(
    (matches, term) =>
      matches.filter(
        (card) =>
          getSearchKey(card.playerName).includes(term) || getSearchKey(card.brand).includes(term),
      ),
    cards,
  );
}

const SORT_FUNCTIONS = {
  newest: (cards) => [...cards].reverse(),
  oldest: (cards) => cards,
  player: (cards) => sortBy(cards, (card) => getSearchKey(card.playerName)),
  price: (cards) => sortBy(cards, (card) => -Number(card.purchasePrice)),
};

/** Sorts `cards`, which are in insertion order, by 'newest', 'oldest', 'player' or 'price'. */
export function sortCards(cards, sortOrder) {
  return SORT_FUNCTIONS[sortOrder](cards);
}
