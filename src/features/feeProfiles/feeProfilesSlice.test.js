import { BUILT_IN_PROFILES } from './builtInProfiles';
import {
  addFeeProfile,
  deleteFeeProfile,
  feeProfilesReducer,
  updateFeeProfile,
} from './feeProfilesSlice';

const { payload: CUSTOM_PROFILE } = addFeeProfile({
  name: 'Whatnot',
  percent: '11',
  fixed: '0.30',
});

test('throws on deleting a built-in profile', () => {
  const action = deleteFeeProfile(BUILT_IN_PROFILES[0].id);

  expect(() => feeProfilesReducer(BUILT_IN_PROFILES, action)).toThrow('is built in');
});

test.each([
  ['archiving', updateFeeProfile(CUSTOM_PROFILE.id, { archived: true })],
  ['deleting', deleteFeeProfile(CUSTOM_PROFILE.id)],
])('throws on %s the last active profile', (operation, action) => {
  expect(() => feeProfilesReducer([CUSTOM_PROFILE], action)).toThrow('archived set to false');
});
