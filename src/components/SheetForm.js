import { Keyboard } from 'react-native';
import { useDisclosure } from '../hooks/useDisclosure';
import Button from './Button';
import ButtonRow from './ButtonRow';
import ConfirmDialog from './ConfirmDialog';
import { DISCARD_PROMPT } from './discardPrompt';
import { useSheetDismissHandler } from './Sheet';
import SheetLayout from './SheetLayout';

/**
 * A SheetLayout that pins `summary`, Cancel and a submit button. A backdrop tap or the system's
 * back asks first if `hasChanges`, and nothing closes the sheet while `isPending`.
 * `secondaryButtonProps` turn Cancel into another action. Other props go to SheetLayout.
 */
const SheetForm = ({
  summary,
  submitLabel,
  secondaryButtonProps,
  hasChanges,
  isPending,
  onSubmit,
  onClose,
  ...layoutProps
}) => {
  const discardDialog = useDisclosure();

  useSheetDismissHandler(() => {
    if (isPending) {
      return;
    }
    if (hasChanges) {
      Keyboard.dismiss();
      discardDialog.open();
    } else {
      onClose();
    }
  });

  return (
    <>
      <SheetLayout
        {...layoutProps}
        footer={
          <>
            {summary}
            <ButtonRow>
              <Button
                label="Cancel"
                variant="secondary"
                isDisabled={isPending}
                onPress={onClose}
                {...secondaryButtonProps}
              />
              <Button label={submitLabel} isBusy={isPending} onPress={onSubmit} />
            </ButtonRow>
          </>
        }
      />
      {/* iOS presents a modal above an open one only if it is a descendant of that modal. */}
      <ConfirmDialog
        {...DISCARD_PROMPT}
        isVisible={discardDialog.isVisible}
        title="Discard what you entered?"
        message="It hasn't been saved."
        onConfirm={onClose}
        onClose={discardDialog.close}
      />
    </>
  );
};

export default SheetForm;
