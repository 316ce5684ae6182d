import { CUSTOM_PROFILE } from '../../../test/builders';
import { BUILT_IN_PROFILES } from './builtInProfiles';
import { deleteFeeProfile, feeProfilesReducer, updateFeeProfile } from './feeProfilesSlice';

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
