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
