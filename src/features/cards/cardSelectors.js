import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { findCardIndexes, getCardsOfPages } from './cardPages';
import { calculateSubtotals, combineSubtotals } from './cardTotals';

const selectCardPages = (state) => state.committed.cardPages;

/** Selects every card, oldest first. */
export const selectCards = createSelector([selectCardPages], getCardsOfPages);

/** Creates a selector of `mapCards(page)` for every page. A commit recomputes only changed pages. */
export function createPageSelector(mapCards) {
  const mapPage = weakMapMemoize(mapCards);
  return createSelector([selectCardPages], (pages) => pages.map((page) => mapPage(page)));
}

export const selectTotals = createSelector(
  [createPageSelector(calculateSubtotals)],
  combineSubtotals,
);

/** Selects the card with `cardId`, or null. */
export function selectCardById(state, cardId) {
  const pages = selectCardPages(state);
  const indexes = findCardIndexes(pages, cardId);
  return indexes && pages[indexes.pageIndex][indexes.cardIndex];
}
