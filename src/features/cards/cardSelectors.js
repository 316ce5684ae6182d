import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { findCardIndexes, getCardsOfPages } from './cardPages';
import { calculateSubtotals, combineSubtotals } from './cardTotals';

const selectCardPages = (state) => state.committed.cardPages;

/** Selects every card, oldest first. */
export const selectCards = createSelector([selectCardPages], getCardsOfPages);

// A commit recomputes only its changed pages.
const getPageSubtotals = weakMapMemoize(calculateSubtotals);

export const selectPageSubtotals = createSelector([selectCardPages], (pages) =>
  pages.map((page) => getPageSubtotals(page)),
);

export const selectTotals = createSelector([selectPageSubtotals], combineSubtotals);

/** Selects the card with `cardId`, or null. */
export function selectCardById(state, cardId) {
  const pages = selectCardPages(state);
  const indexes = findCardIndexes(pages, cardId);
  return indexes && pages[indexes.pageIndex][indexes.cardIndex];
}
