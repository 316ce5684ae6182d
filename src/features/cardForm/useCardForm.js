import pick from 'lodash/pick';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import { useSchemaForm } from '../../components/fields/useSchemaForm';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useCommit } from '../../store/useCommit';
import { usePhotoCapture } from '../photos/usePhotoCapture';
import { selectDraft } from './draftsSlice';
import { useFieldFocus } from './useFieldFocus';
import { useFormDraft } from './useFormDraft';

/**
 * The logic of the card form, shared by Add Card, Edit Card and Bulk Add.
 *
 * @param {string} options.formId
 * @param {string} [options.cardId] The card being edited.
 * @param {object} options.initialValues A stored draft of this form takes precedence.
 * @param {object} options.schema From createCardSchema.
 * @param {string[]} options.fieldOrder Field names in their order on screen.
 * @param {string[]} [options.carriedFields] Kept by `resetForm`, and not counted as changes.
 * @param {(fields: object) => object} options.createAction Returns the action that saves the card.
 * @param {(action: object) => void} options.onSaved Called once that action is stored.
 */
export function useCardForm({
  formId,
  cardId = null,
  initialValues,
  schema,
  fieldOrder,
  carriedFields = [],
  createAction,
  onSaved,
}) {
  const store = useStore();
  const { commitAction, isPending: isSaving } = useCommit();

  const [defaultValues] = useState(() => {
    const draft = selectDraft(store.getState(), formId);
    return draft?.cardId === cardId ? draft.values : initialValues;
  });
  const form = useSchemaForm(schema, { defaultValues, shouldFocusError: false });
  const { control } = form;
  const fieldFocus = useFieldFocus(form, fieldOrder);

  const containsChanges = (values) =>
    Object.keys(initialValues).some(
      (name) => !carriedFields.includes(name) && values[name] !== initialValues[name],
    );
  const hasChanges = useWatch({ control, compute: containsChanges });
  const photoPath = useWatch({ control, name: 'photoPath' });
  const { writeDraft, deleteDraft, syncDraft } = useFormDraft({
    form,
    formId,
    cardId,
    initialValues,
    hasChanges,
    isSaving,
  });

  // The draft refers to the photo, so the commit that replaces it also deletes the old files.
  function setPhotoPath(nextPhotoPath) {
    form.setValue('photoPath', nextPhotoPath);
    return syncDraft();
  }
  const photoCapture = usePhotoCapture({
    onBeforeLeave: writeDraft,
    onPhoto: setPhotoPath,
    onNoPhoto: syncDraft,
  });

  // Drops the draft that was written for a visit to Settings, if the form has no changes.
  useAppStateListener('active', () => {
    if (!photoCapture.isBusy) {
      syncDraft();
    }
  });

  async function commitCard(fields) {
    const action = createAction(fields);
    if (await commitAction(action)) {
      onSaved(action);
    }
  }

  function resetForm() {
    form.reset(
      { ...initialValues, ...pick(form.getValues(), carriedFields) },
      { keepFieldsRef: true },
    );
    photoCapture.clearError();
  }

  return {
    form,
    fieldFocus,
    photoFieldProps: { photoPath, photoCapture, onRemove: () => setPhotoPath(null) },
    hasChanges,
    isSaving,
    isBusy: isSaving || photoCapture.isBusy,
    saveCard: form.handleSubmit(commitCard, fieldFocus.focusFirstError),
    commitAction,
    resetForm,
    deleteDraft,
  };
}
