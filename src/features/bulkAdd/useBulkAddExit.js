import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useToast } from '../../components/ToastContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { openCardsTab } from '../../navigation/openCardsTab';
import { Segment } from '../cards/cardSegments';
import { closeBatch } from './bulkBatchSlice';
import { getExitPrompt } from './exitPrompt';

/**
 * Closes the batch whenever Bulk Add is left, after any confirmation. Returns `requestDone` and the
 * props of the ConfirmDialog.
 */
export function useBulkAddExit({ cardForm, lot, currencySymbol }) {
  const navigation = useNavigation();
  const { showError } = useToast();
  const dialog = useDisclosure();
  const [promptProps, setPromptProps] = useState(null);
  const allowLeaving = useLeaveGuard(true, () => requestExit({ isBack: true }));

  async function exitScreen({ isBack }) {
    // The screen closes either way: a full disk must not lock the user out of the other screens.
    if (!(await cardForm.commitAction(closeBatch()))) {
      showError("Couldn't save", 'The cards you added are kept, but this batch is still open.');
    }
    allowLeaving();
    if (isBack) {
      navigation.goBack();
    } else {
      openCardsTab(navigation, Segment.Inventory);
    }
  }

  function requestExit({ isBack }) {
    if (cardForm.isSaving) {
      return;
    }
    const hasUnsavedCard = cardForm.hasChanges || cardForm.isBusy;
    const prompt = getExitPrompt({ isBack, hasUnsavedCard, lot, currencySymbol });
    if (prompt === null) {
      exitScreen({ isBack });
    } else {
      setPromptProps({ ...prompt, onConfirm: () => exitScreen({ isBack }) });
      dialog.open();
    }
  }

  return {
    requestDone: () => requestExit({ isBack: false }),
    dialogProps: { ...promptProps, isVisible: dialog.isVisible, onClose: dialog.close },
  };
}
