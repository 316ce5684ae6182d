import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import TextField from '../../../components/fields/TextField';
import TaskProgress from '../../../components/TaskProgress';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { spacing } from '../../../theme/theme';
import { cleanText } from '../../../utils/text';

const CONFIRMATION_WORD = 'DELETE';

/** The button, typed confirmation and progress of `deletion`, the result of useDeleteAllData. */
const DeleteAllDataButton = ({ deletion: { progress, isDeleting, startDeletion }, isDisabled }) => {
  const dialog = useDisclosure();
  const [typedText, setTypedText] = useState('');

  function openDialog() {
    setTypedText('');
    dialog.open();
  }

  return (
    <>
      {isDeleting && <TaskProgress progress={progress} />}
      <Button
        label="Delete All Data"
        variant="destructive"
        icon="trash-can-outline"
        isDisabled={isDisabled || isDeleting}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={dialog.isVisible}
        icon="trash-can-outline"
        title="Delete all data?"
        message="This removes every card, sale, photo and setting in FlipSleeve. It can't be undone."
        confirmLabel="Delete"
        isConfirmDisabled={cleanText(typedText).toUpperCase() !== CONFIRMATION_WORD}
        onConfirm={startDeletion}
        onClose={dialog.close}
      >
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={typedText}
          onChange={setTypedText}
          autoCapitalize="characters"
          returnKeyType="done"
          style={styles.field}
        />
      </ConfirmDialog>
    </>
  );
};

const styles = StyleSheet.create({
  field: { marginTop: spacing.sm },
});

export default DeleteAllDataButton;
