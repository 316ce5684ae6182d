import { combineReducers, createAction } from '@reduxjs/toolkit';
import { bulkBatchReducer } from '../features/bulkAdd/bulkBatchSlice';
import { allocateLot } from '../features/bulkAdd/lotAllocation';
import { createCardPages } from '../features/cards/cardPages';
import { cardsReducer, setPurchasePrices } from '../features/cards/cardsSlice';
import { draftsReducer } from '../features/cardForm/draftsSlice';
import { feeProfilesReducer } from '../features/feeProfiles/feeProfilesSlice';
import { settingsReducer } from '../features/settings/settingsSlice';

const slicesReducer = combineReducers({
  cardPages: cardsReducer,
  feeProfiles: feeProfilesReducer,
  settings: settingsReducer,
  drafts: draftsReducer,
  bulkBatch: bulkBatchReducer,
});

/** Replaces all stored data with the payload, a result of createDatabase. */
export const setDatabase = createAction('database/setDatabase');

/**
 * Reduces all stored data. An action that changes the open lot also reprices the lot's cards, so
 * every commit stores purchase prices that add up to the lot price.
 */
export function databaseReducer(state, action) {
  if (setDatabase.match(action)) {
    return action.payload;
  }
  const nextState = slicesReducer(state, action);
  const { lot } = nextState.bulkBatch;
  if (lot === null || lot === state.bulkBatch.lot) {
    return nextState;
  }
  const cardPages = cardsReducer(nextState.cardPages, setPurchasePrices(allocateLot(lot)));
  return { ...nextState, cardPages };
}

/** Returns the initial database, with `cards` and any other `slices` overriding the defaults. */
export function createDatabase({ cards = [], ...slices } = {}) {
  return {
    ...slicesReducer(undefined, { type: 'database/initialize' }),
    ...slices,
    // Immer skips frozen values; otherwise the next action deep-freezes every card.
    cardPages: createCardPages(cards).map(Object.freeze),
  };
}
