import { createSelector, createSlice } from '@reduxjs/toolkit';
import { BUILT_IN_PROFILES } from './builtInProfiles';

const feeProfilesSlice = createSlice({
  name: 'feeProfiles',
  initialState: BUILT_IN_PROFILES,
  reducers: {},
});

export const feeProfilesReducer = feeProfilesSlice.reducer;

export const selectFeeProfiles = (state) => state.committed.feeProfiles;

export const selectActiveFeeProfiles = createSelector([selectFeeProfiles], (profiles) =>
  profiles.filter((profile) => !profile.archived),
);
