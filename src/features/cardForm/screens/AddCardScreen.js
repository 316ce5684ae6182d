import { Keyboard } from 'react-native';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import ScreenHeader from '../../../components/ScreenHeader';
import TextButton from '../../../components/TextButton';
import { useToast } from '../../../components/ToastContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { colors } from '../../../theme/theme';
import { createCardSchema } from '../../cards/cardSchema';
import { addCard } from '../../cards/cardsSlice';
import { BLANK_VALUES } from '../cardFormValues';
import CardFormLayout, { FIELD_ORDER } from '../components/CardFormLayout';
import { FormId } from '../formIds';
import { useCardForm } from '../useCardForm';

const schema = createCardSchema();

const AddCardScreen = ({ navigation }) => {
  const { showSuccess } = useToast();
  const clearDialog = useDisclosure();
  const cardForm = useCardForm({
    formId: FormId.Add,
    initialValues: BLANK_VALUES,
    schema,
    fieldOrder: FIELD_ORDER,
    createAction: (fields) => addCard(fields, FormId.Add),
    onSaved: openSavedCard,
  });

  function openSavedCard({ payload: { card } }) {
    Keyboard.dismiss();
    cardForm.resetForm();
    navigation.navigate('CardDetail', { cardId: card.id });
    showSuccess('Card added');
  }

  return (
    <>
      <CardFormLayout
        cardForm={cardForm}
        header={
          <ScreenHeader title="Add Card">
            <Button
              label="Bulk Add"
              icon="card-multiple-outline"
              iconColor={colors.accent}
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate('BulkAdd')}
            />
          </ScreenHeader>
        }
      >
        {cardForm.hasChanges && (
          <TextButton label="Clear form" isDisabled={cardForm.isBusy} onPress={clearDialog.open} />
        )}
      </CardFormLayout>
      <ConfirmDialog
        isVisible={clearDialog.isVisible}
        icon="eraser"
        title="Clear this card?"
        message="It hasn't been saved. What you typed and its photo will be discarded."
        cancelLabel="Keep Editing"
        confirmLabel="Clear"
        onConfirm={cardForm.resetForm}
        onClose={clearDialog.close}
      />
    </>
  );
};

export default AddCardScreen;
