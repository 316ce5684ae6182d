import { useState } from 'react';
import SheetForm from '../../../components/SheetForm';
import { useSchemaForm } from '../../../components/fields/useSchemaForm';
import { useToast } from '../../../components/ToastContext';
import { useCommit } from '../../../store/useCommit';
import { findProfileDefaults } from '../builtInProfiles';
import { createFeeProfileSchema } from '../feeProfileSchema';
import { addFeeProfile, deleteFeeProfile, updateFeeProfile } from '../feeProfilesSlice';
import { formatFeeRate } from '../feeText';
import FeeProfileActions from './FeeProfileActions';
import FeeProfileFields from './FeeProfileFields';

const BLANK_PROFILE = { name: '', percent: '', fixed: '' };

/** The content of the profile sheet: edits `profile`, or adds to `profiles` if it is null. */
const FeeProfileForm = ({ profile, profiles, currencySymbol, onClose }) => {
  // Read once, or a new profile would be its own duplicate during the exit animation.
  const [otherProfiles] = useState(() => profiles.filter(({ id }) => id !== profile?.id));
  const { commitAction, isPending } = useCommit();
  const { showSuccess } = useToast();
  const { name, percent, fixed } = profile ?? BLANK_PROFILE;
  const form = useSchemaForm(createFeeProfileSchema(otherProfiles), {
    defaultValues: { name, percent, fixed },
  });
  const defaults = findProfileDefaults(profile?.id);

  async function commitAndClose(action, successTitle) {
    if (await commitAction(action)) {
      onClose();
      showSuccess(successTitle);
    }
  }

  const saveProfile = form.handleSubmit((fields) =>
    profile
      ? commitAndClose(updateFeeProfile(profile.id, fields), 'Changes saved')
      : commitAndClose(addFeeProfile(fields), 'Platform added'),
  );

  // Archiving and restoring close the sheet, so they also save the edited fields.
  const toggleArchived = form.handleSubmit((fields) =>
    commitAndClose(
      updateFeeProfile(profile.id, { ...fields, archived: !profile.archived }),
      profile.archived ? 'Platform restored' : 'Platform archived',
    ),
  );

  return (
    <SheetForm
      title={profile ? `Edit ${profile.name}` : 'New platform'}
      subtitle={defaults && `Default rate: ${formatFeeRate(defaults, currencySymbol)}`}
      submitLabel="Save"
      hasChanges={form.formState.isDirty}
      isPending={isPending}
      onSubmit={saveProfile}
      onClose={onClose}
    >
      <FeeProfileFields form={form} currencySymbol={currencySymbol} shouldFocusName={!profile} />
      {profile && (
        <FeeProfileActions
          profile={profile}
          isLastActive={otherProfiles.every(({ archived }) => archived)}
          isPending={isPending}
          onToggleArchived={toggleArchived}
          onDelete={() => commitAndClose(deleteFeeProfile(profile.id), 'Platform deleted')}
        />
      )}
    </SheetForm>
  );
};

export default FeeProfileForm;
