import { useState } from 'react';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import TextField from '../../../components/fields/TextField';
import ProgressBar from '../../../components/ProgressBar';
import { useDisclosure } from '../../../hooks/useDisclosure';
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
      {isDeleting && <ProgressBar label={progress.label} fraction={progress.fraction} />}
      <Button
        label="Delete All Data"
        variant="destructive"
        icon="trash-can-outline"
        isBusy={isDeleting}
        isDisabled={isDisabled}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={dialog.isVisible}
        icon="trash-can-outline"
        title="Delete all data?"
        message="Every card, sale, photo and setting on this phone goes for good."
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
          autoCorrect={false}
          returnKeyType="done"
        />
      </ConfirmDialog>
    </>
  );
};

export default DeleteAllDataButton;
