import { createSelector } from '@reduxjs/toolkit';
import { selectCards } from '../cards/cardSelectors';

export function countContents(cards) {
  return {
    cardCount: cards.length,
    saleCount: cards.filter((card) => card.sale !== null).length,
    photoCount: cards.filter((card) => card.photoPath !== null).length,
  };
}

export const selectContentCounts = createSelector([selectCards], countContents);
