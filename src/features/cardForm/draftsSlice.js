import { createSlice } from '@reduxjs/toolkit';
import { closeBatch } from '../bulkAdd/bulkBatchSlice';
import { addCard, deleteCard, updateCard } from '../cards/cardsSlice';
import { FormId } from './formIds';

// Unsaved form values as `{ cardId, values }`, at most one per FormId. The Add tab stays mounted
// under Edit and Bulk Add, so one shared draft would lose its text and photo.
const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    saveDraft(drafts, { payload: { formId, ...draft } }) {
      drafts[formId] = draft;
    },
    discardDraft(drafts, { payload: formId }) {
      delete drafts[formId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(addCard, (drafts, { payload: { formId } }) => {
        delete drafts[formId];
      })
      .addCase(updateCard, (drafts) => {
        delete drafts[FormId.Edit];
      })
      .addCase(deleteCard, (drafts, { payload: cardId }) => {
        if (drafts[FormId.Edit]?.cardId === cardId) {
          delete drafts[FormId.Edit];
        }
      })
      .addCase(closeBatch, (drafts) => {
        delete drafts[FormId.Bulk];
      }),
});

export const draftsReducer = draftsSlice.reducer;
export const { saveDraft, discardDraft } = draftsSlice.actions;

export const selectDraft = (state, formId) => state.committed.drafts[formId];
