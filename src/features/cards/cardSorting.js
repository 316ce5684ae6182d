import { normalizeSearchTexts } from '../../utils/text';

/**
 * Sorts `cards` stably by the corresponding `keys`, whose distinct values `sortKeys` orders. A sort
 * without a comparator runs in native code, which is many times faster where there is no JIT.
 */
function sortByKeys(cards, keys, sortKeys) {
  const cardsByKey = new Map();
  cards.forEach((card, index) => {
    const key = keys[index];
    if (!cardsByKey.has(key)) {
      cardsByKey.set(key, []);
    }
    cardsByKey.get(key).push(card);
  });
  return sortKeys([...cardsByKey.keys()]).flatMap((key) => cardsByKey.get(key));
}

const getNameKeys = (cards) => normalizeSearchTexts(cards.map((card) => card.playerName));
const getPrices = (cards) => cards.map((card) => Number(card.purchasePrice));
const sortTexts = (texts) => texts.sort();
const sortNumbersDescending = (numbers) => [...new Float64Array(numbers).sort().reverse()];

const SORT_FUNCTIONS = {
  newest: (cards) => [...cards].reverse(),
  oldest: (cards) => cards,
  player: (cards) => sortByKeys(cards, getNameKeys(cards), sortTexts),
  price: (cards) => sortByKeys(cards, getPrices(cards), sortNumbersDescending),
};

/** Sorts `cards`, which are in insertion order, by 'newest', 'oldest', 'player' or 'price'. */
export function sortCards(cards, sortOrder) {
  return SORT_FUNCTIONS[sortOrder](cards);
}
