import { getSearchKey } from './cardSearch';

/**
 * Sorts `cards` stably by sorting their distinct keys with `sortKeys`. A sort without a comparator
 * runs in native code, which is about ten times faster where there is no JIT.
 */
function sortByKey(cards, getKey, sortKeys) {
  const cardsByKey = new Map();
  for (const card of cards) {
    const key = getKey(card);
    if (!cardsByKey.has(key)) {
      cardsByKey.set(key, []);
    }
    cardsByKey.get(key).push(card);
  }
  return sortKeys([...cardsByKey.keys()]).flatMap((key) => cardsByKey.get(key));
}

const sortTexts = (texts) => texts.sort();
const sortNumbersDescending = (numbers) => [...new Float64Array(numbers).sort().reverse()];

const SORT_FUNCTIONS = {
  newest: (cards) => [...cards].reverse(),
  oldest: (cards) => cards,
  player: (cards) => sortByKey(cards, getSearchKey, sortTexts),
  price: (cards) => sortByKey(cards, (card) => Number(card.purchasePrice), sortNumbersDescending),
};

/** Sorts `cards`, which are in insertion order, by 'newest', 'oldest', 'player' or 'price'. */
export function sortCards(cards, sortOrder) {
  return SORT_FUNCTIONS[sortOrder](cards);
}
