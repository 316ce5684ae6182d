import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { openCardsTab } from '../../navigation/openCardsTab';
import { useCommit } from '../../store/useCommit';
import { Segment } from '../cards/cardSegments';
import { closeBatch } from './bulkBatchSlice';
import { getExitPrompt } from './exitPrompt';

/**
 * Closes the batch whenever Bulk Add is left, after any confirmation. Returns `requestDone` and the
 * props of the ConfirmDialog.
 */
export function useBulkAddExit({ isSaving, hasUnsavedCard, lot, currencySymbol }) {
  const navigation = useNavigation();
  const { commitAction } = useCommit();
  const dialog = useDisclosure();
  const [promptProps, setPromptProps] = useState(null);
  const allowLeaving = useLeaveGuard(true, () => requestExit({ isBack: true }));

  async function exitScreen({ isBack }) {
    if (!(await commitAction(closeBatch()))) {
      return;
    }
    allowLeaving();
    if (isBack) {
      navigation.goBack();
    } else {
      openCardsTab(navigation, Segment.Inventory);
    }
  }

  function requestExit({ isBack }) {
    if (isSaving) {
      return;
    }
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
