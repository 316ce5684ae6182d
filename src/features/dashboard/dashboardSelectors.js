import { createSelector } from '@reduxjs/toolkit';
import { findRecentActivity } from '../activity/recentActivity';
import { createPageSelector, selectCards, selectTotals } from '../cards/cardSelectors';
import { calculateMonthlyProfits, sumSalesByMonth } from './monthlyProfits';

const THUMBNAIL_COUNT = 4;
const LATEST_ENTRY_COUNT = 3;

function findNewestUnsoldCards(cards) {
  const unsoldCards = cards.filter((card) => card.sale === null);
  return unsoldCards.slice(-THUMBNAIL_COUNT).reverse();
}

/** Selects everything that the Dashboard shows on the date `today`. */
export const selectDashboard = createSelector(
  [selectCards, selectTotals, createPageSelector(sumSalesByMonth), (state, today) => today],
  (cards, totals, sumsByMonthList, today) => ({
    totals,
    monthlyProfits: calculateMonthlyProfits(sumsByMonthList, today),
    newestUnsoldCards: findNewestUnsoldCards(cards),
    latestEntries: findRecentActivity(cards, LATEST_ENTRY_COUNT),
  }),
);
