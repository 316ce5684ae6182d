import { createSelector } from '@reduxjs/toolkit';
import { findRecentActivity } from '../activity/recentActivity';
import { selectCards, selectTotals } from '../cards/cardSelectors';
import { calculateMonthlyProfits } from './monthlyProfits';

const THUMBNAIL_COUNT = 4;
const LATEST_ENTRY_COUNT = 3;

function findNewestUnsoldCards(cards) {
  const unsoldCards = cards.filter((card) => card.sale === null);
  return unsoldCards.slice(-THUMBNAIL_COUNT).reverse();
}

/** Selects everything that the Dashboard shows on the date `today`. */
export const selectDashboard = createSelector(
  [selectCards, selectTotals, (state, today) => today],
  (cards, totals, today) => ({
    totals,
    monthlyProfits: calculateMonthlyProfits(cards, today),
    newestUnsoldCards: findNewestUnsoldCards(cards),
    latestEntries: findRecentActivity(cards, LATEST_ENTRY_COUNT),
  }),
);
