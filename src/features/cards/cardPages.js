import chunk from 'lodash/chunk';

/** Cards are stored in pages, in insertion order, so a commit rewrites only the changed page. */
const PAGE_SIZE = 100;

export function createCardPages(cards) {
  return chunk(cards, PAGE_SIZE);
}

/** Returns `pages` followed by `cards`. Every page that gains no card stays the same array. */
export function appendCards(pages, cards) {
  const hasOpenPage = pages.length > 0 && pages.at(-1).length < PAGE_SIZE;
  const keptPages = hasOpenPage ? pages.slice(0, -1) : pages;
  const newPages = createCardPages(hasOpenPage ? pages.at(-1).concat(cards) : cards);
  // Immer skips frozen values; otherwise it deep-freezes every new card.
  return Object.freeze(keptPages.concat(newPages.map(Object.freeze)));
}

/**
 * Returns `pages` with the purchase prices in the Map `pricesById`. It reads only as many of the
 * newest pages as hold those cards, and a page with no changed price stays the same array.
 */
export function replacePurchasePrices(pages, pricesById) {
  const hasNewPrice = ({ id, purchasePrice }) =>
    pricesById.has(id) && pricesById.get(id) !== purchasePrice;
  const repriceCard = (card) =>
    hasNewPrice(card) ? { ...card, purchasePrice: pricesById.get(card.id) } : card;

  const newPages = [...pages];
  let remainingCount = pricesById.size;
  for (let pageIndex = pages.length - 1; remainingCount > 0; pageIndex--) {
    if (pageIndex < 0) {
      throw new Error(`${remainingCount} of the ids in pricesById belong to no card`);
    }
    const page = pages[pageIndex];
    remainingCount -= page.filter((card) => pricesById.has(card.id)).length;
    if (page.some(hasNewPrice)) {
      newPages[pageIndex] = Object.freeze(page.map(repriceCard));
    }
  }
  return Object.freeze(newPages);
}

export function getCardsOfPages(pages) {
  return [].concat(...pages);
}

/** Returns the cards of each page that is not the same array in `otherPages`. */
export function getCardsOfChangedPages(pages, otherPages) {
  return getCardsOfPages(pages.filter((page, index) => page !== otherPages[index]));
}

/** Returns the indexes of `cardId` in `pages`, or null. Searches the newest page first. */
export function findCardIndexes(pages, cardId) {
  for (let pageIndex = pages.length - 1; pageIndex >= 0; pageIndex--) {
    const cardIndex = pages[pageIndex].findIndex((card) => card.id === cardId);
    if (cardIndex !== -1) {
      return { pageIndex, cardIndex };
    }
  }
  return null;
}
