import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { colors } from '../../../theme/theme';

/** Archives or restores `profile`, and deletes a custom one. */
const FeeProfileActions = ({ profile, isLastActive, isPending, onToggleArchived, onDelete }) => {
  const deleteDialog = useDisclosure();
  const isDisabled = isLastActive || isPending;

  return (
    <>
      <ButtonRow>
        <Button
          label={profile.archived ? 'Restore' : 'Archive'}
          icon={profile.archived ? 'archive-arrow-up-outline' : 'archive-arrow-down-outline'}
          variant="secondary"
          isCompact
          isDisabled={isDisabled}
          onPress={onToggleArchived}
        />
        {!profile.builtIn && (
          <Button
            label="Delete"
            icon="trash-can-outline"
            variant="destructive"
            isCompact
            isDisabled={isDisabled}
            onPress={deleteDialog.open}
          />
        )}
      </ButtonRow>
      <AppText variant="caption" color={colors.textSecondary}>
        {isLastActive
          ? 'This is your only active platform. Add or restore another one first.'
          : 'Archived platforms are hidden when you sell. Past sales keep their name and fees.'}
      </AppText>
      <ConfirmDialog
        isVisible={deleteDialog.isVisible}
        icon="trash-can-outline"
        title={`Delete ${profile.name}?`}
        message="Past sales keep its name and fees. It can't be undone."
        confirmLabel="Delete Platform"
        onConfirm={onDelete}
        onClose={deleteDialog.close}
      />
    </>
  );
};

export default FeeProfileActions;
