import noop from 'lodash/noop';
import { useMemo } from 'react';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { DISCARD_PROMPT } from '../../../components/discardPrompt';
import ScreenHeader from '../../../components/ScreenHeader';
import { useToast } from '../../../components/ToastContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { createCardSchema } from '../../cards/cardSchema';
import { updateCard } from '../../cards/cardsSlice';
import { useCard } from '../../cards/useCard';
import { getFormValues } from '../cardFormValues';
import CardFormLayout, { FIELD_ORDER } from '../components/CardFormLayout';
import { FormId } from '../formIds';
import { useCardForm } from '../useCardForm';

const EditCardScreen = ({ navigation, route }) => {
  const card = useCard(route.params.cardId);
  const { showSuccess } = useToast();
  const discardDialog = useDisclosure();
  const schema = useMemo(() => createCardSchema({ storedCard: card }), [card]);
  const cardForm = useCardForm({
    formId: FormId.Edit,
    cardId: card.id,
    initialValues: getFormValues(card),
    schema,
    fieldOrder: FIELD_ORDER,
    createAction: (fields) => updateCard(card.id, fields),
    onSaved: closeAfterSave,
  });
  const allowLeaving = useLeaveGuard(
    cardForm.hasChanges || cardForm.isBusy,
    cardForm.isSaving ? noop : discardDialog.open,
  );

  function closeScreen() {
    allowLeaving();
    navigation.goBack();
  }

  function closeAfterSave() {
    closeScreen();
    showSuccess('Changes saved');
  }

  function discardChanges() {
    cardForm.deleteDraft();
    closeScreen();
  }

  return (
    <>
      <CardFormLayout
        cardForm={cardForm}
        header={<ScreenHeader title="Edit Card" onBack={navigation.goBack} />}
      />
      <ConfirmDialog
        {...DISCARD_PROMPT}
        isVisible={discardDialog.isVisible}
        title="Discard your changes?"
        message="The card will stay as it was."
        onConfirm={discardChanges}
        onClose={discardDialog.close}
      />
    </>
  );
};

export default EditCardScreen;
