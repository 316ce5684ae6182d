import { createSlice } from '@reduxjs/toolkit';
import { FormId } from '../cardForm/formIds';
import { addCard, sellCard } from '../cards/cardsSlice';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    currencySymbol: '$',
    analyticsEnabled: false,
    lastBulkSport: null,
    lastBulkCondition: null,
    lastPlatformId: null,
    lastBackupAt: null,
  },
  reducers: {
    updateSettings(settings, { payload: changes }) {
      Object.assign(settings, changes);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(addCard, (settings, { payload: { card, formId } }) => {
        if (formId === FormId.Bulk) {
          settings.lastBulkSport = card.sport;
          settings.lastBulkCondition = card.condition;
        }
      })
      .addCase(sellCard, (settings, { payload: { terms } }) => {
        settings.lastPlatformId = terms.platformId;
      }),
});

export const settingsReducer = settingsSlice.reducer;
export const { updateSettings } = settingsSlice.actions;

export const selectSettings = (state) => state.committed.settings;
export const selectCurrencySymbol = (state) => selectSettings(state).currencySymbol;
