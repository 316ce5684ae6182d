import { createSelector } from '@reduxjs/toolkit';
import { findCardIndexes, getCardsOfPages } from './cardPages';
import { calculateTotals } from './cardTotals';

const selectCardPages = (state) => state.committed.cardPages;

/** Selects every card, oldest first. */
export const selectCards = createSelector([selectCardPages], getCardsOfPages);

export const selectTotals = createSelector([selectCards], calculateTotals);

/** Selects the card with `cardId`, or null. */
export function selectCardById(state, cardId) {
  const pages = selectCardPages(state);
  const indexes = findCardIndexes(pages, cardId);
  return indexes && pages[indexes.pageIndex][indexes.cardIndex];
}
