import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { FormId } from '../cardForm/formIds';
import { addCard, deleteCard, sellCard, updateCard } from '../cards/cardsSlice';

function clearLot(batch) {
  batch.lot = null;
}

const bulkBatchSlice = createSlice({
  name: 'bulkBatch',
  // The cards added since Bulk Add was opened, oldest first, and the open Lot.
  initialState: { cardIds: [], lot: null },
  reducers: {
    setLotPrice(batch, { payload: price }) {
      batch.lot = { price, members: batch.lot?.members ?? [] };
    },
    finishLot: clearLot,
    closeBatch(batch) {
      // Mutating an empty batch changes nothing, so closing it needs no write.
      batch.cardIds.length = 0;
      clearLot(batch);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(addCard, (batch, { payload: { card, formId } }) => {
        if (formId !== FormId.Bulk) {
          return;
        }
        if (card.purchasePrice === null && batch.lot === null) {
          throw new Error(`Card ${card.id} has a null purchasePrice, which requires an open lot`);
        }
        batch.cardIds.push(card.id);
        batch.lot?.members.push({ cardId: card.id, typedPrice: card.purchasePrice });
      })
      .addCase(deleteCard, (batch, { payload: deletedId }) => {
        const { cardIds, lot } = original(batch);
        batch.cardIds = cardIds.filter((cardId) => cardId !== deletedId);
        if (lot) {
          batch.lot.members = lot.members.filter(({ cardId }) => cardId !== deletedId);
        }
      })
      // A lot stays open if closeBatch fails. Repricing must not change an edited or sold card.
      .addMatcher(isAnyOf(updateCard, sellCard), clearLot),
});

export const bulkBatchReducer = bulkBatchSlice.reducer;
export const { setLotPrice, finishLot, closeBatch } = bulkBatchSlice.actions;

export const selectBulkBatch = (state) => state.committed.bulkBatch;

export function selectIsBatchOpen(state) {
  const { cardIds, lot } = selectBulkBatch(state);
  return cardIds.length > 0 || lot !== null;
}
