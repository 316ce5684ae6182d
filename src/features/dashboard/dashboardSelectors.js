import { createSelector } from '@reduxjs/toolkit';
import { findRecentActivity } from '../activity/recentActivity';
import { selectCards, selectPageSubtotals, selectTotals } from '../cards/cardSelectors';
import { calculateMonthlyProfits } from './monthlyProfits';

const THUMBNAIL_COUNT = 4;
const LATEST_ENTRY_COUNT = 3;

function findNewestUnsoldCards(cards) {
  const unsoldCards = [];
  for (let index = cards.length - 1; index >= 0 && unsoldCards.length < THUMBNAIL_COUNT; index--) {
    if (cards[index].sale === null) {
      unsoldCards.push(cards[index]);
    }
  }
  return unsoldCards;
}

/** Selects everything that the Dashboard shows on the date `today`. */
export const selectDashboard = createSelector(
  [selectCards, selectTotals, selectPageSubtotals, (state, today) => today],
  (cards, totals, subtotalsList, today) => ({
    totals,
    monthlyProfits: calculateMonthlyProfits(subtotalsList, today),
    newestUnsoldCards: findNewestUnsoldCards(cards),
    latestEntries: findRecentActivity(cards, LATEST_ENTRY_COUNT),
  }),
);
