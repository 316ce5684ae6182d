import noop from 'lodash/noop';
import { useCallback, useEffect, useRef } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { discardDraft, saveDraft } from './draftsSlice';

/**
 * Keeps a stored draft of `form`, so that it survives the system killing the app. A failed draft
 * write is not reported: the values are still on screen, and Save reports its own failure.
 */
export function useFormDraft({ form, formId, cardId, initialValues, hasChanges, isSaving }) {
  const dispatch = useDispatch();

  // A draft queued behind a save, or by a photo that arrives after the screen closed, would
  // reopen a finished form at the next launch.
  const isEditableRef = useRef(true);
  useEffect(() => {
    isEditableRef.current = !isSaving;
    return () => {
      isEditableRef.current = false;
    };
  }, [isSaving]);

  async function writeDraft() {
    if (isEditableRef.current) {
      await dispatch(saveDraft({ formId, cardId, values: { ...form.getValues() } })).catch(noop);
    }
  }

  const deleteDraft = useCallback(
    () => dispatch(discardDraft(formId)).catch(noop),
    [dispatch, formId],
  );

  // Unlike `hasChanges`, this includes the carried fields of Bulk Add.
  const isDraftNeeded = () => !shallowEqual(form.getValues(), initialValues);
  const syncDraft = () => (isDraftNeeded() ? writeDraft() : deleteDraft());

  useAppStateListener('background', () => {
    if (isDraftNeeded()) {
      writeDraft();
    }
  });

  useEffect(() => {
    if (!hasChanges) {
      deleteDraft();
    }
  }, [hasChanges, deleteDraft]);

  return { writeDraft, deleteDraft, syncDraft };
}
