import { createSlice, original } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import { getTimestamp } from '../../utils/dates';
import {
  applyFields,
  applyListing,
  applySale,
  applySaleReversal,
  applySaleTerms,
  applyUnlisting,
  createCard,
  createEventMetadata,
} from './cardOperations';
import { appendCards, findCardIndexes, replacePurchasePrices } from './cardPages';

function getCardIndexes(pages, cardId) {
  // Searching the Immer draft would create a proxy for every card.
  const indexes = findCardIndexes(original(pages), cardId);
  if (indexes === null) {
    throw new Error(`No card has id ${cardId}`);
  }
  return indexes;
}

function getCardDraft(pages, cardId) {
  const { pageIndex, cardIndex } = getCardIndexes(pages, cardId);
  return pages[pageIndex][cardIndex];
}

/** Defines the action `(cardId, input)`, which calls `applyChange(card, createPayload(input))`. */
function defineCardAction(applyChange, createPayload) {
  return {
    prepare: (cardId, input) => ({ payload: { cardId, ...createPayload(input) } }),
    reducer: (pages, { payload }) => applyChange(getCardDraft(pages, payload.cardId), payload),
  };
}

const createEventPayload = () => ({ eventMetadata: createEventMetadata() });

const cardsSlice = createSlice({
  name: 'cards',
  initialState: [],
  reducers: {
    addCard: {
      // Other slices read `formId` to clear that form's draft and to extend the Bulk Add batch.
      prepare: (fields, formId) => ({ payload: { card: createCard(fields), formId } }),
      reducer: (pages, { payload: { card } }) => appendCards(original(pages), [card]),
    },
    importCards: (pages, { payload: cards }) => appendCards(original(pages), cards),
    updateCard: defineCardAction(applyFields, (fields) => ({ fields, updatedAt: getTimestamp() })),
    listCard: defineCardAction(applyListing, createEventPayload),
    unlistCard: defineCardAction(applyUnlisting, createEventPayload),
    sellCard: defineCardAction(applySale, (terms) => ({
      terms,
      saleId: createUuid(),
      ...createEventPayload(),
    })),
    updateSale: defineCardAction(applySaleTerms, (terms) => ({ terms, updatedAt: getTimestamp() })),
    revertSale: defineCardAction(applySaleReversal, createEventPayload),
    deleteCard(pages, { payload: cardId }) {
      const { pageIndex, cardIndex } = getCardIndexes(pages, cardId);
      // An emptied page stays, because removing it would change the key of every later page.
      pages[pageIndex] = original(pages)[pageIndex].filter((card, index) => index !== cardIndex);
    },
    setPurchasePrices(pages, { payload: allocations }) {
      const pricesById = new Map(
        allocations.map(({ cardId, purchasePrice }) => [cardId, purchasePrice]),
      );
      return replacePurchasePrices(original(pages), pricesById);
    },
  },
});

export const cardsReducer = cardsSlice.reducer;
export const {
  addCard,
  importCards,
  updateCard,
  listCard,
  unlistCard,
  sellCard,
  updateSale,
  revertSale,
  deleteCard,
  setPurchasePrices,
} = cardsSlice.actions;
