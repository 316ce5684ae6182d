import { createSelector, createSlice } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import { selectSettings } from '../settings/settingsSlice';
import { BUILT_IN_PROFILES } from './builtInProfiles';

function getProfileIndex(profiles, profileId) {
  const index = profiles.findIndex(({ id }) => id === profileId);
  if (index === -1) {
    throw new Error(`No fee profile has id ${profileId}`);
  }
  return index;
}

function assertActiveProfileExists(profiles) {
  if (profiles.every((profile) => profile.archived)) {
    throw new Error('feeProfiles must contain a profile with archived set to false');
  }
}

const feeProfilesSlice = createSlice({
  name: 'feeProfiles',
  initialState: BUILT_IN_PROFILES,
  reducers: {
    addFeeProfile: {
      prepare: (fields) => ({
        payload: { id: createUuid(), ...fields, builtIn: false, archived: false },
      }),
      reducer(profiles, { payload: profile }) {
        profiles.push(profile);
      },
    },
    updateFeeProfile: {
      prepare: (profileId, changes) => ({ payload: { profileId, changes } }),
      reducer(profiles, { payload: { profileId, changes } }) {
        Object.assign(profiles[getProfileIndex(profiles, profileId)], changes);
        assertActiveProfileExists(profiles);
      },
    },
    deleteFeeProfile(profiles, { payload: profileId }) {
      const index = getProfileIndex(profiles, profileId);
      if (profiles[index].builtIn) {
        throw new Error(`Fee profile ${profileId} is built in and cannot be deleted`);
      }
      profiles.splice(index, 1);
      assertActiveProfileExists(profiles);
    },
  },
});

export const feeProfilesReducer = feeProfilesSlice.reducer;
export const { addFeeProfile, updateFeeProfile, deleteFeeProfile } = feeProfilesSlice.actions;

export const selectFeeProfiles = (state) => state.committed.feeProfiles;

export const selectActiveFeeProfiles = createSelector([selectFeeProfiles], (profiles) =>
  profiles.filter((profile) => !profile.archived),
);

/** Selects the profile of the last sale if it is active, and otherwise the first active one. */
export function selectDefaultFeeProfile(state) {
  const profiles = selectActiveFeeProfiles(state);
  const { lastPlatformId } = selectSettings(state);
  return profiles.find(({ id }) => id === lastPlatformId) ?? profiles[0];
}
