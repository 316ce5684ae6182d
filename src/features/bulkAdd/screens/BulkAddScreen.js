import { useEffect, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { FormId } from '../../cardForm/formIds';
import { useCardForm } from '../../cardForm/useCardForm';
import { addCard } from '../../cards/cardsSlice';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import { CARRIED_FIELDS, selectInitialBulkValues } from '../bulkAddSelectors';
import { selectBulkBatch } from '../bulkBatchSlice';
import BatchEntries from '../components/BatchEntries';
import BulkFields, { FIELD_ORDER } from '../components/BulkFields';
import BulkFooter from '../components/BulkFooter';
import LotButton from '../components/LotButton';
import { createBulkCardSchema } from '../lotSchemas';
import { useBulkAddExit } from '../useBulkAddExit';

const BulkAddScreen = () => {
  const { cardIds, lot } = useSelector(selectBulkBatch);
  const currencySymbol = useSelector(selectCurrencySymbol);
  const initialValues = useSelector(selectInitialBulkValues, shallowEqual);
  const schema = useMemo(() => createBulkCardSchema(lot, currencySymbol), [lot, currencySymbol]);

  const cardForm = useCardForm({
    formId: FormId.Bulk,
    initialValues,
    schema,
    fieldOrder: FIELD_ORDER,
    carriedFields: CARRIED_FIELDS,
    createAction: (fields) => addCard(fields, FormId.Bulk),
    onSaved: startNextCard,
  });
  const { requestDone, dialogProps } = useBulkAddExit({ cardForm, lot, currencySymbol });

  // A price error may not apply to the changed lot; Save & Next validates again.
  const { clearErrors } = cardForm.form;
  useEffect(() => clearErrors('purchasePrice'), [lot, clearErrors]);

  function startNextCard({ payload: { card } }) {
    cardForm.resetForm();
    cardForm.form.setFocus('playerName');
    AccessibilityInfo.announceForAccessibility(
      `${card.playerName} saved. ${cardIds.length + 1} added.`,
    );
  }

  return (
    <Screen
      isLocked={cardForm.isSaving}
      header={
        <ScreenHeader title="Bulk Add" isCompact>
          <LotButton lot={lot} currencySymbol={currencySymbol} />
          <Button
            label="Done"
            variant="secondary"
            isCompact
            isDisabled={cardForm.isBusy}
            onPress={requestDone}
          />
        </ScreenHeader>
      }
      footer={
        <BulkFooter
          addedCount={cardIds.length}
          isBusy={cardForm.isBusy}
          onSave={cardForm.saveCard}
        />
      }
    >
      <BulkFields cardForm={cardForm} hasLot={lot !== null} currencySymbol={currencySymbol} />
      <BatchEntries />
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
};

export default BulkAddScreen;
